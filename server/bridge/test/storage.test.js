import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openCommandJournal } from '../src/storage/commandJournal.js';
import { openReportBuffer } from '../src/storage/reportBuffer.js';
import { createRecordingLogger, createTemporaryDirectory } from './support/fixtures.js';

const REPORT = { observed_at: 1000, readings: [{ address: 'L1.100', reachable: false }] };

function createOptions(overrides = {}) {
    const { logger } = createRecordingLogger();
    return { dataDirectory: createTemporaryDirectory(), maxBytes: 1024 ** 2, logger, ...overrides };
}

test('keeps the stream and its reports when reopened', () => {
    const options = createOptions();
    const buffer = openReportBuffer(options);
    const report = buffer.append(REPORT);

    const reopenedBuffer = openReportBuffer(options);

    expect(reopenedBuffer.streamId).toBe(buffer.streamId);
    expect(reopenedBuffer.listSequences().map(reopenedBuffer.read)).toEqual([report]);
});

test('never reuses the sequence of an acknowledged report', () => {
    const options = createOptions();
    const buffer = openReportBuffer(options);
    buffer.advanceSequence(50_000);
    const { sequence } = buffer.append(REPORT);
    buffer.remove(sequence);

    expect(openReportBuffer(options).append(REPORT).sequence).toBeGreaterThan(sequence);
});

test('starts a new, empty stream when the stream file is lost', () => {
    const options = createOptions();
    const buffer = openReportBuffer(options);
    buffer.append(REPORT);
    rmSync(join(options.dataDirectory, 'stream.json'));

    const reopenedBuffer = openReportBuffer(options);

    expect(reopenedBuffer.streamId).not.toBe(buffer.streamId);
    expect(reopenedBuffer.listSequences()).toEqual([]);
});

test('drops the oldest reports beyond its size limit', () => {
    const options = createOptions({ maxBytes: 2 * 4096 });
    const buffer = openReportBuffer(options);

    [REPORT, REPORT, REPORT].forEach(buffer.append);

    expect(openReportBuffer(options).listSequences()).toEqual([2, 3]);
});

test('skips a report that a power failure truncated', () => {
    const options = createOptions();
    const buffer = openReportBuffer(options);
    const { sequence } = buffer.append(REPORT);

    writeFileSync(join(options.dataDirectory, 'reports', `${sequence}.json`), '{"sequence":1,"obse');

    expect(buffer.read(sequence)).toBeNull();
});

test('still numbers a report that it cannot write', () => {
    const options = createOptions();
    const buffer = openReportBuffer(options);

    rmSync(options.dataDirectory, { recursive: true });

    expect(buffer.append(REPORT)).toEqual({ sequence: 1, ...REPORT });
});

test('fails a command that a crash interrupted', () => {
    const options = createOptions();
    const id = randomUUID();

    openCommandJournal(options).recordStart(id);

    expect(openCommandJournal(options).listUnacknowledgedResults()).toEqual([
        { id, outcome: 'failed', reason: 'the gateway restarted before the unit confirmed' },
    ]);
});
