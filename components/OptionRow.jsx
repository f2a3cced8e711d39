import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { ListRow } from './ListRow';

/** A ListRow that is a radio button, or with `multiple` a checkbox. */
export function OptionRow({ isSelected, multiple = false, ...rowProps }) {
    return (
        <ListRow
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            trailing={
                <View style={[styles.mark, multiple && styles.squareMark, isSelected && styles.selectedMark]}>
                    {isSelected && <Check size={14} strokeWidth={3} color={colors.textOnAccent} />}
                </View>
            }
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({
    mark: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1.5,
        borderColor: colors.textSecondary,
    },
    squareMark: { borderRadius: radii.small },
    selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
});
