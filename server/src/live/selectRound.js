import { partition } from 'lodash-es';

// Loading and serialising this many rows holds the event loop for a few milliseconds.
export const MAX_ROUND_ROW_COUNT = 250;

/**
 * Picks the changes of the next delivery from those that wait, which come oldest first. A site with a command goes at
 * once and whole, so that its unit rows still precede the command. So does a change that concerns no single site.
 */
export function selectRound(changes) {
    const commandSiteIds = new Set(
        changes.filter(({ topic }) => topic === 'commands').map(({ site_id }) => site_id),
    );
    const [round, otherChanges] = partition(
        changes,
        ({ site_id }) => !site_id || commandSiteIds.has(site_id),
    );

    let rowCount = 0;
    for (const change of otherChanges) {
        if (rowCount >= MAX_ROUND_ROW_COUNT) {
            break;
        }
        round.push(change);
        rowCount += change.ids.size;
    }
    return round;
}
