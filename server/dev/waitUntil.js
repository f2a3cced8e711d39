import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 60_000;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(description, getValue) {
    const deadline = performance.now() + TIMEOUT_MS;
    while (performance.now() < deadline) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}
