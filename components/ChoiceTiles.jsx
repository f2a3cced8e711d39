import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getTileColors({ tone, isSelected, isPending }) {
    if (isPending) {
        const { foreground, background } = tones[tone ?? 'accent'];
        return { color: foreground, backgroundColor: background, borderColor: foreground };
    }
    if (!isSelected) {
        return { color: colors.text, backgroundColor: colors.control, borderColor: colors.transparent };
    }
    if (tone) {
        const { foreground } = tones[tone];
        return { color: colors.textOnFill, backgroundColor: foreground, borderColor: foreground };
    }
    return { color: colors.text, backgroundColor: colors.accentSurface, borderColor: colors.accent };
}

/**
 * A row of `options` of the form `{ value, label, icon, tone }`. A selected option with a `tone` is filled with it.
 * With `multiple`, `value` is an array. `pendingValue` outlines an option that is requested but not in effect.
 */
export function ChoiceTiles({ label, options, value, pendingValue, onChange, multiple = false, disabled }) {
    function selectValue(selectedValue) {
        playSelectionHaptic();
        onChange(multiple ? xor(value, [selectedValue]) : selectedValue);
    }

    return (
        <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.row}>
            {options.map(({ value: optionValue, label: optionLabel, icon: Icon, tone }) => {
                const isSelected = multiple ? value.includes(optionValue) : optionValue === value;
                const isPending = !isSelected && optionValue === pendingValue;
                const { color, ...tileStyle } = getTileColors({ tone, isSelected, isPending });
                return (
                    <Touchable
                        key={optionValue}
                        role={multiple ? 'checkbox' : 'radio'}
                        aria-label={optionLabel}
                        aria-checked={isSelected}
                        disabled={disabled}
                        dimmed={disabled && !isSelected}
                        onPress={() => selectValue(optionValue)}
                        style={[styles.tile, tileStyle]}
                    >
                        {Icon && <Icon size={sizes.icon} color={color} />}
                        <Text variant="badge" color={color} align="center" maxFontSizeMultiplier={1.3}>
                            {optionLabel}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 6 },
    tile: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: sizes.touchTarget,
        paddingVertical: spacing.sm,
        borderRadius: radii.tile,
        borderCurve: 'continuous',
        borderWidth: 1,
    },
});
