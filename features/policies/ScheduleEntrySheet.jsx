import isEmpty from 'lodash/isEmpty';
import sortBy from 'lodash/sortBy';
import Clock from 'lucide-react-native/icons/clock';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { spacing } from '../../constants/theme';
import { useUnsavedInput } from '../../hooks/useUnsavedInput';
import { ActionFields } from './ActionFields';
import { hasEntryAt, parseTimeOfDay, WEEKDAY_OPTIONS } from './scheduleEntries';

/** After a single switch-on, the default is the switch-off of the same days. */
function createDefaultEntry(otherEntries) {
    const [firstEntry] = otherEntries;
    return otherEntries.length === 1 && firstEntry.action.power
        ? { weekdays: firstEntry.weekdays, time: '18:00', action: { power: false } }
        : { weekdays: [1, 2, 3, 4, 5], time: '07:00', action: { power: true } };
}

/** Edits `entry`, or a new one when it is undefined. */
export function ScheduleEntrySheet({ sheet, entry, otherEntries, onSave, onRemove }) {
    const { control, handleSubmit, formState } = useForm({
        defaultValues: entry ?? createDefaultEntry(otherEntries),
    });
    useUnsavedInput(formState.isDirty && sheet.props.visible);
    const weekdays = useController({
        control,
        name: 'weekdays',
        rules: { validate: (days) => days.length > 0 || 'Choose at least one day.', deps: 'time' },
    });
    const action = useController({
        control,
        name: 'action',
        rules: { validate: (value) => !isEmpty(value) || 'Choose what this entry changes.' },
    });

    function validateTime(text, values) {
        const time = parseTimeOfDay(text);
        if (time === null) {
            return 'Enter a time such as 07:30 or 1900.';
        }
        return (
            !hasEntryAt(otherEntries, values.weekdays, time) ||
            `Another entry runs at ${time} on the same day.`
        );
    }

    function saveEntry(values) {
        onSave({
            weekdays: sortBy(values.weekdays),
            time: parseTimeOfDay(values.time),
            action: values.action,
        });
    }

    const footer = (
        <View style={styles.buttons}>
            {entry && <Button label="Remove" variant="danger" onPress={onRemove} style={styles.button} />}
            <Button label="Done" onPress={handleSubmit(saveEntry)} style={styles.button} />
        </View>
    );

    return (
        <BottomSheet {...sheet.props} fullHeight title={entry ? 'Edit entry' : 'New entry'} footer={footer}>
            <Field label="Days" error={weekdays.fieldState.error?.message}>
                <ChoiceTiles
                    multiple
                    label="Days"
                    options={WEEKDAY_OPTIONS}
                    value={weekdays.field.value}
                    onChange={weekdays.field.onChange}
                />
            </Field>
            <FormTextField
                control={control}
                name="time"
                rules={{ validate: validateTime }}
                label="Time"
                icon={Clock}
                suffix="site time"
                inputMode="decimal"
                selectTextOnFocus
                maxLength={8}
            />
            <ActionFields
                action={action.field.value}
                error={action.fieldState.error?.message}
                onChange={action.field.onChange}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.md },
    button: { flex: 1 },
});
