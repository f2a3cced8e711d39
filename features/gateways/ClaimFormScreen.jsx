import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ConnectionBanner } from '../../components/connected/ConnectionBanner';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { spacing } from '../../constants/theme';
import { useMutation } from '../../hooks/useMutation';
import { playSuccessHaptic } from '../../utils/haptics';
import { getClaimError } from './claimErrors';

/**
 * A form that claims a gateway by its label, then opens the gateway's site. `sendRequest` is as for `useMutation`,
 * `defaultValues` are those of any further fields, and `children` is a function of the form.
 */
export function ClaimFormScreen({ header, submitLabel, defaultValues, sendRequest, children }) {
    const form = useForm({ defaultValues: { serial: '', claim_code: '', ...defaultValues } });
    const discardGuard = useDiscardGuard(form.formState.isDirty);
    const claim = useMutation(sendRequest, {
        form,
        onError: (error) => Boolean(getClaimError(error)),
        onSuccess: (gateway) => {
            playSuccessHaptic();
            discardGuard.allowLeaving();
            router.dismissTo(`/sites/${gateway.site_id}`);
        },
    });
    const claimError = getClaimError(claim.error);

    function submitClaim(values) {
        Keyboard.dismiss();
        return claim.mutate(values);
    }

    // In the footer, a refusal is in view wherever the form is scrolled to.
    const footer = (
        <>
            {claimError && <Notice tone="critical" {...claimError} />}
            <Button
                label={submitLabel}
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
            {children(form)}
            <ConfirmationSheet {...discardGuard.sheetProps} />
        </Screen>
    );
}
