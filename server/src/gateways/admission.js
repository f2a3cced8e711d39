import pLimit from 'p-limit';
import { Problem } from '../http/problems.js';
import { SECOND_MS } from '../time.js';
import { authenticateGateway } from './credentials.js';

const AUTHENTICATION_CONCURRENCY = 16;
// A bridge waits 15 s for the upgrade.
export const ADMISSION_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Returns the function that authenticates connecting gateways in order of arrival, a few at a time. They share
 * `database` with the handshakes of those already admitted, so a whole fleet is admitted no faster than its sessions
 * open. A gateway that has waited past the timeout is refused, and retries.
 */
export function createAdmissionQueue(database) {
    const limitConcurrency = pLimit(AUTHENTICATION_CONCURRENCY);

    return function admitGateway(authorizationHeader) {
        const deadline = performance.now() + ADMISSION_TIMEOUT_MS;
        return limitConcurrency(() => {
            if (performance.now() > deadline) {
                throw new Problem('database_unavailable');
            }
            return authenticateGateway(database, authorizationHeader);
        });
    };
}
