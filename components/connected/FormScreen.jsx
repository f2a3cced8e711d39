import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Screen } from '../Screen';
import { ConnectionBanner } from './ConnectionBanner';

/**
 * A `Screen` of fields above one submit button, which shows the state of `mutation`.
 * `discardGuard` is the result of `useDiscardGuard`, for a form whose input is worth keeping.
 */
export function FormScreen({
    header,
    mutation,
    submitLabel,
    submitVariant,
    isSubmitDisabled = false,
    onSubmit,
    discardGuard,
    children,
}) {
    return (
        <Screen
            banner={<ConnectionBanner />}
            header={header}
            footer={
                <Button
                    label={submitLabel}
                    variant={submitVariant}
                    loading={mutation.isPending}
                    disabled={mutation.isDisabled || isSubmitDisabled}
                    onPress={onSubmit}
                />
            }
            contentStyle={styles.content}
        >
            {children}
            {discardGuard && <ConfirmationSheet {...discardGuard.sheetProps} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.gutter, paddingTop: spacing.sm },
});
