import clamp from 'lodash/clamp';
import round from 'lodash/round';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The buttons are named "Decrease `label`" and "Increase `label`". `children` replace the displayed value. */
export function Stepper({
    label,
    value,
    min,
    max,
    step = 1,
    onChange,
    formatValue = String,
    suffix,
    disabled = false,
    buttonSize,
    style,
    children,
}) {
    function changeValue(difference) {
        playSelectionHaptic();
        onChange(clamp(round(value + difference, 6), min, max));
    }

    return (
        <View style={[styles.stepper, style]}>
            <IconButton
                icon={Minus}
                label={`Decrease ${label}`}
                size={buttonSize}
                disabled={disabled || value <= min}
                onPress={() => changeValue(-step)}
            />
            {children ?? (
                <Text variant="heading" align="center" tabular aria-live="polite" style={styles.value}>
                    {formatValue(value)}
                    {suffix ? <Text variant="caption"> {suffix}</Text> : null}
                </Text>
            )}
            <IconButton
                icon={Plus}
                label={`Increase ${label}`}
                size={buttonSize}
                disabled={disabled || value >= max}
                onPress={() => changeValue(step)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
    value: { minWidth: 68 },
});
