import sql, { empty } from 'sql-template-tag';
import { createFieldProblem } from '../http/problems.js';

// Pages run newest first by a time and a `sequence` column. The times come from the injected clock, so they hold
// whole milliseconds and survive the round trip through a cursor.

/** Returns the `AND` condition that selects the rows after `cursor`, or nothing for the first page. */
export function matchAfterCursor(cursor, timeColumn, sequenceColumn) {
    if (cursor === undefined) {
        return empty;
    }
    const match = /^(\d{1,14})-(\d{1,15})$/.exec(cursor);
    if (!match) {
        throw createFieldProblem('cursor', 'Use the next_cursor of the previous page.');
    }
    return sql`AND (${timeColumn}, ${sequenceColumn}) < (${new Date(Number(match[1]))}, ${match[2]})`;
}

/** Builds a page from up to `limit + 1` rows. */
export function createPage(rows, limit, timeField) {
    const lastRow = rows[limit - 1];
    return {
        items: rows.slice(0, limit).map(({ sequence, ...item }) => item),
        next_cursor: rows.length > limit ? `${lastRow[timeField].getTime()}-${lastRow.sequence}` : null,
    };
}

export function createSinglePage(items) {
    return { items, next_cursor: null };
}
