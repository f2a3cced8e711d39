import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useResource } from '../../hooks/useResource';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatDate } from '../../utils/calendarDate';
import { getCalendarDate, getDeviceTimeZone } from '../../utils/time';
import { useSites } from '../sites/useSites';

// `unit` is `{ id, name }`, and `range` is `{ from, to }`.
const NO_FILTERS = { siteId: null, unit: null, userId: null, actionType: null, range: null };

/** The audit trail's filters with their options, the API `query` that they give, and their wording in `labels`. */
export function useAuditFilters() {
    const { siteId: initialSiteId = null } = useLocalSearchParams();
    const [values, setValues] = useState({ ...NO_FILTERS, siteId: initialSiteId });
    const [deviceTimeZone] = useState(getDeviceTimeZone);
    const temperatureUnit = useTemperatureUnit();
    const currentTime = useCurrentTime();
    const sites = useSites().data?.items ?? [];
    const options = useResource('/audit/filters', { topics: ['members'] }).data;

    const { siteId, unit, userId, actionType, range } = values;
    const site = sites.find(({ id }) => id === siteId);
    const userOptions = (options?.users ?? []).map(({ id, name, email }) => ({
        value: id,
        label: name ?? email,
        description: name && email,
    }));
    const actionOptions = options?.action_types ?? [];
    const findLabel = (choices, value) => choices.find((choice) => choice.value === value)?.label;

    return {
        values,
        sites,
        userOptions,
        actionOptions,
        today: getCalendarDate(currentTime, site?.timezone ?? deviceTimeZone),
        isFiltered: Object.values(values).some(Boolean),
        labels: [
            site?.name ?? (siteId ? undefined : 'All sites'),
            unit?.name,
            findLabel(userOptions, userId),
            findLabel(actionOptions, actionType),
            range && `${formatDate(range.from)} to ${formatDate(range.to)}`,
        ].filter(Boolean),
        query: {
            site_id: siteId ?? undefined,
            unit_id: unit?.id,
            user_id: userId ?? undefined,
            action_type: actionType ?? undefined,
            ...range,
            timezone: deviceTimeZone,
            temperature_unit: temperatureUnit,
        },
        update: (changes) => setValues({ ...values, ...changes }),
        clear: () => setValues(NO_FILTERS),
    };
}
