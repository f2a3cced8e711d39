import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

/** Stays open until its owner closes it, so that it can show `loading` and then an `error` message. */
export function ConfirmationSheet({
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    onConfirm,
    danger = false,
    loading = false,
    confirmDisabled = false,
    error,
    children,
    ...sheetProps
}) {
    const buttons = (
        <View style={styles.buttons}>
            <Button
                label={cancelLabel}
                variant="secondary"
                onPress={sheetProps.onClose}
                style={styles.button}
            />
            <Button
                label={confirmLabel}
                variant={danger ? 'danger' : 'primary'}
                loading={loading}
                disabled={confirmDisabled}
                onPress={onConfirm}
                style={styles.button}
            />
        </View>
    );
    return (
        <BottomSheet footer={buttons} {...sheetProps}>
            {message ? <Text color={colors.textSecondary}>{message}</Text> : null}
            {children}
            {error ? <Notice tone="critical" message={error} /> : null}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
    button: { flexGrow: 1, minWidth: '40%' },
});
