import { sortBy } from 'lodash-es';
import sql from 'sql-template-tag';

// A flapping fault can recur without limit; `occurrence_count` still has the total.
const MAX_LISTED_RECURRENCES = 20;

/** Adds the alert's events, oldest first. */
export async function addTimeline({ database }, alert) {
    const recurrences = await database.query(sql`
        SELECT cleared_at, reopened_at FROM alert_recurrences
        WHERE alert_id = ${alert.id} AND occurrence > ${alert.occurrence_count - MAX_LISTED_RECURRENCES}
        ORDER BY occurrence`);
    const events = [
        { type: 'raised', at: alert.raised_at },
        { type: 'acknowledged', at: alert.ack_at },
        ...recurrences.flatMap((recurrence) => [
            { type: 'cleared', at: recurrence.cleared_at },
            { type: 'reopened', at: recurrence.reopened_at },
        ]),
        {
            type: alert.clear_reason === 'source_removed' ? 'source_removed' : 'cleared',
            at: alert.cleared_at,
        },
    ];
    return {
        ...alert,
        timeline: sortBy(
            events.filter((event) => event.at !== null),
            'at',
        ),
    };
}
