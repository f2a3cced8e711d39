import { pick } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { CASCADE_QUERY_OPTIONS } from '../database/database.js';
import { Problem } from '../http/problems.js';
import { lockOrganisation } from '../members/adminGuards.js';
import { resetSchedules } from '../policies/runSchedules.js';
import { detachSiteUsage } from '../statistics/detachSiteUsage.js';
import { lockSite, SITE_COLUMNS } from './siteQueries.js';
import { resolveTimeZone } from './timeZones.js';

export const MAX_SITES_PER_ORGANISATION = 1000;

export function pickSiteFields(site) {
    return pick(site, ['name', 'timezone', 'notes']);
}

export async function createSite(context, { name, timezone, notes }) {
    const { database, clock, member } = context;
    const zoneName = await resolveTimeZone(database, timezone);

    return database.runTransaction(async (transaction) => {
        await requireSiteQuota(transaction, member.org_id);
        const site = await transaction.queryOne(sql`
            INSERT INTO sites (org_id, name, timezone, notes, created_at)
            VALUES (${member.org_id}, ${name}, ${zoneName}, ${notes || null}, ${clock.getCurrentTime()})
            RETURNING ${SITE_COLUMNS}`);
        await recordSiteChange(transaction, context, site, {
            action: 'site.create',
            after: pickSiteFields(site),
        });
        return site;
    });
}

async function requireSiteQuota(transaction, orgId) {
    await lockOrganisation(transaction, orgId);
    const { count } = await transaction.queryOne(sql`SELECT count(*) FROM sites WHERE org_id = ${orgId}`);
    if (count >= MAX_SITES_PER_ORGANISATION) {
        throw new Problem('invalid_request', {
            title: `An organisation can have at most ${MAX_SITES_PER_ORGANISATION} sites.`,
        });
    }
}

export async function updateSite(context, siteId, { name, timezone, notes }) {
    const zoneName = await resolveTimeZone(context.database, timezone);

    return context.database.runTransaction(async (transaction) => {
        const previousSite = await lockSite(transaction, siteId);
        const site = await transaction.queryOne(sql`
            UPDATE sites SET name = ${name}, timezone = ${zoneName}, notes = ${notes || null}
            WHERE id = ${siteId}
            RETURNING ${SITE_COLUMNS}`);
        if (site.timezone !== previousSite.timezone) {
            await resetSchedules(transaction, siteId, context.clock.getCurrentTime());
        }
        await recordSiteChange(transaction, context, site, {
            action: 'site.update',
            before: pickSiteFields(previousSite),
            after: pickSiteFields(site),
        });
        return site;
    });
}

export function deleteSite(context, siteId) {
    return context.database.runTransaction(async (transaction) => {
        // This lock also keeps out the rows that would refer to the site, such as a newly claimed gateway.
        const site = await lockSite(transaction, siteId, sql`FOR UPDATE`);
        if (await transaction.queryOne(sql`SELECT FROM gateways WHERE site_id = ${siteId} LIMIT 1`)) {
            throw new Problem('site_has_gateways');
        }
        await recordSiteChange(transaction, context, site, {
            action: 'site.delete',
            before: pickSiteFields(site),
        });
        await transaction.query(sql`
            UPDATE members SET site_ids = array_remove(site_ids, ${siteId})
            WHERE org_id = ${site.org_id} AND ${siteId} = ANY(site_ids)`);
        await detachSiteUsage(transaction, siteId);
        await transaction.query(sql`DELETE FROM sites WHERE id = ${siteId}`, CASCADE_QUERY_OPTIONS);
        transaction.publish({ topic: 'members', org_id: site.org_id });
    });
}

async function recordSiteChange(transaction, context, site, auditEntry) {
    await writeAuditEntry(transaction, context, { site_id: site.id, ...auditEntry });
    transaction.publish({ topic: 'sites', org_id: site.org_id, site_id: site.id });
    transaction.publish({ topic: 'site_summaries', org_id: site.org_id, site_id: site.id });
}
