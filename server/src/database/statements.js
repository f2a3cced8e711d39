import { memoize } from 'lodash-es';
import sql, { raw } from 'sql-template-tag';
import { hashToken } from '../secrets.js';

const getStatementName = memoize(hashToken);

/**
 * Lets each connection parse and plan a frequent statement once. Its text must have few variants, its best plan must
 * not depend on its values, and it must not return `*`, which a migration would change.
 */
export function prepareStatement({ text, values }) {
    return { name: getStatementName(text), text, values };
}

/** Passes a large array. pg quotes and escapes every element, which only text needs. */
export function castArray(values, elementType) {
    const parameter = elementType === 'text' ? values : `{${JSON.stringify(values).slice(1, -1)}}`;
    return sql`${parameter}::${raw(elementType)}[]`;
}

/** Formats a timestamptz as `toISOString` would, which spares a frequent query the way through `Date`. */
export function formatTimestamp(column) {
    return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Matches `column` against ids. The subquery hides their number, or PostgreSQL would plan each execution anew. */
export function matchIds(column, ids, idType = 'uuid') {
    return sql`${column} = ANY(ARRAY(SELECT unnest(${castArray(ids, idType)})))`;
}
