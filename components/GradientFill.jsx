import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients, radii } from '../constants/theme';

/** Fills its parent, a pill or a circle, with a gradient, and centres `children` on it. */
export function GradientFill({ colors = gradients.button, children }) {
    return (
        <LinearGradient colors={colors} start={{ x: 0, y: 0.1 }} end={{ x: 1, y: 0.9 }} style={styles.fill}>
            {children}
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    fill: {
        position: 'absolute',
        inset: 0,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
