import { DateTime } from 'luxon';

/** Returns the `headers` and `rows` of an export, with one row for each entry of the async iterable `entries`. */
export function createAuditTable(entries, timezone) {
    return {
        headers: [
            `Time (${timezone})`,
            'UTC offset (hours)',
            'User',
            'E-mail',
            'Site',
            'Unit',
            'Action',
            'Concerns',
            'Before',
            'After',
            'Result',
            'Reason',
        ],
        rows: createRows(entries, timezone),
    };
}

async function* createRows(entries, zone) {
    for await (const { at, user_email, site_name, unit_name, text } of entries) {
        const time = DateTime.fromJSDate(at, { zone, locale: 'en' });
        yield [
            time.toFormat('yyyy-MM-dd HH:mm:ss'),
            // The offset tells apart the two hours that share a local time when daylight saving ends.
            time.offset / 60,
            text.actor,
            user_email,
            site_name,
            unit_name,
            text.title,
            text.subject,
            createChangesCell(text.changes, 'before'),
            createChangesCell(text.changes, 'after'),
            text.result,
            text.reason,
        ];
    }
}

/** A lone number is passed as a number, so that a negative one is not escaped like a formula. */
function createChangesCell(changes, side) {
    const cell = changes
        .filter((change) => change[side] !== null)
        .map((change) => (change.label ? `${change.label}: ${change[side]}` : change[side]))
        .join('\n');
    return /^-\d+(\.\d+)?$/.test(cell) ? Number(cell) : cell;
}
