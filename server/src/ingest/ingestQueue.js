import { createSessionEndedError } from '../gateways/gatewaySession.js';
import { writeBatch } from './writeBatch.js';

export const INGEST_WRITER_COUNT = 3;
const MAX_BATCH_READINGS = 2000;
const MAX_BATCH_ITEMS = 500;
// SQLSTATE classes in which one item can be the cause: data exception, constraint violation and deadlock.
const ITEM_ERROR_PATTERN = /^(22|23|40)/;

/**
 * Groups the messages of many gateways into transactions. An item is `{ session }` with an optional `report`,
 * `result` or `parameterReport`. A session has at most one in the queue, so concurrent batches share no units.
 * Batches grow only while the writers are busy.
 */
export function createIngestQueue(runtime) {
    const queuedItems = [];
    let activeWriterCount = 0;

    /** Resolves once the item is committed. */
    function write(item) {
        return new Promise((resolve, reject) => {
            // A user is waiting for a command's result.
            if (item.result) {
                queuedItems.unshift({ ...item, resolve, reject });
            } else {
                queuedItems.push({ ...item, resolve, reject });
            }
            if (activeWriterCount < INGEST_WRITER_COUNT) {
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
        let readingCount = 0;
        while (
            itemCount < Math.min(queuedItems.length, MAX_BATCH_ITEMS) &&
            readingCount < MAX_BATCH_READINGS
        ) {
            readingCount += queuedItems[itemCount].report?.readings.length ?? 0;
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
