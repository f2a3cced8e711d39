import { StyleSheet } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A button that looks like a link. `prefix` is plain text before it, as in "New here? Create an account". */
export function TextButton({ label, prefix, align = 'center', style, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Text color={colors.textSecondary} align={align}>
                {prefix ? `${prefix} ` : null}
                <Text variant="bodyMedium" color={colors.accentText}>
                    {label}
                </Text>
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
