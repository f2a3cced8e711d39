import { clearAlerts, raiseAlerts } from './alerts.js';

/** Raises and clears the alerts of changed fault codes and filter signs. Runs no query when none has changed. */
export async function updateReadingAlerts(transaction, transitions, currentTime) {
    const endedConditions = [];
    const startedConditions = [];

    for (const { previous, current } of transitions) {
        const { unit_id } = current;
        if (previous.error_code !== current.error_code) {
            if (previous.error_code) {
                endedConditions.push({ kind: 'unit_fault', unit_id });
            }
            if (current.error_code) {
                startedConditions.push({ kind: 'unit_fault', unit_id, code: current.error_code });
            }
        }
        if (Boolean(previous.filter_dirty) !== Boolean(current.filter_dirty)) {
            (current.filter_dirty ? startedConditions : endedConditions).push({
                kind: 'filter_dirty',
                unit_id,
            });
        }
    }

    await clearAlerts(transaction, endedConditions, currentTime);
    await raiseAlerts(transaction, startedConditions, currentTime);
}
