import { findClosedBucket, isGap } from './buckets.js';
import { endGaps, fillGaps, getCountedUntil } from './gaps.js';
import { storeBuckets } from './storeBuckets.js';

/** Stores the usage of an ingest batch. It runs no query unless a bucket closes, a gap ends or a backlog arrives. */
export async function storeUsage(transaction, updates, currentTime) {
    const closedBuckets = [];
    const gapTransitions = [];
    for (const update of updates) {
        for (const transition of update.transitions) {
            const { gateway, previous, current } = transition;
            const bucket = findClosedBucket(previous, current.observed_at);
            if (bucket) {
                closedBuckets.push({ unit_id: current.unit_id, site_id: gateway.site_id, ...bucket });
            }
            if (isGap(getCountedUntil(gateway, previous), current.observed_at)) {
                gapTransitions.push(transition);
            }
        }
    }
    const backlogUpdates = updates.filter((update) => update.report?.backlog);

    const buckets = [
        ...closedBuckets,
        ...(await endGaps(transaction, gapTransitions)),
        ...(await fillGaps(transaction, backlogUpdates, currentTime)),
    ];
    await storeBuckets(transaction, buckets, currentTime);
}
