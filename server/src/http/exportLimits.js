import { finished } from 'node:stream';
import pLimit from 'p-limit';
import { SECOND_MS } from '../time.js';
import { Problem } from './problems.js';

export const MAX_EXPORTS_PER_USER = 2;
// A quarter of the request pool. A limit on downloads instead would let slow readers block everybody else.
export const MAX_CONCURRENT_EXPORT_QUERIES = 4;
const DEFAULT_IDLE_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_AFTER_SECONDS = 10;

/** Returns a view of `database` in which the queries of all exports take turns. */
export function createExportDatabase(database) {
    const limitConcurrency = pLimit(MAX_CONCURRENT_EXPORT_QUERIES);
    return { ...database, query: (statement) => limitConcurrency(() => database.query(statement)) };
}

/** Middleware that limits a user's exports and their queries, and disconnects a client that stops reading one. */
export function limitExports({ context }, response, next) {
    const { activeExports, config, user } = context;
    const userExportCount = [...activeExports].filter(({ userId }) => userId === user.id).length;
    if (userExportCount >= MAX_EXPORTS_PER_USER) {
        throw new Problem('too_many_exports', { retry_after: RETRY_AFTER_SECONDS });
    }
    const activeExport = { userId: user.id };
    activeExports.add(activeExport);
    // Unlike a close listener, this also calls back for a client that left during authentication.
    finished(response, () => activeExports.delete(activeExport));
    response.setTimeout(config.exportIdleTimeoutMs ?? DEFAULT_IDLE_TIMEOUT_MS, () => response.destroy());
    context.database = context.exportDatabase;
    next();
}
