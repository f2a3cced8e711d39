import { StyleSheet, View } from 'react-native';
import { colors, fontFamilies, radii, sizes, spacing } from '../constants/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** The props that give every TextInput the app's colours. */
export const INPUT_APPEARANCE = {
    placeholderTextColor: colors.textSecondary,
    selectionColor: colors.accent,
    cursorColor: colors.accentText,
    keyboardAppearance: 'dark',
    maxFontSizeMultiplier: 2,
};

/** A label above a control, with its error or else its hint below. The control names itself for screen readers. */
export function Field({ label, error, hint, style, children }) {
    return (
        <View style={[styles.field, style]}>
            {label ? (
                <Text variant="label" importantForAccessibility="no" accessibilityElementsHidden>
                    {label}
                </Text>
            ) : null}
            {children}
            <FieldError message={error} />
            {hint && !error ? <Text variant="caption">{hint}</Text> : null}
        </View>
    );
}

export const fieldStyles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: sizes.field,
        paddingHorizontal: 18,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.critical },
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        padding: 0,
        color: colors.text,
        fontFamily: fontFamilies.regular,
        fontSize: 16,
        // The box's border shows the focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    trailingButton: { marginRight: -spacing.md, backgroundColor: colors.transparent },
});

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
});
