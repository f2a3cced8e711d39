import { groupBy } from 'lodash-es';

/** Publishes one change of `topic` for each site among `rows`, which have `id`, `org_id` and `site_id`. */
export function publishRows(transaction, topic, rows) {
    for (const siteRows of Object.values(groupBy(rows, 'site_id'))) {
        const [{ org_id, site_id }] = siteRows;
        transaction.publish({ topic, org_id, site_id, ids: siteRows.map(({ id }) => id) });
    }
}
