import { IANAZone } from 'luxon';
import sql from 'sql-template-tag';
import { createFieldProblem } from '../http/problems.js';

// AT TIME ZONE reads these names as fixed offsets, without summer time. The IANA database links them to these zones.
const ZONES_BY_ABBREVIATION = new Map([
    ['CET', 'Europe/Brussels'],
    ['MET', 'Europe/Brussels'],
    ['EET', 'Europe/Athens'],
    ['WET', 'Europe/Lisbon'],
]);

/** Returns the zone's name in its proper case. JavaScript and PostgreSQL both compute with it, so both must know it. */
export async function resolveTimeZone(database, text) {
    const name = ZONES_BY_ABBREVIATION.get(text.toUpperCase()) ?? text.replaceAll(' ', '_');
    const zone = await database.queryOne(
        sql`SELECT name FROM pg_timezone_names WHERE lower(name) = lower(${name})`,
    );
    if (!zone || !IANAZone.isValidZone(zone.name)) {
        throw createFieldProblem('timezone', 'Choose a time zone such as Europe/Berlin.');
    }
    return zone.name;
}
