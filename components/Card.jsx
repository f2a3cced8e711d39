import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, named by `label` or else by its text. */
export function Card({ onPress, label, selected = false, style, ...viewProps }) {
    const Container = onPress ? Touchable : View;
    return (
        <Container
            {...(onPress && { onPress })}
            aria-label={label}
            style={[styles.card, selected && styles.selected, style]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    card: {
        padding: spacing.lg,
        borderRadius: radii.card,
        borderCurve: 'continuous',
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
