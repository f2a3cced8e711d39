import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { useSheet } from '../../components/useSheet';
import { spacing } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperatureDifference, getTemperatureSymbol } from '../../utils/temperature';
import { formatDuration } from '../../utils/time';
import { SEVERITIES } from '../alerts/alertAppearance';
import { DIRECTIONS } from './thresholdDescriptions';
import { DELAY_MINUTES, HYSTERESIS_KELVIN, validateTemperature } from './thresholdFormValues';

const DELAY_OPTIONS = DELAY_MINUTES.map((minutes) => ({ value: minutes, label: formatDuration(minutes) }));
const SEVERITY_OPTIONS = SEVERITIES.map((severity) => ({ ...severity, tone: severity.value }));

/** When a threshold raises its alert, and how severe that is. */
export function ConditionFields() {
    const { control } = useFormContext();
    const { field: direction } = useController({ name: 'direction' });
    const { field: delay } = useController({ name: 'delay_minutes' });
    const { field: severity } = useController({ name: 'severity' });
    const temperatureUnit = useTemperatureUnit();
    const delaySheet = useSheet();
    const hysteresis = formatTemperatureDifference(HYSTERESIS_KELVIN, temperatureUnit);

    return (
        <>
            <Field label="Alert when the room is">
                <SegmentedControl
                    label="Alert when the room is"
                    options={DIRECTIONS}
                    value={direction.value}
                    onChange={direction.onChange}
                />
            </Field>
            <View style={styles.row}>
                <View style={styles.column}>
                    <FormTextField
                        control={control}
                        name="temperature"
                        label="Temperature"
                        suffix={getTemperatureSymbol(temperatureUnit)}
                        // The decimal pad of iOS has no minus sign.
                        keyboardType="numbers-and-punctuation"
                        maxLength={6}
                        rules={{ validate: (text) => validateTemperature(text, temperatureUnit) }}
                    />
                </View>
                <View style={styles.column}>
                    <SelectField
                        label="For at least"
                        value={formatDuration(delay.value)}
                        onPress={delaySheet.open}
                    />
                </View>
            </View>
            <Field label="Severity">
                <ChoiceTiles
                    label="Severity"
                    options={SEVERITY_OPTIONS}
                    value={severity.value}
                    onChange={severity.onChange}
                />
            </Field>
            <Notice
                message={
                    'It applies whether the unit is on or off. The alert clears once the room is ' +
                    `${hysteresis} ${direction.value === 'above' ? 'below' : 'above'} this temperature.`
                }
            />
            <OptionSheet
                {...delaySheet.props}
                title="For at least"
                options={DELAY_OPTIONS}
                value={delay.value}
                onChange={delay.onChange}
            />
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    column: { flex: 1 },
});
