import { keyBy, uniq } from 'lodash-es';
import sql from 'sql-template-tag';
import { matchAccessibleRows } from '../access/authorisation.js';
import { createEntryText } from './wording/createEntryText.js';

/** Adds `user_email` and `text`. Entries refer to people by id, so that deleting an account removes them here too. */
export async function describeEntries({ database, member }, entries, { timezone, temperature_unit }) {
    const records = entries.flatMap((entry) => [entry.before, entry.after]);
    const usersById = await loadRowsById(
        database,
        entries.map((entry) => entry.user_id),
        sql`SELECT id, email, name FROM users`,
    );
    const membersById = await loadRowsById(
        database,
        records.map((record) => record?.member_id),
        sql`SELECT id, email FROM members WHERE org_id = ${member.org_id}`,
    );
    const unitsById = await loadRowsById(
        database,
        records.flatMap((record) => record?.unit_ids),
        sql`SELECT id, name FROM units WHERE ${matchAccessibleRows(member, sql`org_id`, sql`site_id`)}`,
    );
    const options = { timezone, temperatureUnit: temperature_unit, usersById, membersById, unitsById };
    return entries.map((entry) => ({
        ...entry,
        user_email: usersById[entry.user_id]?.email ?? null,
        text: createEntryText(entry, options),
    }));
}

async function loadRowsById(database, optionalIds, selection) {
    const ids = uniq(optionalIds.filter(Boolean));
    if (ids.length === 0) {
        return {};
    }
    return keyBy(await database.query(sql`SELECT * FROM (${selection}) AS row WHERE id = ANY(${ids})`), 'id');
}
