import { range } from 'lodash-es';
import sql from 'sql-template-tag';
import { raiseAlerts } from '../../src/alerts/alerts.js';
import { ensurePartitions } from '../../src/database/partitions.js';
import { createEvidencePoints, getEvidenceStart, selectBuckets } from '../../src/diagnostics/evidence.js';
import { PARAMETER_HISTORY_TABLE } from '../../src/parameters/parameterHistory.js';
import { getBucketStart } from '../../src/statistics/buckets.js';
import { updateThresholdAlerts } from '../../src/thresholds/thresholdAlerts.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/time.js';

// siteDefinitions.js gives this unit too little capacity for its room.
const FAILING_UNIT_NAME = 'Gym';

const THRESHOLDS = [
    {
        siteName: 'Riverside Offices',
        unitNames: ['Server room', 'Comms room'],
        body: {
            name: 'IT rooms',
            direction: 'above',
            temperature: 28,
            delay_minutes: 10,
            severity: 'critical',
        },
    },
    {
        siteName: 'Central Library',
        unitNames: ['Archive', 'Rare books'],
        body: {
            name: 'Collections',
            direction: 'above',
            temperature: 22,
            delay_minutes: 30,
            severity: 'warning',
        },
    },
    {
        siteName: 'Harbour Hotel',
        unitNames: [FAILING_UNIT_NAME],
        body: {
            name: 'Gym comfort',
            direction: 'above',
            temperature: 24,
            delay_minutes: 15,
            severity: 'info',
        },
    },
    {
        siteName: 'Harbour Hotel',
        unitNames: [],
        body: {
            name: 'Frost protection',
            scope: 'site',
            direction: 'below',
            temperature: 8,
            delay_minutes: 30,
            severity: 'critical',
        },
    },
];

export async function seedDiagnostics(demo) {
    for (const { siteName, unitNames, body } of THRESHOLDS) {
        const site = await demo.getSite(siteName);
        const units = await Promise.all(unitNames.map(demo.getUnit));
        await demo.clients.admin.post(`/sites/${site.id}/thresholds`, {
            ...body,
            unit_ids: units.map(({ id }) => id),
        });
    }
    const failingUnit = await demo.getUnit(FAILING_UNIT_NAME);
    await seedParameterHistory(demo.server, failingUnit.gateway_id);
    await seedThresholdAlert(demo.server, failingUnit);
    await seedSetpointAlert(demo.server, failingUnit);
}

/** Read-only values follow a daily cycle. The units of `gatewayId` get a week of them, and the others a day. */
function seedParameterHistory({ database, clock }, gatewayId) {
    const endTime = new Date(getBucketStart(clock.getCurrentTime().getTime()));
    return database.runTransaction(async (transaction) => {
        const dayTimes = range(8).map((daysAgo) => endTime.getTime() - daysAgo * DAY_MS);
        await ensurePartitions(transaction, PARAMETER_HISTORY_TABLE, dayTimes);
        await transaction.query(sql`
            INSERT INTO parameter_history (unit_id, bucket_start, org_id, values_by_code)
            SELECT unit_id, ${endTime}::timestamptz - age * interval '15 min', units.org_id,
                jsonb_object_agg(code, CASE WHEN writable THEN value ELSE round(
                    (value::float8 * (1 + 0.08 * sin(age * pi() / 48) + 0.03 * sin(age / 71.0) + 0.01 * sin(age * 1.7)))
                        ::numeric, 1
                )::text END)
            FROM parameters
            JOIN units ON units.id = unit_id
            CROSS JOIN generate_series(0, CASE WHEN gateway_id = ${gatewayId} THEN 7 * 96 ELSE 96 END) AS age
            WHERE value_type = 'number' AND value IS NOT NULL
            GROUP BY unit_id, units.org_id, age
            ON CONFLICT DO NOTHING`);
    });
}

/** Backdates the breach, so that the sweep need not wait for the delay. */
async function seedThresholdAlert({ database, clock }, unit) {
    await database.query(sql`
        INSERT INTO threshold_breaches (threshold_id, unit_id, org_id, started_at)
        SELECT id, ${unit.id}::uuid, org_id, ${addMilliseconds(clock.getCurrentTime(), -HOUR_MS)}::timestamptz
        FROM thresholds WHERE ${unit.id} = ANY(unit_ids)
        ON CONFLICT (threshold_id, unit_id) DO UPDATE SET started_at = excluded.started_at`);
    await database.query(sql`DELETE FROM sweep_runs`);
    await updateThresholdAlerts({ database, clock });
}

/** The rule would hold this alert back for two hours after the unit's first reading. */
function seedSetpointAlert({ database, clock }, unit) {
    const currentTime = clock.getCurrentTime();
    return database.runTransaction(async (transaction) => {
        const state = await transaction.queryOne(sql`
            SELECT room_temp, setpoint, ${selectBuckets({ startTime: getEvidenceStart(currentTime) })} AS buckets
            FROM unit_states JOIN units ON units.id = unit_id WHERE unit_id = ${unit.id}`);
        const evidence = { points: createEvidencePoints(state, currentTime) };
        await raiseAlerts(
            transaction,
            [{ kind: 'setpoint_not_reached', unit_id: unit.id, evidence }],
            currentTime,
        );
    });
}
