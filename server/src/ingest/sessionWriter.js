import { SECOND_MS } from '../time.js';

// Writes that can wait start at the same instants for all gateways, so that one transaction takes them all.
export const REPORT_PERIOD_MS = 50;
const PARAMETER_FLUSH_PERIOD_MS = 200;
// A gateway that writes more often than this is connecting or replaying, and each wait would hold up its next message.
export const BURST_INTERVAL_MS = SECOND_MS;
const MAX_BUFFERED_VALUE_COUNT = 500;

/**
 * Passes one session's messages to the ingest queue, one at a time and in order.
 *
 * Parameter reports are small, frequent and never acknowledged, so they do not get a transaction each. They are
 * buffered, and stored with the session's next message or by a timer. A failure of that write goes to `onError`.
 */
export function createSessionWriter(ingestQueue, session, onError) {
    let lastWrite = Promise.resolve();
    let lastWriteTime = performance.now();
    let bufferedValuesByUnitId = new Map();
    let bufferedValueCount = 0;
    let flushTimer;

    /** Resolves once the optional `report` and `result`, and everything before them, are committed. */
    function write({ report, result } = {}) {
        const item = { session, report, result, parameterValuesByUnitId: takeBufferedValues() };
        lastWrite = lastWrite.then(() => ingestQueue.write(item));
        lastWriteTime = performance.now();
        return lastWrite;
    }

    /** Like `write`, after a wait for other gateways' reports. */
    async function writeReport(report) {
        if (performance.now() - lastWriteTime > BURST_INTERVAL_MS) {
            await new Promise((resolve) => setTimeout(resolve, getRemainingMs(REPORT_PERIOD_MS)));
        }
        await write({ report });
    }

    function takeBufferedValues() {
        const valuesByUnitId = bufferedValuesByUnitId;
        bufferedValuesByUnitId = new Map();
        bufferedValueCount = 0;
        clearTimeout(flushTimer);
        flushTimer = undefined;
        return valuesByUnitId;
    }

    /** Ignores an unknown address. Waits while a write is in progress, which pushes back on the gateway. */
    async function bufferParameterReport({ address, values }) {
        await lastWrite;
        const unitId = session.unitStates.get(address)?.unit_id;
        if (unitId) {
            bufferedValuesByUnitId.set(unitId, { ...bufferedValuesByUnitId.get(unitId), ...values });
            bufferedValueCount += Object.keys(values).length;
        }
        if (bufferedValueCount >= MAX_BUFFERED_VALUE_COUNT) {
            await write();
        } else {
            flushTimer ??= setTimeout(
                () => write().catch(onError),
                getRemainingMs(PARAMETER_FLUSH_PERIOD_MS),
            );
        }
    }

    /** Resolves once nothing is buffered or being written. */
    function flush() {
        return flushTimer ? write() : lastWrite;
    }

    /** Discards the buffer, because a bridge sends all values again when it reconnects. */
    async function dispose() {
        takeBufferedValues();
        await Promise.allSettled([lastWrite]);
    }

    return { write, writeReport, bufferParameterReport, flush, dispose };
}

function getRemainingMs(periodMs) {
    return Math.ceil(periodMs - (performance.now() % periodMs));
}
