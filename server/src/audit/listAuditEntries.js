import sql, { join } from 'sql-template-tag';
import { matchAccessibleRows } from '../access/authorisation.js';
import { canAccessAllSites } from '../access/roles.js';
import { createPage, matchAfterCursor } from '../database/pagination.js';
import { describeEntries } from './describeEntries.js';

const EXPORT_BATCH_SIZE = 250;

/** Resolves to one page of worded entries. `filter` comes from `resolveAuditFilter`. */
export async function listAuditEntries(context, filter) {
    const { database, member } = context;
    const isAcrossAssignedSites = !canAccessAllSites(member) && !filter.site_id && !filter.unit_id;
    const select = isAcrossAssignedSites ? selectEntriesBySite : selectEntries;
    return describePage(context, await database.query(select(member, filter)), filter);
}

/**
 * Yields every matching entry. Each batch is a query of its own, so a slow consumer holds no database connection.
 * The batches together scan the index once, which beats reading a batch from every site each time.
 */
export async function* iterateAuditEntries(context, filter) {
    let cursor;
    do {
        const batchFilter = { ...filter, cursor, limit: EXPORT_BATCH_SIZE };
        const rows = await context.database.query(selectEntries(context.member, batchFilter));
        const page = await describePage(context, rows, batchFilter);
        yield* page.items;
        cursor = page.next_cursor;
    } while (cursor);
}

async function describePage(context, rows, filter) {
    const { items, next_cursor } = createPage(rows, filter.limit, 'at');
    return { items: await describeEntries(context, items, filter), next_cursor, timezone: filter.timezone };
}

function selectEntries(member, filter) {
    return selectNewestEntries(matchAccessibleRows(member, sql`org_id`, sql`site_id`), filter);
}

/**
 * Merges each site's newest entries, so that the time does not depend on how busy the other sites are. A page of n
 * rows can draw only on the n sites whose newest entries are the newest, so only those are read further.
 */
function selectEntriesBySite(member, filter) {
    const isAtSite = sql`org_id = ${member.org_id} AND site_id = site.id`;
    const takeNewest = sql`ORDER BY at DESC, sequence DESC LIMIT ${filter.limit + 1}`;
    return sql`
        SELECT entry.*
        FROM (
            SELECT site.id
            FROM unnest(${member.site_ids}::uuid[]) AS site (id),
                LATERAL (${selectNewestEntries(isAtSite, filter, 1)}) AS entry
            ${takeNewest}
        ) AS site,
            LATERAL (${selectNewestEntries(isAtSite, filter)}) AS entry
        ${takeNewest}`;
}

function selectNewestEntries(accessCondition, filter, rowCount = filter.limit + 1) {
    const { site_id, unit_id, user_id, action_type, startTime, endTime, cursor } = filter;
    const conditions = [
        accessCondition,
        site_id && sql`site_id = ${site_id}`,
        unit_id && sql`unit_id = ${unit_id}`,
        user_id && sql`user_id = ${user_id}`,
        action_type && sql`action_type = ${action_type}`,
        startTime && sql`at >= ${startTime}`,
        endTime && sql`at <= ${endTime}`,
    ];
    return sql`
        SELECT id, sequence, org_id, site_id, site_name, unit_id, unit_name, actor_type, user_id, policy_name,
            action, before, after, result, reason, at
        FROM audit_entries
        WHERE ${join(conditions.filter(Boolean), ' AND ')} ${matchAfterCursor(cursor, sql`at`, sql`sequence`)}
        ORDER BY at DESC, sequence DESC
        LIMIT ${rowCount}`;
}
