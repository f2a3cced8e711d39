import Router from 'lucide-react-native/icons/router';
import Tag from 'lucide-react-native/icons/tag';
import { BackHeader } from '../../components/BackHeader';
import { DeniedState } from '../../components/DeniedState';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { usePermission } from '../../hooks/usePermission';
import { SiteField } from '../sites/SiteField';
import { ClaimFormScreen } from './ClaimFormScreen';
import { GatewayLabelFields } from './GatewayLabelFields';

function postClaim(api, { name, ...values }) {
    return api.POST('/gateways/claim', { body: { ...values, name: name.trim() || undefined } });
}

/** `siteId` preselects the site. */
export function ClaimGatewayScreen({ siteId = '' }) {
    const canClaim = usePermission('gateway.claim');
    const header = <BackHeader title="Claim gateway" />;

    if (!canClaim) {
        return (
            <Screen header={header}>
                <DeniedState message="Only admins can claim gateways." />
            </Screen>
        );
    }
    return (
        <ClaimFormScreen
            header={header}
            submitLabel="Claim gateway"
            defaultValues={{ site_id: siteId, name: '' }}
            sendRequest={postClaim}
        >
            {(form) => (
                <>
                    <Notice
                        tone="accent"
                        icon={Router}
                        message="Switch the gateway on and connect it, then copy the serial and the code from its label."
                    />
                    <GatewayLabelFields form={form} />
                    <SiteField control={form.control} name="site_id" />
                    <FormTextField
                        control={form.control}
                        name="name"
                        label="Name (optional)"
                        placeholder="Main building"
                        icon={Tag}
                        maxLength={60}
                    />
                </>
            )}
        </ClaimFormScreen>
    );
}
