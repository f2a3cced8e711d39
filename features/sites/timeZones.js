import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
// Hermes has no Intl.supportedValuesOf. This list is zone.tab of the IANA time zone database, release 2025b.
import timeZonesByCountry from './timeZonesByCountry.json';

const COUNTRIES_BY_TIME_ZONE = new Map([
    ['UTC', 'Coordinated Universal Time'],
    ...Object.entries(timeZonesByCountry).flatMap(([country, timeZones]) =>
        timeZones.map((timeZone) => [timeZone, country]),
    ),
]);

/** Also accepts a name outside the list, such as the alias Asia/Calcutta that some phones report. */
export function getTimeZoneOption(timeZone) {
    const nameParts = timeZone.replaceAll('_', ' ').split('/');
    return {
        value: timeZone,
        label: nameParts.at(-1),
        description: COUNTRIES_BY_TIME_ZONE.get(timeZone) ?? nameParts[0],
        keywords: timeZone,
    };
}

/** Every time zone by city, after `firstTimeZones`. */
export function getTimeZoneOptions(firstTimeZones) {
    const options = sortBy([...COUNTRIES_BY_TIME_ZONE.keys()].map(getTimeZoneOption), 'label');
    return uniqBy([...firstTimeZones.map(getTimeZoneOption), ...options], 'value');
}
