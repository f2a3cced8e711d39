import { isEmpty, pick, sortBy, uniq } from 'lodash-es';
import { createFieldProblem } from '../http/problems.js';

const CONFIG_PARSERS = {
    setpoint_limits: parseLimits,
    mode_lock: ({ modes }) =>
        modes?.length > 0 ? { modes: uniq(modes) } : refuseField('config.modes', 'Allow at least one mode.'),
    schedule: parseSchedule,
    auto_off: ({ minutes }) =>
        minutes ? { minutes } : refuseField('config.minutes', 'Say how many minutes a unit may run.'),
};

export function pickPolicyFields(policy) {
    return pick(policy, ['name', 'type', 'scope', 'unit_ids', 'zones', 'config', 'enabled']);
}

/**
 * Applies the rules that the request schema cannot express, and returns the policy as it would be stored.
 * @param {object} [previous] The stored policy, when `input` edits one.
 */
export function parsePolicy(input, { site, previous, currentTime }) {
    const enabled = input.enabled ?? previous?.enabled ?? true;
    const staysEnabled = previous?.enabled && previous.type === input.type;
    const enabledAt = staysEnabled ? previous.enabled_at : currentTime;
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

/** Returns the `scope`, `unit_ids` and `zones` of a policy or a threshold. */
export function parseTargets(input, previous, enabled) {
    const scope = input.scope ?? inferScope(input) ?? previous?.scope ?? 'units';
    const targets = {
        scope,
        unit_ids: scope === 'units' ? uniq(input.unit_ids ?? previous?.unit_ids) : [],
        zones: scope === 'zones' ? uniq(input.zones ?? previous?.zones) : [],
    };
    // A policy whose units have all left the site can still be switched off.
    if (enabled && scope === 'units' && targets.unit_ids.length === 0) {
        refuseField('unit_ids', 'Choose at least one unit.');
    }
    if (scope === 'zones' && targets.zones.length === 0) {
        refuseField('zones', 'Choose at least one zone.');
    }
    return targets;
}

function inferScope({ unit_ids, zones }) {
    if (!isEmpty(unit_ids) && !isEmpty(zones)) {
        refuseField('zones', 'Choose either units or zones.');
    }
    if (!isEmpty(zones)) {
        return 'zones';
    }
    return isEmpty(unit_ids) ? undefined : 'units';
}

function parseLimits({ min, max }) {
    if (min === undefined || max === undefined) {
        refuseField(min === undefined ? 'config.min' : 'config.max', 'Give both a minimum and a maximum.');
    }
    if (min >= max) {
        refuseField('config.min', 'The minimum must be below the maximum.');
    }
    return { min, max };
}

function parseSchedule(config) {
    if (isEmpty(config.entries)) {
        refuseField('config.entries', 'Add at least one entry.');
    }
    const entries = config.entries.map(({ weekdays, time, action }) => ({
        weekdays: sortBy(uniq(weekdays)),
        time: time.padStart(5, '0'),
        action,
    }));
    entries.forEach(({ weekdays, time, action }, index) => {
        if (isEmpty(action)) {
            refuseField(`config.entries.${index}.action`, 'Choose what this entry sets.');
        }
        const isDuplicate = (other) =>
            other.time === time && other.weekdays.some((day) => weekdays.includes(day));
        if (entries.slice(0, index).some(isDuplicate)) {
            refuseField(`config.entries.${index}.time`, `Another entry runs at ${time} on the same day.`);
        }
    });
    return { entries };
}

function refuseField(field, message) {
    throw createFieldProblem(field, message);
}
