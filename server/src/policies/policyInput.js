import { isEmpty, pick, sortBy, uniq } from 'lodash-es';
import { throwFieldProblem } from '../http/problems.js';
import { parseTargets } from '../units/targets.js';

const CONFIG_PARSERS = {
    setpoint_limits: parseLimits,
    mode_lock: ({ modes }) =>
        modes?.length > 0
            ? { modes: uniq(modes) }
            : throwFieldProblem('config.modes', 'Allow at least one mode.'),
    schedule: parseSchedule,
    auto_off: ({ minutes }) =>
        minutes ? { minutes } : throwFieldProblem('config.minutes', 'Say how many minutes a unit may run.'),
};

/** Returns the audit fields of a policy or a request. A request's `config` can hold fields that no schema limits. */
export function pickPolicyFields({ config, ...policy }) {
    return {
        ...pick(policy, ['name', 'type', 'scope', 'unit_ids', 'zones', 'enabled']),
        config: {
            ...pick(config, ['min', 'max', 'modes', 'minutes']),
            entries: config.entries?.map((entry) => pick(entry, ['weekdays', 'time', 'action'])),
        },
    };
}

/**
 * Applies the rules that the request schema cannot express, and returns the policy as it would be stored.
 * @param {object} [previous] The stored policy, when `input` edits one.
 */
export function parsePolicy(input, { site, previous, currentTime }) {
    const enabled = input.enabled ?? previous?.enabled ?? true;
    const isAlreadyEnabled = previous?.enabled && previous.type === input.type;
    const enabledAt = isAlreadyEnabled ? previous.enabled_at : currentTime;
    return {
        id: previous?.id,
        site_id: site.id,
        name: input.name,
        type: input.type,
        ...parseTargets(input, previous, enabled),
        config: CONFIG_PARSERS[input.type](input.config),
        enabled,
        enabled_at: enabled ? enabledAt : null,
    };
}

function parseLimits({ min, max }) {
    if (min === undefined || max === undefined) {
        throwFieldProblem(
            min === undefined ? 'config.min' : 'config.max',
            'Give both a minimum and a maximum.',
        );
    }
    if (min >= max) {
        throwFieldProblem('config.min', 'The minimum must be below the maximum.');
    }
    return { min, max };
}

function parseSchedule(config) {
    if (isEmpty(config.entries)) {
        throwFieldProblem('config.entries', 'Add at least one entry.');
    }
    const entries = config.entries.map(({ weekdays, time, action }) => ({
        weekdays: sortBy(uniq(weekdays)),
        time: time.padStart(5, '0'),
        action,
    }));
    entries.forEach(({ weekdays, time, action }, index) => {
        if (isEmpty(action)) {
            throwFieldProblem(`config.entries.${index}.action`, 'Choose what this entry sets.');
        }
        const isDuplicate = (other) =>
            other.time === time && other.weekdays.some((day) => weekdays.includes(day));
        if (entries.slice(0, index).some(isDuplicate)) {
            throwFieldProblem(
                `config.entries.${index}.time`,
                `Another entry runs at ${time} on the same day.`,
            );
        }
    });
    return { entries };
}
