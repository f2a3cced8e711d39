import sql, { empty, join } from 'sql-template-tag';
import { matchAccessibleRows } from '../access/authorisation.js';
import { selectUnits } from './unitQueries.js';

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

/** Finds the units in whose name, zone and address every word of `search` occurs. Matches by name alone come first. */
export function searchUnits(context, { search, limit }) {
    const matchWords = (column) =>
        sql`(${join(
            search.split(/\s+/).map((word) => matchWord(column, word)),
            ' AND ',
        )})`;
    const matchName = matchWords(sql`search_name`);
    // A planner that sees the limit expects matches early in the order of names, and passes over the trigram index.
    // A materialised query hides the limit, and still yields only the rows that are fetched.
    const selectMatches = (condition) => sql`
        WITH matches AS MATERIALIZED (
            SELECT id, ${matchName} AS is_name_match FROM units
            WHERE ${matchAccessibleRows(context.member, sql`org_id`, sql`site_id`)} AND gateway_id IS NOT NULL
                ${condition} AND ${matchWords(sql`search_text`)}
            ORDER BY search_name, id
        )
        SELECT * FROM matches LIMIT ${limit}`;

    // A second scan is needed only when a full page holds other matches, which later matches by name would displace.
    return selectUnits(
        context,
        sql`WHERE units.id = ANY(ARRAY(
                WITH first_matches AS MATERIALIZED (${selectMatches(empty)})
                SELECT id FROM first_matches
                UNION ALL
                SELECT id FROM (${selectMatches(sql`AND ${matchName}`)}) AS name_matches
                WHERE (SELECT count(*) = ${limit} AND NOT bool_and(is_name_match) FROM first_matches)
            ))
            ORDER BY ${matchName} DESC, search_name, units.id LIMIT ${limit}`,
    );
}

/** LIKE can use the trigram index, which for a word without a trigram would be read whole. */
function matchWord(column, word) {
    return TRIGRAM_PATTERN.test(word)
        ? sql`${column} LIKE lower(${`%${word.replace(/[\\%_]/g, '\\$&')}%`})`
        : sql`strpos(${column}, lower(${word})) > 0`;
}
