import { finished } from 'node:stream';
import { SECOND_MS } from '../time.js';
import { Problem } from './problems.js';

export const MAX_EXPORTS_PER_USER = 2;
// An export runs one query at a time, so together they use at most a quarter of the request pool.
export const MAX_EXPORTS_PER_PROCESS = 4;
const DEFAULT_IDLE_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_AFTER_SECONDS = 10;

/** Middleware that refuses an export beyond the limits, and disconnects a client that stops reading one. */
export function limitExports({ context }, response, next) {
    const { activeExports, config, user } = context;
    const userExportCount = [...activeExports].filter(({ userId }) => userId === user.id).length;
    if (userExportCount >= MAX_EXPORTS_PER_USER || activeExports.size >= MAX_EXPORTS_PER_PROCESS) {
        throw new Problem('too_many_exports', { retry_after: RETRY_AFTER_SECONDS });
    }
    const activeExport = { userId: user.id };
    activeExports.add(activeExport);
    // Unlike a close listener, this also calls back for a client that left during authentication.
    finished(response, () => activeExports.delete(activeExport));
    response.setTimeout(config.exportIdleTimeoutMs ?? DEFAULT_IDLE_TIMEOUT_MS, () => response.destroy());
    next();
}
