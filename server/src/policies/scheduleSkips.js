import { addMilliseconds, HOUR_MS } from '../time.js';

export const SKIP_REASONS = {
    exception: ({ name }) => `the site is on holiday (${name})`,
    superseded: 'it was missed, and a later entry has come due',
    overdue: 'it was missed by an hour or more',
    changed: 'it was missed, and someone has changed the unit since',
    maintenance: 'the unit is in maintenance mode',
};

/** An entry that was due at or before the returned time no longer runs. */
export function getOverdueTime(currentTime) {
    return addMilliseconds(currentTime, -HOUR_MS);
}

/** Returns the audit entry of a skipped schedule entry. Without `unit_id`, it was skipped for every unit. */
export function createSkipEntry({ org_id, site_id, unit_id, policy_name, action }, reason, currentTime) {
    return {
        org_id,
        site_id,
        unit_id,
        policy_name,
        actor_type: 'system',
        action: 'schedule.skip',
        after: action,
        result: 'failed',
        reason,
        at: currentTime,
    };
}
