import sql, { raw } from 'sql-template-tag';
import { DAY_MS } from '../time.js';
import { BUCKET_MS, TOTAL_NAMES } from './buckets.js';

export const HISTORY_TABLE = { name: 'unit_history', partitionMs: DAY_MS, retentionMs: 7 * DAY_MS };
export const SAMPLE_TABLE = { name: 'usage_samples', partitionMs: 7 * DAY_MS, retentionMs: 92 * DAY_MS };

/** Returns an SQL list with one expression for each of the six totals. */
export function listTotals(createExpression) {
    return raw(TOTAL_NAMES.map(createExpression).join(', '));
}

export const TOTAL_COLUMNS = listTotals((name) => name);
export const TOTAL_SUMS = listTotals((name) => `sum(${name}) AS ${name}`);
export const BUCKET_INTERVAL = raw(`interval '${BUCKET_MS} milliseconds'`);

/** Selects the open buckets of the units that match `condition`, which refers to the table `units`. */
export function selectOpenBuckets(condition) {
    return sql`
        SELECT units.id AS unit_id, units.org_id, units.site_id,
            date_bin(${BUCKET_INTERVAL}, observed_at, 'epoch') AS bucket_start, ${TOTAL_COLUMNS}
        FROM units JOIN unit_states ON unit_states.unit_id = units.id
        WHERE ${condition} AND observed_ms > 0`;
}
