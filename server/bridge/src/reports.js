import { isDeepStrictEqual } from 'node:util';
import { sendInventory } from './inventory.js';
import { getSynchronizedSession, sendMessage } from './messages.js';
import { listReportableUnits } from './units.js';

const BACKLOG_WINDOW_SIZE = 8;

/**
 * Buffers the newest readings of `units` under the next sequence. The caller sends the report in the same tick,
 * so that sequences reach the server in order and a later report never holds an older reading.
 */
export function createReport(bridge, units) {
    for (const unit of units) {
        unit.reportedReading = unit.reading;
    }
    return bridge.reportBuffer.append({
        observed_at: bridge.getCurrentTime(),
        readings: units.map((unit) => unit.reading),
    });
}

function publishReport(bridge, units) {
    if (units.length === 0) {
        return;
    }
    const report = createReport(bridge, units);
    const session = getSynchronizedSession(bridge);
    if (session) {
        sendInventory(bridge, session);
        sendMessage(session, { type: 'report', ...report });
        session.hasSentReport = true;
    }
}

function publishFullReport(bridge) {
    bridge.lastFullReportTime = performance.now();
    publishReport(bridge, listReportableUnits(bridge));
}

/** The current state goes first, then the results and the backlog that the server has not acknowledged. */
function synchronizeSession(bridge, session) {
    session.isSynchronized = true;
    session.backlogSequences = bridge.reportBuffer.listSequences();
    publishFullReport(bridge);
    for (const result of bridge.commandJournal.listUnacknowledgedResults()) {
        sendMessage(session, { type: 'command_result', ...result });
    }
    bridge.tasks.allParameters.runNow();
    bridge.tasks.subscribedParameters.runNow();
}

/** Reports the units that changed, or all units when a full report is due. */
export function publishReadings(bridge) {
    const { session } = bridge;
    if (!bridge.hasPolled || bridge.isClaimed === false) {
        return;
    }
    if (session?.isClaimed && !session.isSynchronized) {
        synchronizeSession(bridge, session);
    } else if (performance.now() - bridge.lastFullReportTime >= bridge.timing.fullReportIntervalMs) {
        publishFullReport(bridge);
    } else {
        const units = listReportableUnits(bridge);
        publishReport(
            bridge,
            units.filter((unit) => !isDeepStrictEqual(unit.reading, unit.reportedReading)),
        );
    }
}

/** Fills the window of unacknowledged backlog reports, oldest first. */
export function replayBacklog(bridge) {
    const session = getSynchronizedSession(bridge);
    while (
        session?.backlogSequences.length > 0 &&
        session.inFlightBacklogSequences.size < BACKLOG_WINDOW_SIZE
    ) {
        const report = bridge.reportBuffer.read(session.backlogSequences.shift());
        if (report) {
            session.inFlightBacklogSequences.add(report.sequence);
            sendMessage(session, { type: 'report', backlog: true, ...report });
        }
    }
}
