import { keyBy, minBy, uniq } from 'lodash-es';
import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../time.js';
import { constrainAction, findAutoOff } from './actions.js';
import { findNextOccurrence } from './occurrences.js';
import { loadUnitPolicies, MATCH_TARGETED_UNITS } from './policyQueries.js';
import { getModeLock, getSetpointLimits } from './rules.js';
import { loadSiteCalendars } from './scheduleExceptions.js';

/** Resolves to the API's `Policy` of each stored policy. */
export async function describePolicies(runtime, policies) {
    const currentTime = runtime.clock.getCurrentTime();
    const enabledPolicies = policies.filter((policy) => policy.enabled);
    const [counts, scheduledActions, autoOffActions] = await Promise.all([
        listPolicyCounts(runtime, policies, currentTime),
        listScheduledActions(runtime, enabledPolicies, currentTime),
        listAutoOffActions(runtime, enabledPolicies),
    ]);
    const countsById = keyBy(counts, 'id');
    const actionsByPolicyId = keyBy([...scheduledActions, ...autoOffActions], 'policy_id');
    return policies.map((policy) => ({
        ...policy,
        unit_count: countsById[policy.id]?.unit_count ?? 0,
        correction_count: countsById[policy.id]?.correction_count ?? 0,
        next_action: actionsByPolicyId[policy.id] ?? null,
    }));
}

/** Resolves to the API's `UnitPolicies`. */
export async function describeUnitPolicies(runtime, unit) {
    const policies = (await loadUnitPolicies(runtime.database, [unit])).get(unit.id);
    const startTime = new Date(
        Math.max(runtime.clock.getCurrentTime(), new Date(unit.maintenance_until ?? 0)),
    );
    const [scheduledActions, autoOffActions] = await Promise.all([
        listScheduledActions(runtime, policies, startTime),
        listAutoOffActions(runtime, policies, unit.id),
    ]);
    const next = minBy([...scheduledActions, ...autoOffActions], 'at');
    return {
        setpoint_limits: getSetpointLimits(policies),
        mode_lock: getModeLock(policies),
        next_action: next
            ? {
                  ...next,
                  at: new Date(Math.max(next.at, startTime)),
                  action: constrainAction(policies, unit, next.action),
              }
            : null,
    };
}

function listPolicyCounts({ database }, policies, currentTime) {
    return database.query(sql`
        SELECT id,
            (SELECT count(*) FROM units WHERE ${MATCH_TARGETED_UNITS}) AS unit_count,
            (
                SELECT count(*) FROM policy_corrections
                WHERE policy_id = policies.id AND at > ${addMilliseconds(currentTime, -DAY_MS)}
            ) AS correction_count
        FROM policies WHERE id = ANY(${policies.map(({ id }) => id)})`);
}

async function listScheduledActions({ database }, policies, startTime) {
    const schedules = policies.filter(({ type }) => type === 'schedule');
    if (schedules.length === 0) {
        return [];
    }
    const calendars = await loadSiteCalendars(
        database,
        uniq(schedules.map(({ site_id }) => site_id)),
        startTime,
    );
    return schedules.flatMap((policy) => {
        const occurrence = findNextOccurrence(policy.config.entries, calendars[policy.site_id], startTime);
        return occurrence ? [createPlannedAction(policy, occurrence.at, occurrence.action)] : [];
    });
}

/** Lists each auto-off's first switch-off among its online units, or only that of `unitId`. */
async function listAutoOffActions({ database }, policies, unitId = null) {
    const autoOffPolicies = policies.filter(({ type }) => type === 'auto_off');
    if (autoOffPolicies.length === 0) {
        return [];
    }
    // The gateways' summaries answer for a whole site without a lookup for each unit.
    const rows = await database.query(sql`
        SELECT id, CASE WHEN scope = 'site' AND ${unitId}::uuid IS NULL THEN (
            SELECT to_timestamp(min((unit_summary ->> 'first_powered_on_at')::float8) / 1000) FROM gateways
            WHERE site_id = policies.site_id AND online
        ) ELSE (
            SELECT min(powered_on_at) FROM units
            JOIN unit_states ON unit_states.unit_id = units.id
            JOIN gateways ON gateways.id = units.gateway_id
            WHERE ${MATCH_TARGETED_UNITS} AND (${unitId}::uuid IS NULL OR units.id = ${unitId})
                AND power AND reachable AND online
        ) END AS powered_on_at
        FROM policies WHERE id = ANY(${autoOffPolicies.map(({ id }) => id)})`);
    const policiesById = keyBy(autoOffPolicies, 'id');
    return rows
        .filter((row) => row.powered_on_at)
        .map((row) => {
            const { policy, at } = findAutoOff([policiesById[row.id]], row);
            return createPlannedAction(policy, at, { power: false });
        });
}

function createPlannedAction(policy, at, action) {
    return { at, action, policy_id: policy.id, policy_name: policy.name };
}
