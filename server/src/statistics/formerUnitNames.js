import sql from 'sql-template-tag';

/** Call it before moving units, so that a name given at the new site stays out of the old site's statistics. */
export async function recordFormerUnitNames(transaction, unitIds, newSiteId) {
    await transaction.query(sql`
        DELETE FROM former_unit_names WHERE site_id = ${newSiteId} AND unit_id = ANY(${unitIds})`);
    await transaction.query(sql`
        INSERT INTO former_unit_names (site_id, unit_id, org_id, name)
        SELECT site_id, id, org_id, name FROM units WHERE id = ANY(${unitIds})`);
}
