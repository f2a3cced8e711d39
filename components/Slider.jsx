import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, opacities, radii, shadows, sizes } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';

const THUMB_SIZE = 22;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * `onDrag` reports each step of a drag and `onChange` the final value. A tap or a vertical scroll changes nothing.
 * A drag that the system interrupts, as an incoming call does, ends with `onDragCancel`.
 * `highlightedRange` is the coloured part of the track. A null `value` hides the thumb.
 */
export function Slider({
    label,
    value,
    valueText,
    min,
    max,
    step,
    color = colors.accent,
    highlightedRange = { min, max: value ?? min },
    disabled = false,
    onDrag,
    onDragCancel,
    onChange,
}) {
    const [width, setWidth] = useState(0);
    const getPercentage = (position) => clamp((position - min) / (max - min), 0, 1) * 100;

    function getValueAt(x) {
        const position = min + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (max - min);
        return clamp(Math.round(position / step) * step, min, max);
    }

    function reportDrag({ x }) {
        if (getValueAt(x) !== value) {
            playSelectionHaptic();
            onDrag(getValueAt(x));
        }
    }

    function handleAccessibilityAction({ nativeEvent }) {
        const difference = nativeEvent.actionName === 'increment' ? step : -step;
        onChange(clamp((value ?? min) + difference, min, max));
    }

    const dragGesture = Gesture.Pan()
        .withTestId(`${label} slider`)
        .runOnJS(true)
        .enabled(!disabled)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-3 * DRAG_THRESHOLD, 3 * DRAG_THRESHOLD])
        .onUpdate(reportDrag)
        .onEnd(({ x }, isCompleted) => (isCompleted ? onChange(getValueAt(x)) : onDragCancel?.()));

    const highlightStyle = {
        left: `${getPercentage(highlightedRange.min)}%`,
        right: `${100 - getPercentage(highlightedRange.max)}%`,
        backgroundColor: color,
    };

    return (
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
            <View
                accessible
                role="slider"
                aria-label={label}
                aria-valuetext={valueText}
                aria-disabled={disabled}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={disabled ? undefined : handleAccessibilityAction}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
                style={[styles.slider, disabled && styles.disabled]}
            >
                <View style={styles.track}>
                    <View style={[styles.highlight, highlightStyle]} />
                    {value !== null && <View style={[styles.thumb, { left: `${getPercentage(value)}%` }]} />}
                </View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    slider: { height: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
    disabled: { opacity: opacities.disabled },
    track: { height: 6, justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.track },
    highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.pill },
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        marginLeft: -THUMB_SIZE / 2,
        borderRadius: radii.pill,
        backgroundColor: colors.textOnAccent,
        ...shadows.floating,
    },
});
