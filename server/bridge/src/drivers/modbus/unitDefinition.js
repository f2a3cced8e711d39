import { isConditionMet } from './unitMap.js';

const MODES = ['cool', 'heat', 'fan', 'dry', 'auto'];
const FAN_SPEEDS = ['low', 'med', 'high', 'auto'];
const DEFAULT_RANGE = { min: 16, max: 32, step: 1 };

function listOptions(field, settings) {
    const words = [...new Set(Object.values(field?.values ?? {}))];
    return words.filter((word) => isConditionMet(field.available?.[word], settings));
}

function listControlOptions({ statusFields, settings }, kind, protocolWords) {
    const field = statusFields.find(({ code }) => code === kind);
    return protocolWords.filter((word) => listOptions(field, settings).includes(word));
}

/** A limit is a number, or a list of detected settings. The equipment gives 0 for a mode that it lacks. */
function listLimits(limit, settings) {
    return Array.isArray(limit)
        ? limit.map((name) => settings[name]).filter((value) => value > 0 && value <= 50)
        : [limit];
}

function getSetpointRange(profile, settings) {
    const range = profile.setpoint_range.find(({ when }) => isConditionMet(when, settings)) ?? DEFAULT_RANGE;
    const min = Math.min(...listLimits(range.min, settings));
    const max = Math.max(...listLimits(range.max, settings));
    return { ...(min < max ? { min, max } : DEFAULT_RANGE), step: range.step };
}

function describeParameter(field, settings) {
    const { code, label, type, writable = false, unit, quantity, min, max, controls } = field;
    const isWritableNumber = writable && type === 'number';
    return {
        code,
        label,
        value_type: type,
        writable,
        unit,
        quantity,
        min,
        max,
        step: isWritableNumber ? (field.step ?? field.scale ?? 1) : undefined,
        options: type === 'enum' ? listOptions(field, settings) : undefined,
        controls,
    };
}

/** Returns the unit's entry of the inventory. */
export function createUnitDefinition({ address, name, profile, setpointStep }, map) {
    const { settings } = map;
    const range = getSetpointRange(profile, settings);
    return {
        address,
        name,
        brand: settings.brand === undefined ? undefined : String(settings.brand),
        modes: listControlOptions(map, 'mode', MODES),
        fan_speeds: listControlOptions(map, 'fan', FAN_SPEEDS),
        setpoint_min: range.min,
        setpoint_max: range.max,
        setpoint_step: setpointStep ?? range.step,
        parameters: map.parameters.map((field) => describeParameter(field, settings)),
    };
}
