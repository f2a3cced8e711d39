import { createSessionEndedError } from '../gateways/gatewaySession.js';
import { writeBatch } from './writeBatch.js';

export const REPORT_WRITER_COUNT = 3;
const RESULT_WRITER_COUNT = 2;
export const INGEST_WRITER_COUNT = REPORT_WRITER_COUNT + RESULT_WRITER_COUNT;
const MAX_BATCH_UNITS = 2000;
const MAX_BATCH_ITEMS = 500;
// SQLSTATE classes in which one item can be the cause: data exception, constraint violation and deadlock.
const ITEM_ERROR_PATTERN = /^(22|23|40)/;

/**
 * Groups the messages of many gateways into transactions. An item is `{ session, parameterValuesByUnitId }` with an
 * optional `report` and `result`. A session has at most one in the queue, so concurrent batches share no units.
 */
export function createIngestQueue(runtime) {
    const reportQueue = createBatchQueue(runtime, REPORT_WRITER_COUNT);
    // A user is waiting for a command's result, so it neither waits for a batch of reports nor joins one.
    const resultQueue = createBatchQueue(runtime, RESULT_WRITER_COUNT);

    /** Resolves once the item is committed. */
    function write(item) {
        return (item.result ? resultQueue : reportQueue).write(item);
    }

    return { write };
}

/** Batches grow only while the writers are busy. */
function createBatchQueue(runtime, writerCount) {
    const queuedItems = [];
    let activeWriterCount = 0;

    function write(item) {
        return new Promise((resolve, reject) => {
            queuedItems.push({ ...item, resolve, reject });
            if (activeWriterCount < writerCount) {
                activeWriterCount += 1;
                setImmediate(runWriter);
            }
        });
    }

    async function runWriter() {
        while (queuedItems.length > 0) {
            await commitBatch(takeBatch());
        }
        activeWriterCount -= 1;
    }

    function takeBatch() {
        let itemCount = 0;
        let unitCount = 0;
        while (itemCount < Math.min(queuedItems.length, MAX_BATCH_ITEMS) && unitCount < MAX_BATCH_UNITS) {
            const { report, parameterValuesByUnitId } = queuedItems[itemCount];
            unitCount += (report?.readings.length ?? 0) + parameterValuesByUnitId.size;
            itemCount += 1;
        }
        return queuedItems.splice(0, itemCount);
    }

    async function commitBatch(items) {
        try {
            const currentSessions = await writeBatch(runtime, items);
            for (const { session, resolve, reject } of items) {
                if (currentSessions.has(session)) {
                    resolve();
                } else {
                    reject(createSessionEndedError());
                }
            }
        } catch (error) {
            if (items.length > 1 && ITEM_ERROR_PATTERN.test(error.code)) {
                for (const item of items) {
                    await commitBatch([item]);
                }
            } else {
                items.forEach(({ reject }) => reject(error));
            }
        }
    }

    return { write };
}
