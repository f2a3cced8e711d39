import { differenceBy, groupBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { clearAlerts, raiseAlerts } from '../alerts/alerts.js';
import { enqueueCommands } from '../commands/enqueueCommands.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';
import { createCommandRequests, SETPOINT_TOLERANCE } from './actions.js';
import {
    AUTOMATION_BATCH_SIZE,
    matchFreshReading,
    runExclusively,
    selectAutomationUnits,
    selectOpenCommandKinds,
} from './automationUnits.js';
import { planEnforcement } from './enforcementPlan.js';
import { loadUnitPolicies, MATCH_TARGETED_UNITS } from './policyQueries.js';

const CORRECTION_DELAY_MS = MINUTE_MS;
const RECHECK_DELAY_MS = MINUTE_MS;
const ALERT_KIND = 'policy_unenforced';

/** Corrects running units that break a limit or a lock, and switches off those whose time is up. */
export async function enforcePolicies(runtime) {
    let unitCount;
    do {
        unitCount = await runExclusively(runtime.database, 'policy_enforcement', async (transaction) => {
            const currentTime = runtime.clock.getCurrentTime();
            await clearEndedAlerts(transaction, currentTime);
            const unitIds = await listDueUnitIds(transaction, currentTime);
            if (unitIds.length > 0) {
                await enforceOnUnits(transaction, runtime, unitIds, currentTime);
            }
            return unitIds.length;
        });
    } while (unitCount === AUTOMATION_BATCH_SIZE);
}

export async function deleteOldCorrections({ database, clock }) {
    const cutoffTime = addMilliseconds(clock.getCurrentTime(), -DAY_MS);
    await database.query(sql`DELETE FROM policy_corrections WHERE at < ${cutoffTime}`);
}

/**
 * The SQL form of `listBrokenPolicies` and `findAutoOff`, so that compliant units never leave the database. It
 * selects a row per unit and broken policy. Each policy's config is unpacked once, and is null where it
 * does not apply. CASE defers the costly match against `unit_ids` until a reading is known to break the policy.
 */
function selectViolations(currentTime) {
    return sql`
        WITH policies AS MATERIALIZED (
            SELECT site_id, scope, zones, unit_ids, type, updated_at, enabled_at, type = 'mode_lock' AS is_mode_lock,
                (config ->> 'min')::float8 - ${SETPOINT_TOLERANCE} AS lowest_setpoint,
                (config ->> 'max')::float8 + ${SETPOINT_TOLERANCE} AS highest_setpoint,
                ARRAY(SELECT jsonb_array_elements_text(config -> 'modes')) AS allowed_modes,
                ${currentTime}::timestamptz - (config ->> 'minutes')::integer * interval '1 minute' AS auto_off_cutoff
            FROM policies WHERE enabled AND type <> 'schedule'
        )
        SELECT units.id AS unit_id, type, greatest(control_changed_at, policies.updated_at) AS started_at
        FROM units
        JOIN unit_states ON unit_states.unit_id = units.id
        JOIN policies USING (site_id)
        WHERE power AND CASE
            WHEN setpoint NOT BETWEEN lowest_setpoint AND highest_setpoint
                OR greatest(powered_on_at, enabled_at) <= auto_off_cutoff
                OR is_mode_lock AND mode <> ALL (allowed_modes)
            THEN ${MATCH_TARGETED_UNITS}
        END`;
}

async function listDueUnitIds(transaction, currentTime) {
    const units = await transaction.query(sql`
        WITH violations AS MATERIALIZED (${selectViolations(currentTime)})
        SELECT units.id
        FROM units
        JOIN unit_states ON unit_states.unit_id = units.id
        JOIN gateways ON gateways.id = units.gateway_id
        LEFT JOIN unit_automation_states AS automation ON automation.unit_id = units.id
        WHERE units.id = ANY(ARRAY(
                SELECT unit_id FROM violations
                WHERE type = 'auto_off' OR started_at <= ${addMilliseconds(currentTime, -CORRECTION_DELAY_MS)}
            ))
            AND ${matchFreshReading(currentTime)}
            AND (greatest(maintenance_until, next_check_at) > ${currentTime}) IS NOT TRUE
            AND NOT EXISTS (${selectOpenCommandKinds(currentTime)})
        LIMIT ${AUTOMATION_BATCH_SIZE}`);
    return units.map((unit) => unit.id);
}

async function clearEndedAlerts(transaction, currentTime) {
    const conditions = await transaction.query(
        sql`SELECT kind, unit_id FROM alerts WHERE kind = ${ALERT_KIND} AND cleared_at IS NULL`,
    );
    if (conditions.length === 0) {
        return;
    }
    const violations = await transaction.query(sql`
        ${selectViolations(currentTime)} AND units.id = ANY(${conditions.map(({ unit_id }) => unit_id)})`);
    await clearAlerts(transaction, differenceBy(conditions, violations, 'unit_id'), currentTime);
}

async function enforceOnUnits(transaction, runtime, unitIds, currentTime) {
    const units = await selectAutomationUnits(transaction, sql`units.id = ANY(${unitIds})`);
    const policiesByUnitId = await loadUnitPolicies(transaction, units);
    const correctionsByUnitId = groupBy(
        await transaction.query(
            sql`SELECT unit_id, at FROM policy_corrections WHERE unit_id = ANY(${unitIds})`,
        ),
        'unit_id',
    );
    const plans = units.map((unit) => {
        const correctionTimes = (correctionsByUnitId[unit.id] ?? []).map(({ at }) => at);
        return {
            unit,
            ...planEnforcement(policiesByUnitId.get(unit.id), unit, correctionTimes, currentTime),
        };
    });

    await enqueueCommands(
        transaction,
        runtime,
        plans.flatMap(({ unit, steps }) => createCommandRequests(unit, steps)),
    );
    await recordPlans(transaction, plans, currentTime);
    const conditions = plans
        .filter(({ unenforcedPolicy }) => unenforcedPolicy)
        .map(({ unit, unenforcedPolicy }) => ({
            kind: ALERT_KIND,
            unit_id: unit.id,
            evidence: { policy_name: unenforcedPolicy.name },
        }));
    await raiseAlerts(transaction, conditions, currentTime);
}

async function recordPlans(transaction, plans, currentTime) {
    const rows = plans.map(({ unit, steps, isAutoOff, isCorrection }) => ({
        unit_id: unit.id,
        org_id: unit.org_id,
        auto_off_at: isAutoOff ? currentTime : unit.auto_off_at,
        corrected_policy_id: isCorrection ? steps[0].policy.id : null,
    }));
    await transaction.query(sql`
        WITH batch AS (
            SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
                AS batch (unit_id uuid, org_id uuid, auto_off_at timestamptz, corrected_policy_id uuid)
        ), corrections AS (
            INSERT INTO policy_corrections (unit_id, org_id, policy_id, at)
            SELECT unit_id, org_id, corrected_policy_id, ${currentTime} FROM batch WHERE corrected_policy_id IS NOT NULL
        )
        INSERT INTO unit_automation_states (unit_id, org_id, auto_off_at, next_check_at)
        SELECT unit_id, org_id, auto_off_at, ${addMilliseconds(currentTime, RECHECK_DELAY_MS)} FROM batch
        ORDER BY unit_id
        ON CONFLICT (unit_id) DO UPDATE SET auto_off_at = excluded.auto_off_at, next_check_at = excluded.next_check_at`);
    for (const { unit } of plans.filter(({ steps }) => steps.length > 0)) {
        transaction.publish({ topic: 'policies', org_id: unit.org_id, site_id: unit.site_id });
    }
}
