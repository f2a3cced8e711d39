import { chunk } from 'lodash-es';
import sql from 'sql-template-tag';
import { clearAlerts } from '../alerts/alerts.js';
import { runExclusiveSweep } from '../database/exclusiveSweep.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { createEvidencePoints, getEvidenceStart, selectBuckets } from './evidence.js';
import { matchFreshStates, raiseUnitAlerts } from './monitoredUnits.js';
import {
    COOLING_MODES,
    FAULT_DEVIATION,
    FAULT_WINDOW_MS,
    hasRecovered,
    HEATING_MODES,
    isMissingSetpoint,
    RECOVERED_DEVIATION,
    RECOVERY_BUCKET_COUNT,
} from './setpointRule.js';

const KIND = 'setpoint_not_reached';
const SWEEP = { name: 'updateSetpointAlerts', periodMs: 5 * MINUTE_MS };
const UNITS_PER_QUERY = 500;

// Null in a mode that pursues no setpoint, and without a setpoint or a room temperature.
const DEVIATION = sql`greatest(
    CASE WHEN mode = ANY(${COOLING_MODES}) THEN room_temp - setpoint END,
    CASE WHEN mode = ANY(${HEATING_MODES}) THEN setpoint - room_temp END
)`;
const HAS_OPEN_ALERT = sql`EXISTS (
    SELECT FROM alerts WHERE source_id = units.id AND kind = ${KIND} AND cleared_at IS NULL
)`;

/** SQL picks the few units whose current reading could change an alert, and only their history reaches the rule. */
export function updateSetpointAlerts(runtime) {
    return runExclusiveSweep(runtime, SWEEP, async (transaction, currentTime) => {
        const recoveredUnits = await findRunningUnits(transaction, currentTime, {
            condition: sql`${HAS_OPEN_ALERT} AND ${DEVIATION} <= ${RECOVERED_DEVIATION}`,
            history: { limit: RECOVERY_BUCKET_COUNT },
            isMatch: hasRecovered,
        });
        const faultyUnits = await findRunningUnits(transaction, currentTime, {
            condition: sql`NOT ${HAS_OPEN_ALERT} AND ${DEVIATION} > ${FAULT_DEVIATION}
                AND control_changed_at <= ${addMilliseconds(currentTime, -FAULT_WINDOW_MS)}
                AND (maintenance_until IS NULL OR maintenance_until <= ${currentTime})`,
            history: { startTime: getEvidenceStart(currentTime) },
            isMatch: isMissingSetpoint,
        });

        await clearAlerts(
            transaction,
            recoveredUnits.map(({ unit_id }) => ({ kind: KIND, unit_id })),
            currentTime,
        );
        await raiseUnitAlerts(
            transaction,
            faultyUnits.map((unit) => ({
                kind: KIND,
                unit_id: unit.unit_id,
                evidence: { points: createEvidencePoints(unit, currentTime) },
            })),
            currentTime,
        );
    });
}

async function findRunningUnits(transaction, currentTime, { condition, history, isMatch }) {
    const candidates = await transaction.query(sql`
        SELECT unit_id, mode, setpoint, room_temp, date_part('epoch', observed_at) * 1000 AS observed_at,
            date_part('epoch', control_changed_at) * 1000 AS control_changed_at
        FROM unit_states JOIN units ON units.id = unit_id
        WHERE power AND ${matchFreshStates(currentTime)} AND ${condition}`);

    const matches = [];
    for (const states of chunk(candidates, UNITS_PER_QUERY)) {
        const histories = await transaction.query(sql`
            SELECT ${selectBuckets({ ...history, isRunningOnly: true })} AS buckets
            FROM unnest(${states.map((state) => state.unit_id)}::uuid[]) WITH ORDINALITY AS units (id, position)
            ORDER BY position`);
        const units = states.map((state, index) => ({ ...state, ...histories[index] }));
        matches.push(...units.filter((unit) => isMatch(unit, unit.buckets)));
    }
    return matches;
}
