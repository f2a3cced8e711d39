import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { Text } from './Text';

const TONE_ICONS = { critical: CircleAlert, warning: TriangleAlert, success: CircleCheck };

/** A tinted message within the content. `action` is an element after the text, usually a TextButton. */
export function Notice({ tone = 'info', title, message, icon, action, role, style }) {
    const { foreground, background, border } = tones[tone];
    const Icon = icon ?? TONE_ICONS[tone] ?? Info;
    const textRole = role ?? (tone === 'critical' ? 'alert' : undefined);
    return (
        <View style={[styles.notice, { backgroundColor: background, borderColor: border }, style]}>
            <Icon size={sizes.icon} color={foreground} />
            <View accessible role={textRole} aria-live={textRole && 'polite'} style={styles.texts}>
                {title ? (
                    <Text variant="subheading" color={foreground} style={styles.text}>
                        {title}
                    </Text>
                ) : null}
                {message ? (
                    <Text variant="caption" color={colors.text} style={!title && styles.text}>
                        {message}
                    </Text>
                ) : null}
            </View>
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.card,
        borderCurve: 'continuous',
        borderWidth: 1,
    },
    texts: { flex: 1 },
    text: { fontSize: 14, lineHeight: 19 },
    action: { marginVertical: -spacing.md },
});
