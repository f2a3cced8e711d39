import { applyReading, isStale } from './unitState.js';

/**
 * Works out what one queued item changes, without touching its session.
 * A transition is `{ gateway, previous, current }`, the states of one unit before and after.
 */
export function planUpdate({ session, report, result, parameterValuesByUnitId }, currentTimeMs) {
    const isCurrentReport = report !== undefined && !report.backlog && report.sequence > session.lastSequence;
    const readings = new Map(
        isCurrentReport ? report.readings.map((reading) => [reading.address, reading]) : [],
    );
    const transitions = [];
    const runningCounts = new Map();
    let reachableCount = 0;
    let firstPoweredOnAt = null;

    for (const previous of session.unitStates.values()) {
        const reading = readings.get(previous.address);
        let current = previous;
        if (reading) {
            current = applyReading(previous, reading, report.observed_at);
        } else if (isStale(previous, currentTimeMs)) {
            current = applyReading(previous, { reachable: false }, currentTimeMs);
        }

        if (current !== previous) {
            transitions.push({ gateway: session.gateway, previous, current });
        }
        if (current.reachable) {
            reachableCount += 1;
        }
        if (current.reachable && current.power) {
            const mode = current.mode ?? 'unknown';
            runningCounts.set(mode, (runningCounts.get(mode) ?? 0) + 1);
            firstPoweredOnAt = Math.min(firstPoweredOnAt ?? Infinity, current.powered_on_at);
        }
    }

    return {
        session,
        report,
        result,
        parameterValuesByUnitId,
        transitions,
        lastSequence: isCurrentReport ? report.sequence : session.lastSequence,
        unitSummary: {
            unit_count: session.unitStates.size,
            reachable_count: reachableCount,
            running_counts: Object.fromEntries(runningCounts),
            first_powered_on_at: firstPoweredOnAt,
        },
    };
}
