// The gateways' buffers are flushed at the same instants, so that one transaction takes them all.
const PARAMETER_FLUSH_PERIOD_MS = 200;
const MAX_BUFFERED_VALUE_COUNT = 500;

/**
 * Passes one session's messages to the ingest queue, one at a time and in order.
 *
 * Parameter reports are small, frequent and never acknowledged, so they do not get a transaction each. They are
 * buffered, and stored with the session's next message or by a timer. A failure of that write goes to `onError`.
 */
export function createSessionWriter(ingestQueue, session, onError) {
    let lastWrite = Promise.resolve();
    let bufferedValuesByUnitId = new Map();
    let bufferedValueCount = 0;
    let flushTimer;

    /** Resolves once the optional `report` and `result`, and everything before them, are committed. */
    function write({ report, result } = {}) {
        const item = { session, report, result, parameterValuesByUnitId: takeBufferedValues() };
        lastWrite = lastWrite.then(() => ingestQueue.write(item));
        return lastWrite;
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
            const delayMs = PARAMETER_FLUSH_PERIOD_MS - (performance.now() % PARAMETER_FLUSH_PERIOD_MS);
            flushTimer ??= setTimeout(() => write().catch(onError), delayMs);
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

    return { write, bufferParameterReport, flush, dispose };
}
