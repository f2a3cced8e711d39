import { readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Returns null for a missing file, and for one that a power failure left unreadable. */
export function readJsonFile(path, logger) {
    try {
        return JSON.parse(readFileSync(path, 'utf8'));
    } catch (error) {
        if (error.code !== 'ENOENT') {
            logger.warn({ path }, `ignoring an unreadable file: ${error.message}`);
        }
        return null;
    }
}

/** After a power failure the file holds either its old or its new content. */
export function writeJsonFileDurably(path, value) {
    const temporaryPath = `${path}.tmp`;
    writeFileSync(temporaryPath, JSON.stringify(value), { flush: true });
    renameSync(temporaryPath, path);
}

/** Logs a failure of `operation`: a full or failing disk must not stop live monitoring and control. */
export function tryStorageOperation(logger, operation) {
    try {
        operation();
    } catch (error) {
        logger.error(`writing to data_directory failed: ${error.message}`);
    }
}
