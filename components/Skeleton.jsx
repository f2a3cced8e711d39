import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../constants/theme';

/** A pulsing block in the shape of content that is loading. Reanimated stops it under reduced motion. */
export function Skeleton({ width, height = 16, radius = radii.small, style }) {
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
    }, [opacity]);

    return (
        <Animated.View style={[styles.block, { width, height, borderRadius: radius }, style, pulseStyle]} />
    );
}

const styles = StyleSheet.create({
    block: { backgroundColor: colors.control },
});
