import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { spacing } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperature } from '../../utils/temperature';
import { SetpointReading } from '../units/SetpointReading';

/** `range` has a unit's `setpoint_min`, `setpoint_max` and `setpoint_step`. Values are in °C. */
export function GroupSetpointPicker({ range, value, onChange }) {
    const temperatureUnit = useTemperatureUnit();
    const valueText = formatTemperature(value, temperatureUnit);
    const props = {
        min: range.setpoint_min,
        max: range.setpoint_max,
        step: range.setpoint_step,
        value,
        onChange,
    };

    // On Android a modal lies outside the app's gesture root.
    return (
        <GestureHandlerRootView style={styles.picker}>
            <Stepper {...props} label="setpoint" buttonSize={52}>
                <SetpointReading celsius={value} aria-live="polite" />
            </Stepper>
            <Slider {...props} label="Setpoint" valueText={valueText} onDrag={onChange} />
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    picker: { gap: spacing.xs },
});
