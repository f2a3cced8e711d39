import { useForm, useWatch } from 'react-hook-form';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useMutation } from '../../hooks/useMutation';
import { formatCount } from '../../utils/numbers';
import { patchUnits } from './patchUnits';
import { ZoneField } from './ZoneField';

/** Moves `units` of `site` to one zone, or out of their zones. */
export function ZoneSheet({ site, units, onSaved, ...sheetProps }) {
    const form = useForm({ defaultValues: { zone: '' } });
    const hasZone = useWatch({ control: form.control, name: 'zone' }).trim() !== '';
    const save = useMutation(
        (api, { zone }) =>
            patchUnits(
                api,
                site.id,
                units.map(({ id }) => ({ id, zone })),
            ),
        { form, onSuccess: onSaved, onError: () => sheetProps.visible },
    );
    const isRemoval = !hasZone && units.some((unit) => unit.zone);

    return (
        <BottomSheet
            {...sheetProps}
            title="Set zone"
            footer={
                <Button
                    label={isRemoval ? 'Remove from zone' : `Move ${formatCount(units.length, 'unit')}`}
                    variant={isRemoval ? 'secondary' : 'primary'}
                    loading={save.isPending}
                    disabled={save.isDisabled || (!hasZone && !isRemoval)}
                    onPress={form.handleSubmit(save.mutate)}
                />
            }
        >
            <ZoneField control={form.control} site={site} />
            {save.error && <Notice tone="critical" message={save.error.message} />}
        </BottomSheet>
    );
}
