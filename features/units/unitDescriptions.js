import { formatDegrees, formatTemperature } from '../../utils/temperature';
import { formatAge } from '../../utils/time';
import { formatFanSpeed, getModeOption } from './unitSettings';

/** "On · Cooling" or "Off" */
export function describePower(unit) {
    if (unit.power === null) {
        return 'No reading yet';
    }
    return unit.power ? `On · ${getModeOption(unit.mode).activity}` : 'Off';
}

/** "Cool to 23.5° · Fan auto", after "Off · " when the unit is switched off. */
export function describeSettings(unit, temperatureUnit) {
    if (unit.power === null) {
        return describePower(unit);
    }
    const { label, activity } = getModeOption(unit.mode);
    const hasTarget = unit.setpoint !== null && unit.mode !== 'fan';
    return [
        !unit.power && 'Off',
        hasTarget && `${label} to ${formatDegrees(unit.setpoint, temperatureUnit)}`,
        !hasTarget && (unit.mode === 'fan' ? activity : label),
        unit.fan && `Fan\u00a0${formatFanSpeed(unit.fan).toLowerCase()}`,
    ]
        .filter(Boolean)
        .join(' · ');
}

/** `lastSeen` is the `last_seen` of a unit or a gateway. */
export function describeLastSeen(lastSeen, currentTime) {
    return lastSeen ? `Last seen ${formatAge(lastSeen, currentTime)}` : 'Not seen yet';
}

/** What a command asks for, such as "setpoint 23.5 °C". */
export function describeCommand({ kind, value }, temperatureUnit) {
    switch (kind) {
        case 'power':
            return `power ${value}`;
        case 'mode':
            return `${getModeOption(value).label} mode`;
        case 'setpoint':
            return `setpoint ${formatTemperature(Number(value), temperatureUnit)}`;
        default:
            return `fan ${formatFanSpeed(value).toLowerCase()}`;
    }
}
