import { times } from 'lodash-es';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BURST_INTERVAL_MS, createSessionWriter, REPORT_PERIOD_MS } from '../../src/ingest/sessionWriter.js';

const ADDRESS = 'L1.100';
const SESSION = { unitStates: new Map([[ADDRESS, { unit_id: 'unit' }]]) };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Each of `writes` stays in progress until the test settles it. */
function createWriterFixture() {
    const writes = [];
    const onError = vi.fn();
    const ingestQueue = {
        write: (item) => new Promise((resolve, reject) => writes.push({ item, resolve, reject })),
    };
    const writer = createSessionWriter(ingestQueue, SESSION, onError);
    const bufferValues = (values = { TH2: '8.4' }) =>
        writer.bufferParameterReport({ address: ADDRESS, values });
    return { writer, writes, onError, bufferValues };
}

async function startTimerWrite() {
    const fixture = createWriterFixture();
    await fixture.bufferValues();
    await vi.runAllTimersAsync();
    return fixture;
}

test("queues a report only after the timer's write has committed", async () => {
    const { writer, writes } = await startTimerWrite();

    writer.write({ report: { sequence: 1 } });
    await vi.runAllTimersAsync();
    expect(writes).toHaveLength(1);
    writes[0].resolve();
    await vi.runAllTimersAsync();

    expect(writes[1].item.report).toEqual({ sequence: 1 });
});

test('holds a periodic report until the end of the period that all gateways share', async () => {
    const { writer, writes } = createWriterFixture();
    await vi.advanceTimersByTimeAsync(BURST_INTERVAL_MS + 10);

    writer.writeReport({ sequence: 1 });
    await vi.advanceTimersByTimeAsync(REPORT_PERIOD_MS - 11);
    expect(writes).toEqual([]);
    await vi.advanceTimersByTimeAsync(1);

    expect(writes).toHaveLength(1);
});

test('queues a report at once during a burst', async () => {
    const { writer, writes } = createWriterFixture();

    writer.writeReport({ sequence: 1 });
    await vi.advanceTimersByTimeAsync(0);

    expect(writes).toHaveLength(1);
});

test('accepts no parameter report while a write is in progress', async () => {
    const { bufferValues } = await startTimerWrite();
    const onBuffered = vi.fn();

    bufferValues().then(onBuffered);
    await vi.runAllTimersAsync();

    expect(onBuffered).not.toHaveBeenCalled();
});

test('writes a full buffer without waiting for the timer', async () => {
    const { writes, bufferValues } = createWriterFixture();

    bufferValues(Object.fromEntries(times(500, (index) => [`P${index}`, '1'])));
    await vi.advanceTimersByTimeAsync(0);

    expect(writes).toHaveLength(1);
});

test("passes a failure of the timer's write to onError", async () => {
    const { writes, onError } = await startTimerWrite();
    const error = new Error('connection lost');

    writes[0].reject(error);
    await vi.runAllTimersAsync();

    expect(onError).toHaveBeenCalledWith(error);
});

test('writes nothing after dispose', async () => {
    const { writer, writes, bufferValues } = createWriterFixture();
    await bufferValues();

    await writer.dispose();
    await vi.runAllTimersAsync();

    expect(writes).toEqual([]);
});
