import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { Notice } from './Notice';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

export function Toast({ message, tone = 'info', actionLabel = 'Retry', onAction }) {
    useAnnouncement(message);
    return (
        <View style={styles.toast}>
            <Notice
                role="alert"
                tone={tone}
                message={message}
                action={onAction && <TextButton label={actionLabel} onPress={onAction} />}
                style={styles.notice}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    toast: { alignSelf: 'stretch', paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
    notice: { minHeight: 52, borderRadius: radii.card, backgroundColor: colors.sheet, ...shadows.floating },
});
