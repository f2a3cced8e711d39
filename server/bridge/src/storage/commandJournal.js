import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { readJsonFile, tryStorageOperation } from './jsonFiles.js';

// Far more commands than can arrive within one deadline, after which a repeated id is refused as expired.
const MAX_ACKNOWLEDGED_ENTRIES = 5000;
const INTERRUPTED_RESULT = { outcome: 'failed', reason: 'the gateway restarted before the unit confirmed' };

function loadEntries(directory, logger) {
    return readdirSync(directory)
        .filter((fileName) => /^[0-9a-f-]{36}\.json$/.test(fileName))
        .map((fileName) => {
            const id = basename(fileName, '.json');
            const entry = readJsonFile(join(directory, fileName), logger);
            return { index: 0, ...entry, id, result: entry?.result ?? { id, ...INTERRUPTED_RESULT } };
        })
        .sort((first, second) => first.index - second.index);
}

/**
 * Keeps the id of each received command, and its result until the server acknowledges it. Files are not flushed:
 * they survive a restart of the process, and a command's deadline passes during a restart of the machine.
 */
export function openCommandJournal({ dataDirectory, logger }) {
    const directory = join(dataDirectory, 'commands');
    mkdirSync(directory, { recursive: true });
    const storedEntries = loadEntries(directory, logger);
    const entries = new Map(storedEntries.map((entry) => [entry.id, entry]));
    const acknowledgedIds = storedEntries.filter((entry) => entry.acknowledged).map((entry) => entry.id);
    let lastIndex = storedEntries.at(-1)?.index ?? 0;

    function getEntryFile(id) {
        return join(directory, `${id}.json`);
    }

    function updateEntry(id, changes) {
        const entry = { ...entries.get(id), id, ...changes };
        entries.set(id, entry);
        tryStorageOperation(logger, () => writeFileSync(getEntryFile(id), JSON.stringify(entry)));
    }

    function isUnacknowledged(entry) {
        return Boolean(entry?.result) && !entry.acknowledged;
    }

    function acknowledge(id) {
        if (!isUnacknowledged(entries.get(id))) {
            return;
        }
        updateEntry(id, { acknowledged: true });
        acknowledgedIds.push(id);
        if (acknowledgedIds.length > MAX_ACKNOWLEDGED_ENTRIES) {
            const oldestId = acknowledgedIds.shift();
            entries.delete(oldestId);
            tryStorageOperation(logger, () => rmSync(getEntryFile(oldestId), { force: true }));
        }
    }

    return {
        has: (id) => entries.has(id),
        recordStart: (id) => updateEntry(id, { index: ++lastIndex }),
        recordResult: (result) => updateEntry(result.id, { result }),
        acknowledge,
        listUnacknowledgedResults: () =>
            [...entries.values()].filter(isUnacknowledged).map((entry) => entry.result),
    };
}
