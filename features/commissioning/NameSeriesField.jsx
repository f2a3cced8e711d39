import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../utils/numbers';
import { createNameSeries, isUnnamed } from './unitNames';

function isValidCount(text, maxCount) {
    const count = Number(text);
    return Number.isInteger(count) && count >= 1 && count <= maxCount;
}

function SeriesPreview({ name, units }) {
    const names = createNameSeries(name, units.length);
    const namedCount = units.slice(1).filter((unit) => !isUnnamed(unit)).length;
    const addressText = `Addresses ${units[0].address} to ${units.at(-1).address}, all with this zone.`;
    const warningText = ` This replaces the name of ${formatCount(namedCount, 'other unit')}.`;
    return (
        <Notice
            tone={namedCount > 0 ? 'warning' : 'info'}
            title={`${names[0]} to ${names.at(-1)}`}
            message={namedCount > 0 ? addressText + warningText : addressText}
        />
    );
}

/** The `count` field: how many of `units`, from the first, take the form's name and zone. */
export function NameSeriesField({ control, units }) {
    const [name, count] = useWatch({ control, name: ['name', 'count'] });
    const hasSeries = name.trim() !== '' && isValidCount(count, units.length) && Number(count) > 1;
    return (
        <>
            <FormTextField
                control={control}
                name="count"
                rules={{
                    validate: (text) =>
                        isValidCount(text, units.length) || `Enter a number from 1 to ${units.length}.`,
                }}
                label="Units to name"
                hint="More than 1 also numbers the next addresses."
                icon={ListOrdered}
                inputMode="numeric"
                maxLength={4}
                selectTextOnFocus
            />
            {hasSeries && <SeriesPreview name={name} units={units.slice(0, Number(count))} />}
        </>
    );
}
