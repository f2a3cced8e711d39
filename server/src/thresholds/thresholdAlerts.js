import sql from 'sql-template-tag';
import { clearAlerts } from '../alerts/alerts.js';
import { runExclusiveSweep } from '../database/exclusiveSweep.js';
import { createEvidencePoints, getEvidenceStart, selectBuckets } from '../diagnostics/evidence.js';
import { matchFreshStates, raiseUnitAlerts } from '../diagnostics/monitoredUnits.js';
import { MINUTE_MS } from '../time.js';
import { matchTargetedUnits } from '../units/targets.js';

// An alert's code is its threshold's id, so each threshold of a unit has its own alert.
const KIND = 'temperature_threshold';
const SWEEP = { name: 'updateThresholdAlerts', periodMs: MINUTE_MS };
const HYSTERESIS_KELVIN = 1;

const MATCH_MONITORED_UNITS = sql`thresholds.enabled AND ${matchTargetedUnits(sql`thresholds`)}`;
// Positive while the room is past the threshold.
const EXCESS = sql`CASE direction WHEN 'above' THEN room_temp - temperature ELSE temperature - room_temp END`;
// Rounded, because the difference of two decimals is inexact.
const IS_RECOVERED = sql`round((${EXCESS})::numeric, 2) <= ${-HYSTERESIS_KELVIN}`;

export function updateThresholdAlerts(runtime) {
    return runExclusiveSweep(runtime, SWEEP, async (transaction, currentTime) => {
        await updateBreaches(transaction, currentTime);
        await clearAlerts(transaction, await listEndedConditions(transaction, currentTime), currentTime);
        await raiseUnitAlerts(transaction, await listDueConditions(transaction, currentTime), currentTime);
    });
}

/** A reading within the threshold, or a stale one, restarts the delay. */
function updateBreaches(transaction, currentTime) {
    return transaction.query(sql`
        WITH current_breaches AS (
            SELECT thresholds.id AS threshold_id, unit_id, thresholds.org_id
            FROM thresholds
            JOIN units ON ${MATCH_MONITORED_UNITS}
            JOIN unit_states ON unit_id = units.id
            WHERE ${matchFreshStates(currentTime)} AND ${EXCESS} > 0
            FOR KEY SHARE OF thresholds SKIP LOCKED
        ), ended AS (
            DELETE FROM threshold_breaches AS stored WHERE NOT EXISTS (
                SELECT FROM current_breaches WHERE threshold_id = stored.threshold_id AND unit_id = stored.unit_id
            )
        )
        INSERT INTO threshold_breaches (threshold_id, unit_id, org_id, started_at)
        SELECT *, ${currentTime}::timestamptz FROM current_breaches
        ON CONFLICT DO NOTHING`);
}

/** An alert ends when the room is back by the hysteresis, or when its threshold no longer applies to the unit. */
function listEndedConditions(transaction, currentTime) {
    return transaction.query(sql`
        SELECT kind, code, alerts.unit_id FROM alerts
        JOIN units ON units.id = alerts.unit_id
        JOIN unit_states ON unit_states.unit_id = units.id
        LEFT JOIN thresholds ON thresholds.id::text = code AND ${MATCH_MONITORED_UNITS}
        WHERE kind = ${KIND} AND cleared_at IS NULL
            AND (thresholds.id IS NULL OR (${matchFreshStates(currentTime)} AND ${IS_RECOVERED}))`);
}

async function listDueConditions(transaction, currentTime) {
    const breaches = await transaction.query(sql`
        SELECT threshold_id, unit_id, thresholds.name, direction, temperature, delay_minutes, severity, room_temp,
            CASE WHEN power THEN setpoint END AS setpoint,
            ${selectBuckets({ startTime: getEvidenceStart(currentTime) })} AS buckets
        FROM threshold_breaches
        JOIN thresholds ON thresholds.id = threshold_id
        JOIN unit_states USING (unit_id)
        JOIN units ON units.id = unit_id
        WHERE started_at + delay_minutes * interval '1 minute' <= ${currentTime}
            AND NOT EXISTS (
                SELECT FROM alerts
                WHERE source_id = units.id AND kind = ${KIND} AND code = threshold_id::text AND cleared_at IS NULL
            )`);
    return breaches.map((breach) => ({
        kind: KIND,
        unit_id: breach.unit_id,
        code: breach.threshold_id,
        severity: breach.severity,
        evidence: {
            threshold_name: breach.name,
            direction: breach.direction,
            temperature: breach.temperature,
            delay_minutes: breach.delay_minutes,
            points: createEvidencePoints(breach, currentTime),
        },
    }));
}
