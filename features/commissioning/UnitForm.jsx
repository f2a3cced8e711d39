import AirVent from 'lucide-react-native/icons/air-vent';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ConnectionBanner } from '../../components/connected/ConnectionBanner';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { spacing } from '../../constants/theme';
import { useMutation } from '../../hooks/useMutation';
import { playSuccessHaptic } from '../../utils/haptics';
import { navigateBack } from '../../utils/navigation';
import { NameSeriesField } from './NameSeriesField';
import { patchUnits } from './patchUnits';
import { createNameSeries, MAX_LABEL_LENGTH, suggestValues } from './unitNames';
import { ZoneField } from './ZoneField';

const NAME_RULES = { validate: (name) => name.trim() !== '' || 'Enter a name.' };

function createChanges(units, { name, zone, count }) {
    return createNameSeries(name, Number(count)).map((seriesName, index) => ({
        id: units[index].id,
        name: seriesName,
        zone: zone.trim(),
    }));
}

/**
 * Names the first of `units`; the others are the addresses after it. "Save and next" calls
 * `onContinue(nextUnit, lastChange)`, and that change comes back as `previousChange`.
 */
export function UnitForm({ site, units, previousChange, onContinue }) {
    const [unit] = units;
    const gateway = site.gateways.find(({ id }) => id === unit.gateway_id);
    const form = useForm({ defaultValues: suggestValues(unit, previousChange) });
    const seriesLength = Number(useWatch({ control: form.control, name: 'count' })) || 1;
    const hasNextUnit = seriesLength < units.length;
    const discardGuard = useDiscardGuard(form.formState.isDirty);

    const save = useMutation((api, { changes }) => patchUnits(api, site.id, changes), {
        form,
        onSuccess: (_units, { changes, shouldContinue }) => {
            playSuccessHaptic();
            if (shouldContinue && changes.length < units.length) {
                onContinue(units[changes.length], changes.at(-1));
            } else {
                discardGuard.allowLeaving();
                navigateBack();
            }
        },
    });

    function renderSaveButton({ shouldContinue, ...buttonProps }) {
        const saveValues = (values) => save.mutate({ changes: createChanges(units, values), shouldContinue });
        return (
            <Button
                {...buttonProps}
                disabled={save.isDisabled || save.isPending}
                onPress={form.handleSubmit(saveValues)}
                style={styles.button}
            />
        );
    }

    return (
        <Screen
            banner={<ConnectionBanner />}
            header={<BackHeader title="Name and zone" subtitle={`${unit.address} · ${gateway.name}`} />}
            footer={
                <View style={styles.buttons}>
                    {renderSaveButton({
                        label: 'Save',
                        variant: hasNextUnit ? 'secondary' : 'primary',
                        loading: save.isPending && !hasNextUnit,
                    })}
                    {hasNextUnit &&
                        renderSaveButton({
                            label: 'Save and next',
                            loading: save.isPending,
                            shouldContinue: true,
                        })}
                </View>
            }
            contentStyle={styles.content}
        >
            <FormTextField
                control={form.control}
                name="name"
                rules={NAME_RULES}
                label="Name"
                placeholder="Room 101"
                hint={previousChange && `Saved up to ${previousChange.name}.`}
                icon={AirVent}
                autoCapitalize="sentences"
                autoCorrect={false}
                maxLength={MAX_LABEL_LENGTH}
                selectTextOnFocus
            />
            <ZoneField control={form.control} site={site} units={units.slice(0, seriesLength)} />
            {units.length > 1 && <NameSeriesField control={form.control} units={units} />}
            <ConfirmationSheet {...discardGuard.sheetProps} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.gutter, paddingTop: spacing.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
    button: { flexGrow: 1 },
});
