import { isNil, pick } from 'lodash-es';
import {
    formatDate,
    formatDateTime,
    formatKey,
    formatParameterValue,
    formatTemperature,
    formatValue,
    formatWeekdays,
} from './values.js';

// In display order. A field that is missing here follows, under its own name.
const FIELDS = new Map(
    Object.entries({
        name: { label: 'Name' },
        power: { label: 'Power' },
        mode: { label: 'Mode', format: formatKey },
        setpoint: { label: 'Setpoint', format: formatTemperature },
        fan: { label: 'Fan speed', format: formatKey },
        value: { label: 'Value', format: formatParameterValue },
        role: { label: 'Role', format: formatKey },
        site_names: { label: 'Sites', format: formatMemberSites },
        site_name: { label: 'Site' },
        type: { label: 'Type', format: formatKey },
        min: { label: 'Minimum', format: formatTemperature },
        max: { label: 'Maximum', format: formatTemperature },
        modes: { label: 'Allowed modes', format: formatKey },
        minutes: { label: 'Switch off after', format: formatMinutes },
        direction: { label: 'Alert when', format: formatKey },
        temperature: { label: 'Temperature', format: formatTemperature },
        delay_minutes: { label: 'For', format: formatMinutes },
        severity: { label: 'Severity', format: formatKey },
        entries: { label: 'Schedule', format: formatSchedule },
        scope: { label: 'Applies to', format: formatPolicyTargets },
        enabled: { label: 'Policy' },
        threshold_enabled: { label: 'Threshold' },
        start_date: { label: 'First day', format: formatDate },
        end_date: { label: 'Last day', format: formatDate },
        maintenance_until: { label: 'Until', format: formatDateTime },
        state: { label: 'State', format: formatKey },
        timezone: { label: 'Time zone', format: (zone) => formatValue(zone).replaceAll('_', ' ') },
        unit_count: { label: 'Units' },
    }),
);

// These only qualify another field, or are worded elsewhere.
const QUALIFIER_FIELDS = [
    'config',
    'zones',
    'code',
    'value_type',
    'unit',
    'quantity',
    'controls',
    'requested',
];
// The config of a denied request can hold other fields, which no schema has checked.
const POLICY_CONFIG_FIELDS = ['min', 'max', 'modes', 'entries', 'minutes'];
const ID_FIELD_PATTERN = /(^|_)ids?$/;

/** Words the `before` or `after` of an entry as a map from field name to text, in display order. */
export function formatFields(record, options) {
    const values = { ...record, ...pick(record?.config, POLICY_CONFIG_FIELDS) };
    const names = new Set([...FIELDS.keys(), ...Object.keys(values)]);
    const texts = new Map();
    for (const name of names) {
        if (!isNil(values[name]) && !QUALIFIER_FIELDS.includes(name) && !ID_FIELD_PATTERN.test(name)) {
            const format = FIELDS.get(name)?.format ?? formatValue;
            texts.set(name, format(values[name], options, values));
        }
    }
    return texts;
}

export function getFieldLabel(name) {
    return FIELDS.get(name)?.label ?? formatKey(name);
}

function formatMinutes(minutes) {
    return `${formatValue(minutes)} min`;
}

function formatMemberSites(siteNames, options, { role }) {
    return role === 'admin' ? 'All sites' : formatValue(siteNames) || 'No sites';
}

function formatPolicyTargets(scope, { unitsById }, { zones = [], unit_ids = [] }) {
    if (scope === 'site') {
        return 'Whole site';
    }
    if (scope === 'zones') {
        return formatValue(zones);
    }
    return formatValue(unit_ids.map((id) => unitsById[id]?.name ?? 'unknown unit').sort()) || 'No units';
}

function formatSchedule(entries, options) {
    return entries
        .map(({ weekdays, time, action }) => {
            const settings = [...formatFields(action, options)].map(([name, text]) =>
                name === 'fan' ? `${text} fan` : text,
            );
            return `${formatWeekdays(weekdays)} ${time} ${settings.join(', ')}`;
        })
        .join('; ');
}
