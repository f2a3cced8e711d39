import { router } from 'expo-router';
import Router from 'lucide-react-native/icons/router';
import Tag from 'lucide-react-native/icons/tag';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ConnectionBanner } from '../../components/connected/ConnectionBanner';
import { DeniedState } from '../../components/DeniedState';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { spacing } from '../../constants/theme';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { playSuccessHaptic } from '../../utils/haptics';
import { SiteField } from '../sites/SiteField';
import { getClaimError } from './claimErrors';
import { GatewayLabelFields } from './GatewayLabelFields';

function postClaim(api, { name, ...values }) {
    return api.POST('/gateways/claim', { body: { ...values, name: name.trim() || undefined } });
}

/** `siteId` preselects the site. */
export function ClaimGatewayScreen({ siteId = '' }) {
    const canClaim = usePermission('gateway.claim');
    const form = useForm({ defaultValues: { serial: '', claim_code: '', site_id: siteId, name: '' } });
    const discardGuard = useDiscardGuard(form.formState.isDirty);
    const claim = useMutation(postClaim, {
        form,
        onError: (error) => Boolean(getClaimError(error)),
        onSuccess: (gateway) => {
            playSuccessHaptic();
            discardGuard.allowLeaving();
            router.dismissTo(`/sites/${gateway.site_id}`);
        },
    });
    const claimError = getClaimError(claim.error);
    const header = <BackHeader title="Claim gateway" />;

    function submitClaim(values) {
        Keyboard.dismiss();
        return claim.mutate(values);
    }

    if (!canClaim) {
        return (
            <Screen header={header}>
                <DeniedState message="Only admins can claim gateways." />
            </Screen>
        );
    }

    // In the footer, a refusal is in view wherever the form is scrolled to.
    const footer = (
        <>
            {claimError && <Notice tone="critical" {...claimError} />}
            <Button
                label="Claim gateway"
                loading={claim.isPending}
                disabled={claim.isDisabled}
                onPress={form.handleSubmit(submitClaim)}
            />
        </>
    );

    return (
        <Screen
            banner={<ConnectionBanner />}
            header={header}
            footer={footer}
            contentStyle={{ gap: spacing.lg }}
        >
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
            <ConfirmationSheet {...discardGuard.sheetProps} />
        </Screen>
    );
}
