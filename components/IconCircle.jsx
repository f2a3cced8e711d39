import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../constants/theme';

/** A tinted circle around `icon`, or around `children`. */
export function IconCircle({ icon: Icon, tone = 'accent', size = sizes.touchTarget, children }) {
    const { foreground, background } = tones[tone];
    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
            {Icon ? <Icon size={Math.round(size * 0.46)} color={foreground} /> : children}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
