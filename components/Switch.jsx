import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii, sizes } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** `label` is what a screen reader announces; the visible text belongs to the row around the switch. */
export function Switch({ label, value, onValueChange, disabled }) {
    const thumbStyle = useAnimatedStyle(
        () => ({ transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }] }),
        [value],
    );

    function toggleValue() {
        playSelectionHaptic();
        onValueChange(!value);
    }

    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            disabled={disabled}
            onPress={toggleValue}
            style={styles.target}
        >
            <View style={[styles.track, value && styles.trackOn]}>
                <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { height: sizes.touchTarget, justifyContent: 'center', marginVertical: -6 },
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: radii.pill,
        backgroundColor: colors.track,
    },
    trackOn: { backgroundColor: colors.accent },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.textSecondary,
    },
    thumbOn: { backgroundColor: colors.textOnAccent },
});
