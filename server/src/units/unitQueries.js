import sql from 'sql-template-tag';
import { requireSiteAccess } from '../access/authorisation.js';
import { joinOpenAlertCounts } from '../alerts/alertQueries.js';
import { formatTimestamp, matchIds, prepareStatement } from '../database/statements.js';
import { requireFound } from '../http/problems.js';

/**
 * The one query behind the API's `Unit`. The join with gateways leaves out decommissioned units. Arrays come as
 * JSON, because the parser of PostgreSQL's array text leaves long-lived garbage for every row. Times are ISO strings.
 */
function buildUnitQuery(clauses) {
    return sql`
        SELECT units.id, units.org_id, units.site_id, gateway_id, address, units.name, zone, brand,
            to_json(modes) AS modes, to_json(fan_speeds) AS fan_speeds, setpoint_min, setpoint_max, setpoint_step,
            power, mode, setpoint, room_temp, fan, error_code, filter_dirty, open_alert_count, worst_alert_severity,
            ${formatTimestamp(sql`maintenance_until`)} AS maintenance_until,
            (SELECT coalesce(users.name, email) FROM users WHERE users.id = maintenance_by) AS maintenance_by_name,
            gateways.online AND reachable AS online, gateways.online AS gateway_online,
            ${formatTimestamp(sql`observed_at`)} AS last_seen, ${formatTimestamp(sql`updated_at`)} AS updated_at,
            date_part('epoch', statement_timestamp()) AS revision
        FROM units
        JOIN unit_states ON unit_states.unit_id = units.id
        JOIN gateways ON gateways.id = units.gateway_id
        ${joinOpenAlertCounts(sql`alerts.source_id = units.id`)}
        ${clauses}`;
}

export function selectUnits({ database }, clauses) {
    return database.query(buildUnitQuery(clauses));
}

/** Loads a unit for a write, which must then pass `requirePermission`. */
export async function getOrganisationUnit({ database, member }, unitId) {
    const statement = buildUnitQuery(sql`WHERE units.id = ${unitId} AND units.org_id = ${member.org_id}`);
    return requireFound(await database.queryOne(prepareStatement(statement)));
}

/** Loads a unit for a read. */
export async function getAccessibleUnit(context, unitId) {
    const unit = await getOrganisationUnit(context, unitId);
    requireSiteAccess(context, unit.site_id);
    return unit;
}

function buildUnitsByIdQuery(unitIds) {
    return buildUnitQuery(sql`WHERE ${matchIds(sql`units.id`, unitIds)}`);
}

export function listUnitsById({ database }, unitIds) {
    return database.query(prepareStatement(buildUnitsByIdQuery(unitIds)));
}

/** Resolves to a row for each site, with its units as the JSON text `items`, which /live forwards without parsing. */
export function listSerialisedUnitsById({ database }, unitIds) {
    return database.query(
        prepareStatement(sql`
        SELECT site_id, json_agg(unit)::text AS items FROM (${buildUnitsByIdQuery(unitIds)}) AS unit GROUP BY site_id`),
    );
}

export function listSiteUnits(runtime, siteId) {
    return selectUnits(runtime, sql`WHERE units.site_id = ${siteId} ORDER BY address, units.id`);
}
