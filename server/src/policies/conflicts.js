import { uniq } from 'lodash-es';
import { filterUnitPolicies, findViolatedPolicy, isSatisfiable, isUnitTargeted } from './rules.js';

/**
 * Returns the policy that, together with `policy`, leaves a unit no setpoint or no mode.
 * @param {object[]} otherPolicies The site's other policies.
 * @param {object[]} units The site's units.
 */
export function findConflictingPolicy(policy, otherPolicies, units) {
    const sameTypePolicies = otherPolicies.filter(({ type }) => type === policy.type);
    const overlappingPolicies = listOverlaps(policy, sameTypePolicies, units).find(
        (others) => !isSatisfiable([policy, ...others]),
    );
    // Three locks can conflict although no two of them do.
    return (
        overlappingPolicies?.find((other) => !isSatisfiable([policy, other])) ??
        overlappingPolicies?.find(
            (other, index) => !isSatisfiable([policy, ...overlappingPolicies.slice(0, index + 1)]),
        )
    );
}

export function describeConflict({ type, name }) {
    const subject = type === 'mode_lock' ? 'mode' : 'setpoint';
    return `This conflicts with “${name}”: together they leave some units no ${subject} to use.`;
}

/** Returns messages on the schedule entries that a limit or lock overrides, whichever of the two `policy` is. */
export function listScheduleWarnings(policy, otherPolicies, units) {
    const overlappingPolicies = uniq(listOverlaps(policy, otherPolicies, units).flat());
    return uniq(
        overlappingPolicies.flatMap((other) =>
            policy.type === 'schedule'
                ? describeOverriddenEntries(policy, other, 'The', `“${other.name}”`)
                : describeOverriddenEntries(other, policy, `In “${other.name}”, the`, 'this policy'),
        ),
    );
}

function describeOverriddenEntries(schedule, constraint, prefix, constraintLabel) {
    const outcomes = {
        setpoint: `sets a temperature that ${constraintLabel} doesn't allow. The nearest allowed one is used.`,
        mode: `sets a mode that ${constraintLabel} doesn't allow. The mode is left as it is.`,
    };
    return (schedule.config.entries ?? []).flatMap(({ time, action }) =>
        Object.entries(action)
            .filter(([kind, value]) => findViolatedPolicy([constraint], { kind, value }))
            .map(([kind]) => `${prefix} ${time} entry ${outcomes[kind]}`),
    );
}

/** Lists the other policies of each unit that `policy` targets, units that may join a zone or the site included. */
function listOverlaps(policy, otherPolicies, units) {
    if (!policy.enabled) {
        return [];
    }
    const targetedZones = uniq([null, ...[policy, ...otherPolicies].flatMap(({ zones }) => zones)]);
    const futureUnits = targetedZones.map((zone) => ({ id: null, site_id: policy.site_id, zone }));
    return [...units, ...futureUnits]
        .filter((unit) => isUnitTargeted(policy, unit))
        .map((unit) => filterUnitPolicies(otherPolicies, unit));
}
