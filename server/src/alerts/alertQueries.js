import { DateTime } from 'luxon';
import sql, { empty } from 'sql-template-tag';
import { matchAccessibleRows } from '../access/authorisation.js';
import { createPage, matchAfterCursor } from '../database/pagination.js';
import { requireFound } from '../http/problems.js';
import { describeAlert } from './alertKinds.js';

const STATE_CONDITIONS = {
    active: sql`AND cleared_at IS NULL`,
    open: sql`AND cleared_at IS NULL AND ack_at IS NULL`,
    acknowledged: sql`AND cleared_at IS NULL AND ack_at IS NOT NULL`,
    cleared: sql`AND cleared_at IS NOT NULL`,
};

/** The one query behind the API's `Alert`. `clauses` picks the rows of `alerts`, which come back newest first. */
export async function selectAlerts(database, clauses) {
    const rows = await database.query(sql`
        SELECT alerts.id, sequence, alerts.org_id, alerts.site_id, sites.name AS site_name, sites.timezone,
            unit_id, alerts.gateway_id, coalesce(units.name, source_name) AS source_name,
            units.id IS NOT NULL AS has_unit, alerts.brand, kind, code, severity, state, evidence, occurrence_count,
            raised_at, ack_at, ack_by, coalesce(users.name, users.email) AS ack_by_name, ack_note,
            cleared_at, clear_reason
        FROM (SELECT * FROM alerts ${clauses}) AS alerts
        JOIN sites ON sites.id = alerts.site_id
        LEFT JOIN units ON units.id = unit_id AND units.site_id = alerts.site_id AND units.gateway_id IS NOT NULL
        LEFT JOIN users ON users.id = ack_by
        ORDER BY raised_at DESC, sequence DESC`);
    return rows.map((row) => ({ ...row, ...describeAlert(row) }));
}

/** Loads an alert, which must then pass `requireSiteAccess` or `requirePermission`. */
export async function getOrganisationAlert({ database, member }, alertId) {
    const [row] = await selectAlerts(database, sql`WHERE id = ${alertId} AND org_id = ${member.org_id}`);
    const { sequence, ...alert } = requireFound(row);
    return alert;
}

export async function listAlerts({ database, member }, { cursor, limit, ...filters }) {
    const rows = await selectAlerts(
        database,
        sql`WHERE ${matchAlerts(member, filters)} ${matchAfterCursor(cursor, sql`raised_at`, sql`sequence`)}
            ORDER BY raised_at DESC, sequence DESC LIMIT ${limit + 1}`,
    );
    return createPage(
        rows.map(({ evidence, ...alert }) => alert),
        limit,
        'raised_at',
    );
}

export function countOpenAlerts({ database, member }, filters) {
    return database.queryOne(sql`
        SELECT count(*) AS open_alert_count FROM alerts WHERE ${matchAlerts(member, { ...filters, state: 'active' })}`);
}

/** Counts the alerts raised on each day of a range, by severity. A day without alerts has zeros. */
export function getAlertTrend({ database, member }, { from, to, ...filters }) {
    return database.query(sql`
        SELECT day::date AS date,
            coalesce(critical, 0) AS critical, coalesce(warning, 0) AS warning, coalesce(info, 0) AS info
        FROM generate_series(${from}::timestamp, ${to}::timestamp, '1 day') AS day
        LEFT JOIN (
            SELECT raised_on,
                count(*) FILTER (WHERE severity = 'critical') AS critical,
                count(*) FILTER (WHERE severity = 'warning') AS warning,
                count(*) FILTER (WHERE severity = 'info') AS info
            FROM alerts WHERE ${matchAlerts(member, filters)} AND raised_on BETWEEN ${from} AND ${to}
            GROUP BY raised_on
        ) AS counts ON raised_on = day::date
        ORDER BY day`);
}

/** Returns a join that adds `open_alert_count` and `worst_alert_severity` of the alerts that match `condition`. */
export function joinOpenAlertCounts(condition) {
    return sql`CROSS JOIN LATERAL (
        SELECT count(*) AS open_alert_count, max(severity) AS worst_alert_severity
        FROM alerts WHERE cleared_at IS NULL AND ${condition}
    ) AS open_alerts`;
}

function matchAlerts(member, { state, site_id, unit_id, severity, from, to }) {
    // The bounds on raised_at cover every time zone and use the index; raised_on then makes the range exact.
    return sql`${matchAccessibleRows(member, sql`org_id`, sql`site_id`)}
        ${STATE_CONDITIONS[state] ?? empty}
        ${site_id ? sql`AND site_id = ${site_id}` : empty}
        ${unit_id ? sql`AND source_id = ${unit_id}` : empty}
        ${severity ? sql`AND severity = ${severity}` : empty}
        ${from ? sql`AND raised_at >= ${getUtcMidnight(from, -1)} AND raised_on >= ${from}` : empty}
        ${to ? sql`AND raised_at < ${getUtcMidnight(to, 2)} AND raised_on <= ${to}` : empty}`;
}

function getUtcMidnight(date, dayOffset) {
    return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayOffset }).toJSDate();
}
