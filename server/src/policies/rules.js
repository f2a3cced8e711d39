import { intersection } from 'lodash-es';

// Pure functions of policies and units. Unless stated otherwise, `policies` are the enabled ones that target the unit.

export function isUnitTargeted(policy, unit) {
    if (policy.site_id !== unit.site_id) {
        return false;
    }
    if (policy.scope === 'units') {
        return policy.unit_ids.includes(unit.id);
    }
    return policy.scope === 'site' || policy.zones.includes(unit.zone);
}

/** Narrows any list of policies to the enabled ones that target the unit. */
export function filterUnitPolicies(policies, unit) {
    return policies.filter((policy) => policy.enabled && isUnitTargeted(policy, unit));
}

/** Returns the first policy that forbids the command. No policy forbids a change of power or fan speed. */
export function findViolatedPolicy(policies, { kind, value }) {
    return policies.find(({ type, config }) => {
        if (type === 'setpoint_limits' && kind === 'setpoint') {
            return Number(value) < config.min || Number(value) > config.max;
        }
        return type === 'mode_lock' && kind === 'mode' && !config.modes.includes(value);
    });
}

/** Returns the intersection of the limits, or null without any. It is empty when `min` exceeds `max`. */
export function getSetpointLimits(policies) {
    const limits = policies.filter(({ type }) => type === 'setpoint_limits');
    if (limits.length === 0) {
        return null;
    }
    return {
        min: Math.max(...limits.map(({ config }) => config.min)),
        max: Math.min(...limits.map(({ config }) => config.max)),
        policy_names: limits.map(({ name }) => name),
    };
}

/** Returns the modes that every lock allows, or null without a lock. */
export function getModeLock(policies) {
    const locks = policies.filter(({ type }) => type === 'mode_lock');
    if (locks.length === 0) {
        return null;
    }
    return {
        modes: intersection(...locks.map(({ config }) => config.modes)),
        policy_names: locks.map(({ name }) => name),
    };
}

/** True when the policies leave at least one setpoint and one mode. */
export function isSatisfiable(policies) {
    const limits = getSetpointLimits(policies);
    return (limits === null || limits.min <= limits.max) && getModeLock(policies)?.modes.length !== 0;
}
