import upperFirst from 'lodash/upperFirst';
import without from 'lodash/without';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field } from '../../components/Field';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { describeAction, describeWeekdays } from './policyDescriptions';
import { MAX_ENTRY_COUNT } from './policyTypes';
import { sortEntries } from './scheduleEntries';
import { ScheduleEntrySheet } from './ScheduleEntrySheet';
import { WeekOverview } from './WeekOverview';

export function ScheduleFields({ disabled }) {
    const temperatureUnit = useTemperatureUnit();
    const { field, fieldState } = useController({ name: 'config.entries' });
    const entries = sortEntries(field.value);
    const isAtEntryLimit = entries.length >= MAX_ENTRY_COUNT;
    const sheet = useSheet();
    // `key` changes with each opening, which gives the sheet a new form.
    const [editor, setEditor] = useState({ key: 0, entry: undefined, otherEntries: [] });

    function openEntry(entry) {
        setEditor({ key: editor.key + 1, entry, otherEntries: without(entries, entry) });
        sheet.open();
    }

    function replaceEntry(newEntries) {
        sheet.close();
        field.onChange(sortEntries([...editor.otherEntries, ...newEntries]));
    }

    return (
        <>
            {entries.length > 0 && <WeekOverview entries={entries} />}
            <Field
                error={fieldState.error?.message}
                hint={
                    isAtEntryLimit && !disabled
                        ? `A schedule holds at most ${MAX_ENTRY_COUNT} entries.`
                        : undefined
                }
            >
                <SectionLabel>{`Entries · ${entries.length} of ${MAX_ENTRY_COUNT}`}</SectionLabel>
                <ListGroup>
                    {entries.map((entry) => (
                        <ListRow
                            key={`${entry.weekdays} ${entry.time}`}
                            leading={
                                <Text variant="heading" tabular style={styles.time}>
                                    {entry.time}
                                </Text>
                            }
                            title={upperFirst(describeAction(entry.action, temperatureUnit))}
                            subtitle={describeWeekdays(entry.weekdays)}
                            onPress={disabled ? undefined : () => openEntry(entry)}
                        />
                    ))}
                    {!disabled && (
                        <ListRow
                            icon={Plus}
                            title="Add an entry"
                            showChevron={false}
                            disabled={isAtEntryLimit}
                            onPress={() => openEntry(undefined)}
                        />
                    )}
                </ListGroup>
            </Field>
            <ScheduleEntrySheet
                key={editor.key}
                sheet={sheet}
                entry={editor.entry}
                otherEntries={editor.otherEntries}
                onSave={(entry) => replaceEntry([entry])}
                onRemove={() => replaceEntry([])}
            />
        </>
    );
}

const styles = StyleSheet.create({
    time: { minWidth: 60 },
});
