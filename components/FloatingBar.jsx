import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';

/** The frosted pill of the tab bar and of action bars. `children` are laid out in a row. */
export function FloatingBar({ style, children, ...viewProps }) {
    return (
        <View style={[styles.bar, style]} {...viewProps}>
            <View style={styles.surface}>
                <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
                <View style={styles.tint} />
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        height: sizes.tabBar,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
        ...shadows.floating,
    },
    surface: {
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        borderRadius: sizes.tabBar / 2,
        borderWidth: 1,
        borderColor: colors.track,
    },
    tint: { flex: 1, backgroundColor: colors.floatingBar },
});
