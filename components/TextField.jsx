import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../constants/theme';
import { Field, fieldStyles, INPUT_APPEARANCE } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Takes TextInput's props. `secureTextEntry` adds a button that reveals the text. */
export function TextField({
    label,
    error,
    hint,
    icon: Icon,
    suffix,
    secureTextEntry = false,
    multiline = false,
    disabled = false,
    onFocus,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) {
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <Field label={label} error={error} hint={hint} style={style}>
            <View
                style={[
                    fieldStyles.box,
                    multiline && styles.multilineBox,
                    isFocused && fieldStyles.focused,
                    Boolean(error) && fieldStyles.invalid,
                    disabled && styles.disabled,
                ]}
            >
                {Icon && <Icon size={sizes.icon} color={colors.textSecondary} />}
                <TextInput
                    {...INPUT_APPEARANCE}
                    aria-label={label}
                    readOnly={disabled}
                    multiline={multiline}
                    // iOS keeps the cursor above the keyboard only if the field grows instead of scrolling.
                    scrollEnabled={!multiline}
                    secureTextEntry={secureTextEntry && !isRevealed}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[fieldStyles.input, multiline && styles.multilineInput, inputStyle]}
                    {...inputProps}
                />
                {suffix ? <Text color={colors.textSecondary}>{suffix}</Text> : null}
                {secureTextEntry && (
                    <IconButton
                        icon={isRevealed ? EyeOff : Eye}
                        label={isRevealed ? 'Hide password' : 'Show password'}
                        onPress={() => setIsRevealed(!isRevealed)}
                        style={fieldStyles.trailingButton}
                    />
                )}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    multilineBox: { borderRadius: radii.card },
    multilineInput: {
        minHeight: 108,
        paddingTop: spacing.lg,
        paddingBottom: spacing.lg,
        textAlignVertical: 'top',
    },
    disabled: { opacity: opacities.disabled },
});
