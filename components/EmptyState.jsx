import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii, spacing, tones } from '../constants/theme';
import { FADE_IN } from './animations';
import { Button } from './Button';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

/** An icon, one sentence and the next action. `compact` fits inside a card, a sheet or below filters. */
export function EmptyState({
    icon: Icon,
    tone = 'accent',
    title,
    message,
    actionLabel,
    actionIcon,
    actionDisabled,
    onAction,
    compact = false,
}) {
    const { foreground, background, border } = tones[tone];
    const isSmall = useIsShortWindow() || compact;
    const circleSize = isSmall ? 64 : 120;

    return (
        <Animated.View entering={FADE_IN} style={[styles.state, !isSmall && styles.spacious]}>
            <View aria-hidden style={[styles.ring, { borderColor: background, padding: circleSize / 6 }]}>
                <View
                    style={[
                        styles.ring,
                        {
                            width: circleSize,
                            height: circleSize,
                            backgroundColor: background,
                            borderColor: border,
                        },
                    ]}
                >
                    <Icon size={circleSize * 0.42} strokeWidth={1.6} color={foreground} />
                </View>
            </View>
            <Text variant={compact ? 'subheading' : 'heading'} role="heading" align="center">
                {title}
            </Text>
            {message ? (
                <Text color={colors.textSecondary} align="center" style={styles.message}>
                    {message}
                </Text>
            ) : null}
            {onAction && (
                <Button
                    label={actionLabel}
                    icon={actionIcon}
                    disabled={actionDisabled}
                    onPress={onAction}
                    style={styles.action}
                />
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    state: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
    spacious: { paddingTop: 72 },
    ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: 1 },
    message: { maxWidth: 290, marginTop: -spacing.xs },
    action: { minWidth: 208, marginTop: spacing.sm },
});
