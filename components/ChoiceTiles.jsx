import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompactWidth } from './useIsCompactWidth';

const TILE_GAP = 6;
// More tiles in a row of a 320 pt window would be narrower than a touch target.
const MAX_COMPACT_COLUMN_COUNT = 6;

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
    return { color: colors.textOnAccent, backgroundColor: colors.accent, borderColor: colors.accent };
}

/**
 * A row of `options` of the form `{ value, label, icon, tone }`. A selected option with a `tone` is filled with it.
 * With `multiple`, `value` is an array. `pendingValue` outlines an option that is requested but not in effect.
 */
export function ChoiceTiles({ label, options, value, pendingValue, onChange, multiple = false, disabled }) {
    const isWrapped = useIsCompactWidth() && options.length > MAX_COMPACT_COLUMN_COUNT;
    const wrappedWidth = `${100 / Math.ceil(options.length / 2)}%`;

    function selectValue(selectedValue) {
        playSelectionHaptic();
        onChange(multiple ? xor(value, [selectedValue]) : selectedValue);
    }

    return (
        <View
            role={multiple ? 'group' : 'radiogroup'}
            aria-label={label}
            style={[styles.row, isWrapped && styles.wrappedRow]}
        >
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
                        style={[styles.target, isWrapped ? { width: wrappedWidth } : styles.equalShare]}
                    >
                        <View style={[styles.tile, tileStyle]}>
                            {Icon && <Icon size={sizes.icon} color={color} />}
                            <Text
                                variant={Icon ? 'badge' : 'captionMedium'}
                                color={color}
                                align="center"
                                maxFontSizeMultiplier={1.3}
                            >
                                {optionLabel}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    // The gaps between tiles belong to their touch targets.
    row: { flexDirection: 'row', margin: -TILE_GAP / 2 },
    wrappedRow: { flexWrap: 'wrap' },
    target: { padding: TILE_GAP / 2 },
    equalShare: { flex: 1 },
    tile: {
        flexGrow: 1,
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
