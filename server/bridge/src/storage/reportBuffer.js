import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readJsonFile, tryStorageOperation, writeJsonFileDurably } from './jsonFiles.js';

const FILE_SYSTEM_BLOCK_BYTES = 4096;
const REPORT_FILE_PATTERN = /^\d+\.json$/;
// Sequences are reserved in blocks. None is ever reused after a power failure, without a flush for each report.
const SEQUENCE_BLOCK_SIZE = 10_000;

function getDiskUsage(byteCount) {
    return Math.ceil(byteCount / FILE_SYSTEM_BLOCK_BYTES) * FILE_SYSTEM_BLOCK_BYTES;
}

function listStoredSequences(directory) {
    return readdirSync(directory)
        .filter((fileName) => REPORT_FILE_PATTERN.test(fileName))
        .map((fileName) => Number.parseInt(fileName, 10))
        .sort((first, second) => first - second);
}

/** Keeps each unacknowledged report in a file of its own. Beyond `maxBytes` the oldest are dropped. */
export function openReportBuffer({ dataDirectory, maxBytes, logger }) {
    const streamFile = join(dataDirectory, 'stream.json');
    const directory = join(dataDirectory, 'reports');
    const storedStream = readJsonFile(streamFile, logger);
    if (!storedStream) {
        // Sequences have a meaning only within their stream.
        rmSync(directory, { recursive: true, force: true });
    }
    mkdirSync(directory, { recursive: true });

    const streamId = storedStream?.stream_id ?? randomUUID();
    const sizesBySequence = new Map();
    let lastSequence = storedStream?.reserved_sequence ?? 0;
    let reservedSequence;
    let totalBytes = 0;
    let isOverflowing = false;

    function getReportFile(sequence) {
        return join(directory, `${sequence}.json`);
    }

    function reserveSequences() {
        writeJsonFileDurably(streamFile, {
            stream_id: streamId,
            reserved_sequence: lastSequence + SEQUENCE_BLOCK_SIZE,
        });
        reservedSequence = lastSequence + SEQUENCE_BLOCK_SIZE;
    }

    function addToIndex(sequence, byteCount) {
        sizesBySequence.set(sequence, getDiskUsage(byteCount));
        totalBytes += getDiskUsage(byteCount);
    }

    function remove(sequence) {
        totalBytes -= sizesBySequence.get(sequence) ?? 0;
        sizesBySequence.delete(sequence);
        tryStorageOperation(logger, () => rmSync(getReportFile(sequence), { force: true }));
    }

    function dropOldestReports() {
        if (totalBytes > maxBytes && !isOverflowing) {
            logger.warn({ maxBytes }, 'the report buffer is full; dropping the oldest reports');
        }
        isOverflowing = totalBytes > maxBytes;
        while (totalBytes > maxBytes) {
            remove(sizesBySequence.keys().next().value);
        }
    }

    function append(content) {
        const report = { sequence: ++lastSequence, ...content };
        const text = JSON.stringify(report);
        addToIndex(report.sequence, Buffer.byteLength(text));
        tryStorageOperation(logger, () => {
            if (lastSequence > reservedSequence) {
                reserveSequences();
            }
            writeFileSync(getReportFile(report.sequence), text);
        });
        dropOldestReports();
        return report;
    }

    /** Returns null for a report that was dropped or is unreadable. */
    function read(sequence) {
        const report = readJsonFile(getReportFile(sequence), logger);
        if (report?.sequence !== sequence) {
            remove(sequence);
            return null;
        }
        return report;
    }

    function listSequences() {
        return [...sizesBySequence.keys()];
    }

    function advanceSequence(sequence) {
        lastSequence = Math.max(lastSequence, sequence);
    }

    function clear() {
        listSequences().forEach(remove);
    }

    for (const sequence of listStoredSequences(directory)) {
        addToIndex(sequence, statSync(getReportFile(sequence)).size);
        advanceSequence(sequence);
    }
    reserveSequences();
    return { streamId, append, read, remove, listSequences, advanceSequence, clear };
}
