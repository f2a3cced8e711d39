import { useForm, useWatch } from 'react-hook-form';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { useUnsavedInput } from '../../hooks/useUnsavedInput';
import { formatCount } from '../../utils/numbers';
import { patchUnits } from './patchUnits';
import { ZoneField } from './ZoneField';

/** Moves `units` of `site` to one zone, or out of their zones. */
export function ZoneSheet({ site, units, onSaved, ...sheetProps }) {
    const form = useForm({ defaultValues: { zone: '' } });
    useUnsavedInput(form.formState.isDirty && sheetProps.visible);
    const hasZone = useWatch({ control: form.control, name: 'zone' }).trim() !== '';
    const save = useSheetMutation(
        sheetProps.visible,
        (api, { zone }) =>
            patchUnits(
                api,
                site.id,
                units.map(({ id }) => ({ id, zone })),
            ),
        { form, onSuccess: onSaved },
    );
    const isInAnyZone = units.some((unit) => unit.zone);

    return (
        <BottomSheet
            {...sheetProps}
            title="Set zone"
            footer={
                <>
                    <Button
                        label={`Move ${formatCount(units.length, 'unit')}`}
                        loading={save.isPending}
                        disabled={save.isDisabled || !hasZone}
                        onPress={form.handleSubmit(save.mutate)}
                    />
                    {isInAnyZone && !hasZone && (
                        <TextButton
                            label="Remove from zone"
                            disabled={save.isDisabled || save.isPending}
                            onPress={form.handleSubmit(save.mutate)}
                        />
                    )}
                </>
            }
        >
            <ZoneField control={form.control} site={site} units={units} />
            {save.errorMessage && <Notice tone="critical" message={save.errorMessage} />}
        </BottomSheet>
    );
}
