import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `hasMenu` marks a chip that opens a sheet instead of toggling. */
export function FilterChip({ label, selected = false, hasMenu = false, ...touchableProps }) {
    const color = selected ? colors.textOnAccent : colors.text;
    return (
        <Touchable aria-label={label} aria-selected={selected} style={styles.target} {...touchableProps}>
            <View style={[styles.chip, selected && styles.selected]}>
                <Text variant="captionMedium" color={color} numberOfLines={1} style={styles.label}>
                    {label}
                </Text>
                {hasMenu && <ChevronDown size={sizes.smallIcon} color={color} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: 36,
        paddingHorizontal: 14,
        borderRadius: radii.pill,
        backgroundColor: colors.control,
    },
    selected: { backgroundColor: colors.accent },
    label: { maxWidth: 160 },
});
