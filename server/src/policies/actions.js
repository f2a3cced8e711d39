import { clamp, isEmpty, minBy, pickBy } from 'lodash-es';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { snapSetpoint } from '../units/setpoints.js';
import { getModeLock, getSetpointLimits } from './rules.js';

// Pure functions that decide what automation asks of a unit. An action holds any of a unit's control fields.
// `policies` are the enabled ones that target the unit.

/** In the order in which their commands are sent. */
export const CONTROL_FIELDS = ['power', 'mode', 'setpoint', 'fan'];

/** Equipment that works in whole °F reads a Celsius setpoint back up to 0.28 K off. */
export const SETPOINT_TOLERANCE = 0.29;

export function isSameValue(field, first, second) {
    if (field === 'setpoint' && first !== null && second !== null) {
        return Math.abs(first - second) <= SETPOINT_TOLERANCE;
    }
    return first === second;
}

/** Adapts an action to the unit and its limits and locks. A field that neither allows is left out. */
export function constrainAction(policies, unit, { power, mode, setpoint, fan }) {
    const action = {
        power,
        mode: listAllowedModes(policies, unit).includes(mode) ? mode : undefined,
        setpoint: setpoint === undefined ? undefined : findAllowedSetpoint(policies, unit, setpoint),
        fan: unit.fan_speeds.includes(fan) ? fan : undefined,
    };
    return pickBy(action, (value) => value !== undefined);
}

/** Returns the limits and locks that a unit's reading breaks. A unit that is off, or a missing value, breaks none. */
export function listBrokenPolicies(policies, { power, mode, setpoint }) {
    return policies.filter(({ type, config }) => {
        if (power && type === 'setpoint_limits' && setpoint !== null) {
            return !isSameValue('setpoint', setpoint, clamp(setpoint, config.min, config.max));
        }
        return Boolean(power) && type === 'mode_lock' && mode !== null && !config.modes.includes(mode);
    });
}

/** Returns `{ policy, action }` for each of `brokenPolicies` that the unit can be brought back within. */
export function planCorrections(policies, unit, brokenPolicies) {
    const targets = {
        mode_lock: { mode: chooseMode(policies, unit) },
        setpoint_limits: { setpoint: unit.setpoint },
    };
    return brokenPolicies
        .map((policy) => ({ policy, action: constrainAction(policies, unit, targets[policy.type]) }))
        .filter(({ action }) => !isEmpty(action));
}

/** Returns `{ policy, at }` of the auto-off that ends a running unit's time first. */
export function findAutoOff(policies, { powered_on_at }) {
    const deadlines = policies
        .filter(({ type }) => type === 'auto_off' && powered_on_at !== null)
        .map((policy) => ({
            policy,
            at: addMilliseconds(
                new Date(Math.max(powered_on_at, policy.enabled_at)),
                policy.config.minutes * MINUTE_MS,
            ),
        }));
    return minBy(deadlines, 'at');
}

/**
 * Converts `{ policy, action }` steps to requests for `enqueueCommands`. The last step to set a field wins, and a
 * value that the unit already shows is not sent, unless an open command is about to change it.
 */
export function createCommandRequests(unit, steps, openCommandKinds = []) {
    return CONTROL_FIELDS.flatMap((kind) => {
        const step = steps.findLast(({ action }) => kind in action);
        if (!step || (isSameValue(kind, unit[kind], step.action[kind]) && !openCommandKinds.includes(kind))) {
            return [];
        }
        return [
            {
                unit,
                kind,
                value: formatCommandValue(step.action[kind]),
                is_bulk: true,
                policy_name: step.policy.name,
            },
        ];
    });
}

function formatCommandValue(value) {
    if (typeof value === 'boolean') {
        return value ? 'on' : 'off';
    }
    return String(value);
}

function listAllowedModes(policies, unit) {
    const lock = getModeLock(policies);
    return unit.modes.filter((mode) => lock === null || lock.modes.includes(mode));
}

/** Prefers a mode that moves the room towards its setpoint. */
function chooseMode(policies, unit) {
    const needsHeating = unit.room_temp !== null && unit.room_temp < unit.setpoint;
    const preferredModes = needsHeating
        ? ['heat', 'auto', 'fan', 'cool', 'dry']
        : ['cool', 'auto', 'fan', 'dry', 'heat'];
    const allowedModes = listAllowedModes(policies, unit);
    return preferredModes.find((mode) => allowedModes.includes(mode));
}

/** Returns the nearest setpoint that is within the limits and on the unit's scale, if there is one. */
function findAllowedSetpoint(policies, unit, setpoint) {
    const { min, max } = getSetpointLimits(policies) ?? { min: -Infinity, max: Infinity };
    const step = unit.setpoint_step;
    const lowest = Math.max(unit.setpoint_min, Math.ceil(min / step) * step);
    const highest = Math.min(unit.setpoint_max, Math.floor(max / step) * step);
    return lowest <= highest ? clamp(snapSetpoint(unit, setpoint), lowest, highest) : undefined;
}
