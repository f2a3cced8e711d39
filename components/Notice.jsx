import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { FADE_IN } from './animations';
import { Text } from './Text';
import { useIsCompactWidth } from './useIsCompactWidth';

const TONE_ICONS = { critical: CircleAlert, warning: TriangleAlert, success: CircleCheck };

/**
 * A tinted message within the content. `action` is an element after the text, usually a TextButton. `detail` is a
 * paragraph below both, for text that is too long to stand beside an action.
 */
export function Notice({ tone = 'info', title, message, detail, icon, action, role, style }) {
    const { foreground, background, border } = tones[tone];
    const isCompact = useIsCompactWidth();
    const leadStyle = isCompact ? styles.compactLead : styles.lead;
    const Icon = icon ?? TONE_ICONS[tone] ?? Info;
    const textRole = role ?? (tone === 'critical' ? 'alert' : undefined);
    return (
        <Animated.View
            entering={FADE_IN}
            style={[
                styles.notice,
                isCompact && styles.compactNotice,
                detail && styles.wrappedNotice,
                { backgroundColor: background, borderColor: border },
                style,
            ]}
        >
            <Icon size={sizes.icon} color={foreground} />
            <View accessible role={textRole} aria-live={textRole && 'polite'} style={styles.texts}>
                {title ? (
                    <Text variant="subheading" color={foreground} style={leadStyle}>
                        {title}
                    </Text>
                ) : null}
                {message ? (
                    <Text variant="caption" color={colors.text} style={!title && leadStyle}>
                        {message}
                    </Text>
                ) : null}
            </View>
            {action ? <View style={styles.action}>{action}</View> : null}
            {detail ? (
                <Text variant="caption" color={colors.text} style={styles.detail}>
                    {detail}
                </Text>
            ) : null}
        </Animated.View>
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
    compactNotice: { gap: spacing.sm, paddingHorizontal: spacing.md },
    wrappedNotice: { flexWrap: 'wrap' },
    texts: { flex: 1 },
    lead: { fontSize: 14, lineHeight: 19 },
    compactLead: { fontSize: 13, lineHeight: 18 },
    detail: { width: '100%' },
    action: { marginVertical: -spacing.md },
});
