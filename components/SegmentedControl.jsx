import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among a few `options` of the form `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, disabled, style }) {
    function selectValue(selectedValue) {
        playSelectionHaptic();
        onChange(selectedValue);
    }

    return (
        <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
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
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            <Text
                                variant="bodyMedium"
                                color={isSelected ? colors.textOnAccent : colors.textSecondary}
                                numberOfLines={1}
                            >
                                {option.label}
                            </Text>
                        </View>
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
    target: { flex: 1, minWidth: 56, minHeight: sizes.touchTarget, padding: spacing.xs },
    segment: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.accent },
});
