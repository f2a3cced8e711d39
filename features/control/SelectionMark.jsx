import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

/** Takes the place of a selected row's icon. */
export function SelectionMark({ size }) {
    return (
        <View aria-hidden style={[styles.mark, { width: size, height: size }]}>
            <Check size={size / 2} strokeWidth={2.6} color={colors.textOnAccent} />
        </View>
    );
}

const styles = StyleSheet.create({
    mark: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
});
