import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { startPushRelayServer } from '../../dev/pushRelayServer.js';
import { createPushRelay } from '../../src/notifications/pushRelay.js';
import { MINUTE_MS } from '../../src/time.js';
import { waitForJobs } from './mail.js';
import { setUpTestServer } from './testServer.js';

/** Gives a test file a server that pushes to a fake relay. */
export async function setUpPushServer() {
    const relay = await startPushRelayServer();
    afterAll(relay.stop);
    const pushRelay = createPushRelay({ url: relay.url, iosBundleId: 'app.plenum.mobile' });
    return { relay, server: setUpTestServer({ pushRelay }) };
}

/** Resolves to the token. */
export async function registerDevice(member, overrides) {
    const body = { token: randomUUID(), platform: 'ios', min_severity: 'critical', ...overrides };
    await member.put('/me/push-token', body).expect(204);
    return body.token;
}

/** Lets the collection time of every pending alert pass, and waits for the deliveries. */
export async function deliverNotifications(server) {
    await server.advanceTime(MINUTE_MS);
    await waitForJobs(server);
}

export async function reportAndDeliver(server, bridge, readings) {
    await bridge.sendReport(readings);
    await deliverNotifications(server);
}
