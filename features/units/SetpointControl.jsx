import { StyleSheet, View } from 'react-native';
import { Glow } from '../../components/Glow';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { colors, spacing, tones } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperature } from '../../utils/temperature';
import { SetpointLimitsNote } from '../policies/UnitPolicyNotes';
import { SetpointReading } from './SetpointReading';
import { DEFAULT_SETPOINT, snapSetpoint } from './unitSettings';

/**
 * The large number is always the unit's own. `requestedValue` is one being chosen or sent, or null. `limits` are
 * shown but not enforced here: the server refuses a value outside them and names the policy.
 */
export function SetpointControl({
    unit,
    limits,
    requestedValue,
    tone,
    isStale,
    disabled,
    onPreview,
    onChange,
}) {
    const temperatureUnit = useTemperatureUnit();
    const isCompact = useIsCompactWidth();
    const targetValue = requestedValue ?? unit.setpoint;
    const targetText = formatTemperature(targetValue, temperatureUnit);
    const range = { min: unit.setpoint_min, max: unit.setpoint_max, step: unit.setpoint_step };
    const changeSetpoint = (celsius) => onChange(snapSetpoint(celsius, unit));

    return (
        <View>
            {tone !== 'neutral' && <Glow color={tones[tone].foreground} opacity={0.2} style={styles.glow} />}
            <Stepper
                {...range}
                label="setpoint"
                value={targetValue ?? DEFAULT_SETPOINT}
                buttonSize={isCompact ? 46 : 52}
                disabled={disabled}
                onChange={changeSetpoint}
            >
                <SetpointReading
                    celsius={unit.setpoint}
                    color={isStale ? colors.textSecondary : colors.text}
                />
            </Stepper>
            <Text
                variant="bodyMedium"
                align="center"
                color={requestedValue === null ? colors.textSecondary : colors.accentText}
                aria-live="polite"
                style={styles.caption}
            >
                {requestedValue === null ? 'Setpoint' : `Changing to ${targetText}`}
            </Text>
            <Slider
                {...range}
                label="Setpoint"
                value={targetValue}
                valueText={targetText}
                color={tones[tone].foreground}
                highlightedRange={limits ?? undefined}
                disabled={disabled}
                onDrag={onPreview}
                onDragCancel={() => onPreview(null)}
                onChange={changeSetpoint}
            />
            {limits && <SetpointLimitsNote limits={limits} />}
        </View>
    );
}

const styles = StyleSheet.create({
    glow: { top: -70, bottom: -30, left: 0, right: 0 },
    caption: { marginTop: -spacing.xs },
});
