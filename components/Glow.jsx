import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** A radial gradient that fades out at the edges of the absolutely positioned box that `style` gives. */
export function Glow({ color, opacity, style }) {
    const gradientId = useId();
    return (
        <View aria-hidden style={[styles.box, style]}>
            <Svg width="100%" height="100%">
                <Defs>
                    <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
                        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                        <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.4} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    box: { position: 'absolute', pointerEvents: 'none' },
});
