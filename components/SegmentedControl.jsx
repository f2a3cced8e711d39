import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, opacities, radii, sizes, spacing } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The fill behind the selected option, which slides to the next one. */
function Thumb({ index, optionCount, disabled }) {
    const widthPercent = 100 / optionCount;
    const positionStyle = useAnimatedStyle(
        () => ({ left: withTiming(`${index * widthPercent}%`, { duration: durations.transition }) }),
        [index, widthPercent],
    );
    return (
        <Animated.View style={[styles.thumb, { width: `${widthPercent}%` }, positionStyle]}>
            <View style={[styles.fill, disabled && styles.dimmed]} />
        </Animated.View>
    );
}

/** One choice among a few `options` of the form `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, disabled, style }) {
    const selectedIndex = options.findIndex((option) => option.value === value);

    function selectValue(selectedValue) {
        playSelectionHaptic();
        onChange(selectedValue);
    }

    return (
        <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
            {selectedIndex >= 0 && (
                <Thumb index={selectedIndex} optionCount={options.length} disabled={disabled} />
            )}
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        disabled={disabled}
                        onPress={() => selectValue(option.value)}
                        style={styles.target}
                    >
                        <Text
                            variant="bodyMedium"
                            color={isSelected ? colors.textOnAccent : colors.textSecondary}
                            numberOfLines={1}
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    control: {
        flexDirection: 'row',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    target: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 56,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.sm,
    },
    thumb: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
    fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
    dimmed: { opacity: opacities.disabled },
});
