import sql from 'sql-template-tag';
import { CASCADE_QUERY_OPTIONS } from '../database/database.js';

/** Prepares the deletion of a site for units that have been at several: each site's usage is that site's alone. */
export async function detachSiteUsage(transaction, siteId) {
    // These two tables have no foreign key to sites, which would need an index that slows every insert.
    await transaction.query(
        sql`
        DELETE FROM usage_samples
        WHERE site_id = ${siteId} AND unit_id IN (SELECT unit_id FROM unit_usage_months WHERE site_id = ${siteId})`,
        CASCADE_QUERY_OPTIONS,
    );
    await transaction.query(sql`DELETE FROM usage_gaps WHERE site_id = ${siteId}`);

    // A decommissioned unit would cascade from the site, and with it the usage that it left at earlier sites.
    await transaction.query(sql`
        UPDATE units SET site_id = earlier.site_id
        FROM unit_usage_months AS earlier
        WHERE units.site_id = ${siteId} AND earlier.unit_id = units.id AND earlier.site_id <> ${siteId}`);
}
