import { setTimeout as sleep } from 'node:timers/promises';
import { runDeviceTask } from './deviceQueue.js';
import { getSynchronizedSession, sendMessage } from './messages.js';

/** Sends the values that changed in this session, or all when they are due. Returns whether it sent a frame. */
export function publishParameters(bridge, unit, values) {
    const session = getSynchronizedSession(bridge);
    if (!session?.inventoryAddresses.has(unit.address)) {
        return false;
    }
    const previousReport = session.parameterReports.get(unit.address);
    const isFullReport = isFullReportDue(bridge, session, unit);
    const entries = Object.entries(values).filter(
        ([code, value]) => isFullReport || previousReport.values[code] !== value,
    );
    session.parameterReports.set(unit.address, {
        values,
        wasReachable: unit.reading.reachable,
        fullReportTime: isFullReport ? performance.now() : previousReport.fullReportTime,
    });
    if (entries.length > 0) {
        sendMessage(session, {
            type: 'parameter_report',
            address: unit.address,
            values: Object.fromEntries(entries),
        });
    }
    return entries.length > 0;
}

function isFullReportDue(bridge, session, unit) {
    const previousReport = session.parameterReports.get(unit.address);
    return (
        previousReport?.wasReachable !== unit.reading.reachable ||
        performance.now() - previousReport.fullReportTime >= bridge.timing.allParameterIntervalMs
    );
}

/** Values that cannot be read are null, so that an old value never looks live. */
async function readParameterValues(bridge, unit) {
    const values = Object.fromEntries(unit.definition.parameters.map(({ code }) => [code, null]));
    if (unit.reading.reachable) {
        try {
            Object.assign(values, await bridge.driver.readParameters(unit.address));
        } catch (error) {
            bridge.abortController.signal.throwIfAborted();
            bridge.logger.warn({ address: unit.address }, `reading parameters failed: ${error.message}`);
        }
    }
    return values;
}

async function pollParameters(bridge, session, units) {
    for (const unit of units.filter((candidate) => candidate?.definition?.parameters.length > 0)) {
        if (bridge.session !== session) {
            return;
        }
        const hasSentFrame = await runDeviceTask(bridge, async () =>
            publishParameters(bridge, unit, await readParameterValues(bridge, unit)),
        );
        if (hasSentFrame) {
            await sleep(bridge.timing.parameterReportGapMs, null, { signal: bridge.abortController.signal });
        }
    }
}

export async function pollSubscribedParameters(bridge) {
    const session = getSynchronizedSession(bridge);
    if (session) {
        const units = session.subscribedAddresses.map((address) => bridge.units.get(address));
        await pollParameters(bridge, session, units);
    }
}

export async function pollAllParameters(bridge) {
    const session = getSynchronizedSession(bridge);
    if (session) {
        const units = [...bridge.units.values()].filter((unit) => isFullReportDue(bridge, session, unit));
        await pollParameters(bridge, session, units);
    }
}
