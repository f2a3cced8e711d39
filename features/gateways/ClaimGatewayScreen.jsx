import Router from 'lucide-react-native/icons/router';
import Tag from 'lucide-react-native/icons/tag';
import { BackHeader } from '../../components/BackHeader';
import { DeniedScreen } from '../../components/connected/DeniedScreen';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { usePermission } from '../../hooks/usePermission';
import { SiteField } from '../sites/SiteField';
import { ClaimFormScreen } from './ClaimFormScreen';
import { GatewayLabelFields } from './GatewayLabelFields';

const TITLE = 'Claim gateway';

function postClaim(api, { name, ...values }) {
    return api.POST('/gateways/claim', { body: { ...values, name: name.trim() || undefined } });
}

/** `siteId` preselects the site. */
export function ClaimGatewayScreen({ siteId = '' }) {
    const canClaim = usePermission('gateway.claim');

    if (!canClaim) {
        return <DeniedScreen title={TITLE} message="Only admins can claim gateways." />;
    }
    return (
        <ClaimFormScreen
            header={<BackHeader title={TITLE} />}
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
