import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../constants/theme';

/** A Pressable with the app's press feedback. `dimmed` is false where a disabled control still shows a value. */
export function Touchable({
    role = 'button',
    disabled = false,
    dimmed = disabled,
    style,
    ...pressableProps
}) {
    return (
        <Pressable
            role={role}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, dimmed && styles.dimmed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed, transform: [{ scale: 0.98 }] },
    dimmed: { opacity: opacities.disabled },
});
