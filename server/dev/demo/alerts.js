import sql from 'sql-template-tag';
import { ALERT_KINDS } from '../../src/alerts/alertKinds.js';
import { getCredentials } from './accounts.js';

const HISTORY_DAY_COUNT = 90;

// `daily_rate` is the chance that one source raises the alert on one day.
const PAST_CONDITIONS = [
    { kind: 'filter_dirty', daily_rate: 0.009, hours: 40, note: 'On the next cleaning round' },
    { kind: 'unit_unreachable', daily_rate: 0.005, hours: 2, note: 'Isolator was left off after decorating' },
    { kind: 'unit_fault', code: 'A3', daily_rate: 0.0015, hours: 5, note: 'Drain line to be flushed' },
    { kind: 'unit_fault', code: 'U4', daily_rate: 0.001, hours: 3, note: 'Checking the F1/F2 terminals' },
    { kind: 'unit_fault', code: 'C9', daily_rate: 0.0005, hours: 26, note: 'Replacement sensor ordered' },
    { kind: 'unit_fault', code: 'E3', daily_rate: 0.0005, hours: 6, note: 'Outdoor coil needs washing' },
    { kind: 'gateway_offline', daily_rate: 0.03, hours: 1, note: 'Network work in the building' },
];

/** Returns SQL for a number from 0 to 1 that depends only on the source, the condition, the day and `salt`. */
function createRandomNumber(salt) {
    return sql`((hashtext(md5(concat(source_name, kind, code, days_ago, ${salt}::text))) & 2147483647) / 2147483647.0)`;
}

/** Adds cleared alerts for the past 90 days. The open ones come from the emulators, and are only made older here. */
export async function seedAlerts({ server: { database, clock }, clients }) {
    const currentTime = clock.getCurrentTime();
    const conditions = PAST_CONDITIONS.map((condition) => ({
        code: condition.kind,
        severity: ALERT_KINDS[condition.kind].severity,
        ...condition,
    }));

    await database.query(sql`
        WITH sources AS (
            SELECT site_id, id AS unit_id, gateway_id, name AS source_name, brand FROM units
            UNION ALL SELECT site_id, NULL, id, name, NULL FROM gateways
        ), occurrences AS (
            SELECT *,
                ${currentTime}::timestamptz - floor((days_ago + ${createRandomNumber('time')}) * 1440) * interval '1 min'
                    AS raised_at,
                ceil(hours * 60 * (0.3 + 1.4 * ${createRandomNumber('duration')})) * interval '1 min' AS duration,
                ${createRandomNumber('ack')} < CASE severity WHEN 'critical' THEN 0.9 ELSE 0.3 END AS is_acknowledged
            FROM sources
            JOIN json_to_recordset(${JSON.stringify(conditions)})
                AS conditions (kind text, code text, severity alert_severity, daily_rate float8, hours float8, note text)
                ON (kind = 'gateway_offline') = (unit_id IS NULL)
            CROSS JOIN generate_series(0, ${HISTORY_DAY_COUNT - 1}) AS days_ago
            WHERE ${createRandomNumber('occurs')} < daily_rate
        )
        INSERT INTO alerts (
            org_id, site_id, unit_id, gateway_id, source_name, brand, kind, code, severity, raised_at, raised_on,
            notified_at, ack_at, ack_by, ack_note, cleared_at, clear_reason
        )
        SELECT org_id, site_id, unit_id, gateway_id, source_name, brand, kind, code, severity, raised_at,
            (raised_at AT TIME ZONE timezone)::date, raised_at,
            CASE WHEN manager.id IS NOT NULL THEN raised_at + duration * 0.15 END, manager.id,
            CASE WHEN manager.id IS NOT NULL THEN note END, raised_at + duration, 'resolved'
        FROM occurrences
        JOIN sites ON sites.id = site_id
        LEFT JOIN users AS manager ON is_acknowledged AND manager.email = ${getCredentials('manager').email}
        WHERE raised_at + duration < ${currentTime}::timestamptz - interval '1 hour'
            -- An open alert must stay the newest of its identity.
            AND NOT EXISTS (SELECT FROM alerts WHERE source_id = occurrences.unit_id AND kind = occurrences.kind)
        ORDER BY raised_at`);

    await database.query(sql`
        UPDATE alerts SET (raised_at, raised_on, notified_at) = (
            SELECT time, (time AT TIME ZONE timezone)::date, time
            FROM sites, LATERAL (
                SELECT raised_at - CASE severity WHEN 'critical' THEN interval '25 min' ELSE interval '19 hours' END AS time
            ) AS earlier
            WHERE sites.id = site_id
        )
        WHERE cleared_at IS NULL`);

    const { items } = await clients.admin.get('/alerts', { state: 'open' });
    const kitchenAlert = items.find((alert) => alert.source_name === 'Kitchen');
    await clients.admin.post(`/alerts/${kitchenAlert.id}/ack`, { note: 'Booked for after lunch service' });
}
