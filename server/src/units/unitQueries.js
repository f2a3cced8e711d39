import sql from 'sql-template-tag';
import { matchAccessibleRows, requireSiteAccess } from '../access/authorisation.js';
import { joinOpenAlertCounts } from '../alerts/alertQueries.js';
import { requireFound } from '../http/problems.js';

/** The one query behind the API's `Unit`. The join with gateways leaves out decommissioned units. */
export function selectUnits({ database }, clauses) {
    return database.query(sql`
        SELECT units.id, units.org_id, units.site_id, gateway_id, address, units.name, zone, brand,
            modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step,
            power, mode, setpoint, room_temp, fan, error_code, filter_dirty, open_alert_count, worst_alert_severity,
            maintenance_until,
            (SELECT coalesce(users.name, email) FROM users WHERE users.id = maintenance_by) AS maintenance_by_name,
            gateways.online AND reachable AS online, gateways.online AS gateway_online,
            observed_at AS last_seen, updated_at,
            date_part('epoch', statement_timestamp()) AS revision
        FROM units
        JOIN unit_states ON unit_states.unit_id = units.id
        JOIN gateways ON gateways.id = units.gateway_id
        ${joinOpenAlertCounts(sql`alerts.source_id = units.id`)}
        ${clauses}`);
}

/** Loads a unit for a write, which must then pass `requirePermission`. */
export async function getOrganisationUnit(context, unitId) {
    const [unit] = await selectUnits(
        context,
        sql`WHERE units.id = ${unitId} AND units.org_id = ${context.member.org_id}`,
    );
    return requireFound(unit);
}

/** Loads a unit for a read. */
export async function getAccessibleUnit(context, unitId) {
    const unit = await getOrganisationUnit(context, unitId);
    requireSiteAccess(context, unit.site_id);
    return unit;
}

export function listUnitsById(runtime, unitIds) {
    return selectUnits(runtime, sql`WHERE units.id = ANY(${unitIds})`);
}

export function listSiteUnits(runtime, siteId) {
    return selectUnits(runtime, sql`WHERE units.site_id = ${siteId} ORDER BY address, units.id`);
}

/** Finds the units in whose name, zone and address every word of `search` occurs. Matches by name alone come first. */
export function searchUnits(context, { search, limit }) {
    const patterns = search.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    return selectUnits(
        context,
        sql`WHERE units.id IN (
                SELECT id FROM units
                WHERE ${matchAccessibleRows(context.member, sql`org_id`, sql`site_id`)} AND gateway_id IS NOT NULL
                    AND concat_ws(' ', name, zone, address) ILIKE ALL (${patterns})
                ORDER BY name ILIKE ALL (${patterns}) DESC, lower(name), id
                LIMIT ${limit}
            )
            ORDER BY units.name ILIKE ALL (${patterns}) DESC, lower(units.name), units.id`,
    );
}
