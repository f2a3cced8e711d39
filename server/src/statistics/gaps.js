import { keyBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { OFFLINE_TIMEOUT_MS } from '../gateways/connectivity.js';
import { normaliseUsageValues } from '../ingest/unitState.js';
import { DAY_MS } from '../time.js';
import { isGap, negateBucket, splitIntoBuckets } from './buckets.js';

// A backlog reading counts only inside a gap and after the gap's latest reading, which it then replaces. So each
// instant is counted once, whatever the stream, the sequence and the number of repeats.
//
// Invariant: the time from a gap's latest reading to its end has been counted whenever it is too short to be a gap.

const GAP_RETENTION_MS = 7 * DAY_MS;

/** The time up to which a unit's current readings have been counted. A new unit's backlog starts with the claim. */
export function getCountedUntil(gateway, state) {
    return state.observed_at ?? gateway.claimed_at.getTime();
}

/** Records the gaps that the current readings of `transitions` end. Resolves to the buckets that this completes. */
export async function endGaps(transaction, transitions) {
    if (transitions.length === 0) {
        return [];
    }
    const gaps = await upsertGaps(
        transaction,
        transitions.map(({ gateway, previous, current }) =>
            createGap(gateway, previous, current.observed_at),
        ),
        sql`end_time = excluded.end_time`,
    );
    return gaps.flatMap((gap) => listGapBuckets(gap, gap.end_time));
}

/**
 * Ends the gaps of an offline gateway's units as it leaves its site, so that their backlog up to now stays with that
 * site. Resolves to the buckets that this completes.
 */
export function endGapsAtMove(transaction, gateway, states, currentTime) {
    const current = { observed_at: currentTime.getTime() };
    return endGaps(
        transaction,
        states
            .filter((state) => isGap(getCountedUntil(gateway, state), current.observed_at))
            .map((previous) => ({ gateway, previous, current })),
    );
}

/** Applies the backlog reports of `updates` to their units' gaps. Resolves to the buckets to add. */
export async function fillGaps(transaction, updates, currentTime) {
    const entries = updates.flatMap(listBacklogEntries);
    if (entries.length === 0) {
        return [];
    }
    const storedGaps = await transaction.query(sql`
        SELECT usage_gaps.*
        FROM unnest(
            ${entries.map((entry) => entry.state.unit_id)}::uuid[],
            ${entries.map((entry) => entry.reading.observed_at)}::float8[]
        ) AS entries (unit_id, reading_time)
        JOIN usage_gaps USING (unit_id)
        WHERE start_time < reading_time AND (end_time IS NULL OR end_time > reading_time)`);
    const gapsByUnitId = keyBy(storedGaps, 'unit_id');

    const buckets = [];
    const advancedGaps = [];
    for (const entry of entries) {
        const gap = gapsByUnitId[entry.state.unit_id] ?? findUnendedGap(entry, currentTime);
        if (gap && entry.reading.observed_at > gap.observed_at) {
            const advancedGap = { ...gap, ...entry.reading };
            advancedGaps.push(advancedGap);
            buckets.push(
                ...listGapBuckets(gap, gap.end_time).map(negateBucket),
                ...listGapBuckets(gap, advancedGap.observed_at),
                ...listGapBuckets(advancedGap, gap.end_time),
            );
        }
    }
    await upsertGaps(
        transaction,
        advancedGaps,
        sql`(observed_at, power, setpoint, room_temp)
            = (excluded.observed_at, excluded.power, excluded.setpoint, excluded.room_temp)`,
    );
    return buckets;
}

export async function deleteExpiredGaps({ database, clock }) {
    await database.query(sql`
        DELETE FROM usage_gaps WHERE end_time < ${clock.getCurrentTime().getTime() - GAP_RETENTION_MS}`);
}

function listBacklogEntries({ session: { gateway, unitStates }, report }) {
    const readingsByAddress = new Map(report.readings.map((reading) => [reading.address, reading]));
    return [...readingsByAddress.values()]
        .filter((reading) => reading.reachable && unitStates.has(reading.address))
        .map((reading) => ({
            gateway,
            state: unitStates.get(reading.address),
            reading: { observed_at: report.observed_at, ...normaliseUsageValues(reading) },
        }));
}

/**
 * A unit that is unreachable when its gateway reconnects has no stored gap yet. A current report is accepted for
 * OFFLINE_TIMEOUT_MS, so past that margin the unit's next one is certain to end the gap that is started here.
 */
function findUnendedGap({ gateway, state }, currentTime) {
    const earliestEndTime = currentTime.getTime() - OFFLINE_TIMEOUT_MS;
    return isGap(getCountedUntil(gateway, state), earliestEndTime)
        ? createGap(gateway, state, null)
        : undefined;
}

/** A gap starts no earlier than the gateway's last move, and then without known values. */
function createGap(gateway, state, endTime) {
    const startTime = Math.max(getCountedUntil(gateway, state), gateway.moved_at ?? 0);
    return {
        unit_id: state.unit_id,
        org_id: gateway.org_id,
        site_id: gateway.site_id,
        start_time: startTime,
        end_time: endTime,
        observed_at: startTime,
        ...normaliseUsageValues(startTime === state.observed_at ? state : {}),
    };
}

function listGapBuckets(gap, endTime) {
    return splitIntoBuckets(gap, endTime).map((bucket) => ({
        ...bucket,
        unit_id: gap.unit_id,
        site_id: gap.site_id,
    }));
}

function upsertGaps(transaction, gaps, conflictAssignment) {
    return transaction.query(sql`
        INSERT INTO usage_gaps SELECT * FROM json_populate_recordset(NULL::usage_gaps, ${JSON.stringify(gaps)})
        ON CONFLICT (unit_id, start_time) DO UPDATE SET ${conflictAssignment}
        RETURNING *`);
}
