import { sumBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { matchAccessibleRows, requireSiteAccess } from '../access/authorisation.js';
import { joinOpenAlertCounts } from '../alerts/alertQueries.js';
import { requireFound } from '../http/problems.js';

export const SITE_COLUMNS = sql`sites.id, sites.org_id, sites.name, sites.timezone, sites.notes, sites.created_at`;

/** Loads a site for a write, which must then pass `requirePermission`. */
export async function getOrganisationSite({ database, member }, siteId) {
    return requireFound(
        await database.queryOne(sql`
            SELECT ${SITE_COLUMNS} FROM sites WHERE id = ${siteId} AND org_id = ${member.org_id}`),
    );
}

/** Loads a site for a read. */
export function getAccessibleSite(context, siteId) {
    requireSiteAccess(context, siteId);
    return getOrganisationSite(context, siteId);
}

/** Serialises the changes to a site and to its zones, policies and thresholds, and resolves to the site. */
export async function lockSite(transaction, siteId, lockClause = sql`FOR NO KEY UPDATE`) {
    return requireFound(
        await transaction.queryOne(sql`SELECT ${SITE_COLUMNS} FROM sites WHERE id = ${siteId} ${lockClause}`),
    );
}

export async function listSiteSummaries({ database, member }) {
    const sites = await database.query(sql`
        SELECT ${SITE_COLUMNS}, open_alert_count, worst_alert_severity,
            (
                SELECT json_agg(json_build_object('online', online, 'unit_summary', unit_summary))
                FROM gateways WHERE site_id = sites.id
            ) AS gateways
        FROM sites
        ${joinOpenAlertCounts(sql`alerts.site_id = sites.id`)}
        WHERE ${matchAccessibleRows(member, sql`sites.org_id`, sql`sites.id`)}
        ORDER BY lower(sites.name), sites.id`);
    return sites.map(({ gateways, ...site }) => ({ ...site, ...summariseGateways(gateways ?? []) }));
}

function summariseGateways(gateways) {
    const onlineGateways = gateways.filter((gateway) => gateway.online);
    const runningCounts = new Map();
    for (const gateway of onlineGateways) {
        for (const [mode, count] of Object.entries(gateway.unit_summary?.running_counts ?? {})) {
            runningCounts.set(mode, (runningCounts.get(mode) ?? 0) + count);
        }
    }
    return {
        gateway_count: gateways.length,
        online_gateway_count: onlineGateways.length,
        unit_count: sumBy(gateways, (gateway) => gateway.unit_summary?.unit_count ?? 0),
        online_unit_count: sumBy(onlineGateways, (gateway) => gateway.unit_summary?.reachable_count ?? 0),
        running_unit_counts: Object.fromEntries(runningCounts),
    };
}
