import { Problem } from '../http/problems.js';
import { describeViolation, findViolatedPolicies } from '../policies/checkCommands.js';
import { getCommandableSetpoints, MAX_SETPOINT, MIN_SETPOINT } from '../units/setpoints.js';
import { parseCommandValue } from './commandValues.js';

const ALL_CAPABILITIES = {
    modes: ['cool', 'heat', 'fan', 'dry', 'auto'],
    fan_speeds: ['low', 'med', 'high', 'auto'],
    ...getCommandableSetpoints({ setpoint_min: MIN_SETPOINT, setpoint_max: MAX_SETPOINT, setpoint_step: 0 }),
};

const UNSUPPORTED_REASONS = {
    mode: "the unit doesn't have this mode",
    fan: "the unit doesn't have this fan speed",
    setpoint: "outside the unit's setpoint range",
};

/** Returns the canonical text of `input.value`, or throws a field error when no unit could take it. */
export function parseGroupValue(input) {
    return parseCommandValue(ALL_CAPABILITIES, input);
}

/**
 * Makes the checks of a single command for each unit, in the same order. Resolves to `{ unit, command, refusal }`,
 * where `command` has the value snapped for that unit, and `refusal` is undefined when it can be queued.
 */
export async function planGroupCommands(database, units, input) {
    const checks = units.map((unit) => ({ unit, command: findSupportedCommand(unit, input) }));
    const supportedChecks = checks.filter(({ command }) => command);
    const violatedPolicies = await findViolatedPolicies(database, supportedChecks);
    const policiesByUnit = new Map(supportedChecks.map(({ unit }, index) => [unit, violatedPolicies[index]]));

    return checks.map(({ unit, command }) => ({
        unit,
        command,
        refusal: command
            ? findRefusal(unit, policiesByUnit.get(unit))
            : { outcome: 'unsupported', reason: UNSUPPORTED_REASONS[input.kind] },
    }));
}

function findSupportedCommand(unit, input) {
    try {
        return { kind: input.kind, value: parseCommandValue(unit, input) };
    } catch (error) {
        if (error instanceof Problem) {
            return undefined;
        }
        throw error;
    }
}

function findRefusal(unit, violatedPolicy) {
    if (violatedPolicy) {
        return { outcome: 'denied', ...describeViolation(violatedPolicy) };
    }
    if (!unit.online) {
        const reason = unit.gateway_online ? "the unit isn't answering" : 'the gateway is offline';
        return { outcome: 'offline', reason };
    }
    return undefined;
}
