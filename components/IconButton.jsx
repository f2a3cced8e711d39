import { StyleSheet } from 'react-native';
import { radii, sizes } from '../constants/theme';
import { BUTTON_VARIANTS } from './Button';
import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

/** `label` is what a screen reader announces. */
export function IconButton({
    icon: Icon,
    label,
    variant = 'secondary',
    size = sizes.touchTarget,
    style,
    ...touchableProps
}) {
    const { color, backgroundColor } = BUTTON_VARIANTS[variant];
    const icon = <Icon size={Math.round(size * 0.46)} color={color} />;
    return (
        <Touchable
            aria-label={label}
            style={[styles.button, { width: size, height: size, backgroundColor }, style]}
            {...touchableProps}
        >
            {variant === 'primary' ? <GradientFill>{icon}</GradientFill> : icon}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
