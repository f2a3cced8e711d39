import Globe from 'lucide-react-native/icons/globe';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { useSheet } from '../../components/useSheet';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTime, getDeviceTimeZone, isTimeZoneSupported } from '../../utils/time';
import { getTimeZoneOption, getTimeZoneOptions } from './timeZones';

function describeTimeZone(timeZone, currentTime) {
    return isTimeZoneSupported(timeZone)
        ? `It’s ${formatTime(currentTime, timeZone)} there. Schedules and statistics follow this time.`
        : 'Schedules and statistics follow this zone. Your phone doesn’t know it yet, and shows its own time.';
}

export function TimeZoneField({ control, name }) {
    const { field, fieldState } = useController({ control, name });
    const timeZone = field.value;
    const sheet = useSheet();
    const currentTime = useCurrentTime();
    const options = useMemo(() => getTimeZoneOptions([timeZone, getDeviceTimeZone()]), [timeZone]);
    const { label, description } = getTimeZoneOption(timeZone);

    return (
        <>
            <SelectField
                label="Time zone"
                icon={Globe}
                value={`${label}, ${description}`}
                hint={describeTimeZone(timeZone, currentTime)}
                error={fieldState.error?.message}
                onPress={sheet.open}
            />
            <OptionSheet
                {...sheet.props}
                title="Time zone"
                searchPlaceholder="Search city or country"
                options={options}
                value={timeZone}
                onChange={field.onChange}
            />
        </>
    );
}
