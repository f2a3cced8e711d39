import { expect, test } from 'vitest';
import { createModbusClient } from '../src/drivers/modbus/client.js';

/** A serial bus whose slave answers each request with the next of `words`, or not at all for null. */
function createFakeSerialTransport(words) {
    async function readHoldingRegisters() {
        const word = words.shift();
        return word === null ? new Promise(() => {}) : { data: [word] };
    }
    return {
        hasTransactionIds: false,
        frameGapMs: 0,
        open: async (client) => Object.assign(client, { readHoldingRegisters }),
        close: async () => {},
    };
}

test('discards the first RTU reply after a timeout, which may answer the earlier request', async () => {
    const client = createModbusClient({
        transport: createFakeSerialTransport([null, 21, 23]),
        timeoutMs: 10,
    });
    await expect(client.readWords(1, { table: 'holding', address: 21, count: 1 })).rejects.toThrow('timeout');

    expect(await client.readWords(1, { table: 'holding', address: 23, count: 1 })).toEqual([23]);
});
