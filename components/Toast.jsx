import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { Notice } from './Notice';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

/** A toast covers content, so a tap anywhere on it calls `onDismiss`. */
export function Toast({ message, tone = 'info', actionLabel = 'Retry', onAction, onDismiss }) {
    useAnnouncement(message);
    return (
        <Pressable accessible={false} onPress={onDismiss} style={styles.toast}>
            <Notice
                role="alert"
                tone={tone}
                message={message}
                action={onAction && <TextButton label={actionLabel} onPress={onAction} />}
                style={styles.notice}
            />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    toast: { alignSelf: 'stretch', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
    notice: { minHeight: 64, borderRadius: radii.card, backgroundColor: colors.sheet, ...shadows.floating },
});
