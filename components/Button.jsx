import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { GradientFill } from './GradientFill';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
    primary: { color: colors.textOnAccent, backgroundColor: colors.transparent },
    secondary: { color: colors.text, backgroundColor: colors.control },
    danger: { color: colors.critical, backgroundColor: tones.critical.background },
};

export function Button({
    label,
    icon: Icon,
    variant = 'primary',
    size = 'large',
    loading = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { color, backgroundColor } = BUTTON_VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={loading}
            disabled={disabled || loading}
            dimmed={disabled && !loading}
            style={[styles.button, styles[size], { backgroundColor }, style]}
            {...touchableProps}
        >
            {variant === 'primary' && <GradientFill />}
            <View style={styles.content}>
                {loading ? (
                    <ActivityIndicator color={color} />
                ) : (
                    Icon && <Icon size={sizes.icon} color={color} />
                )}
                <Text
                    variant={size === 'large' ? 'subheading' : 'captionMedium'}
                    color={color}
                    align="center"
                    style={styles.label}
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { justifyContent: 'center', borderRadius: radii.pill, paddingVertical: spacing.xs },
    large: { minHeight: sizes.button, paddingHorizontal: spacing.gutter },
    small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
    label: { flexShrink: 1 },
});
