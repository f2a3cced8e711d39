import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createChangeBus } from '../../src/database/changeBus.js';
import { runWithClient } from '../../src/database/migrations.js';
import { createLogger } from '../../src/logger.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestDatabase } from '../support/testDatabase.js';

const POSTGRES_PORT = 5432;

let testDatabase;

beforeAll(async () => {
    testDatabase = await createTestDatabase();
});

afterAll(() => testDatabase.drop());

function createChange(idCount = 1) {
    const ids = times(idCount, () => randomUUID());
    return { topic: 'units', org_id: randomUUID(), site_id: randomUUID(), ids };
}

async function startBus(databaseUrl = testDatabase.databaseUrl) {
    const bus = createChangeBus({ databaseUrl, logger: createLogger('error') });
    const changes = [];
    bus.events.on('change', (change) => changes.push(change));
    await bus.start();
    onTestFinished(bus.stop);
    return { ...bus, changes };
}

async function startDisconnectedBus() {
    const proxy = await startTcpProxy(testDatabase.databaseUrl, POSTGRES_PORT);
    onTestFinished(proxy.refuseConnections);
    const bus = await startBus(proxy.url);
    proxy.refuseConnections();
    await expect.poll(bus.isConnected).toBe(false);
    return { ...bus, proxy };
}

test('emits a change once in its own process', async () => {
    const [bus, otherBus] = [await startBus(), await startBus()];
    const [change, reply] = [createChange(), createChange()];

    bus.publish(change);
    await expect.poll(() => otherBus.changes).toEqual([change]);
    // Notifications arrive in order, so the reply follows any echo of the change.
    otherBus.publish(reply);

    await expect.poll(() => bus.changes).toEqual([change, reply]);
});

test('sends more ids than one notification can hold', async () => {
    const [bus, otherBus] = [await startBus(), await startBus()];
    const change = createChange(1000);

    bus.publish(change);

    await expect.poll(() => otherBus.changes.flatMap(({ ids }) => ids)).toEqual(change.ids);
});

test('emits a change without sender_id, as version 1.0.0 sends it', async () => {
    const bus = await startBus();
    const change = createChange();

    await runWithClient(testDatabase.databaseUrl, (client) =>
        client.query("SELECT pg_notify('plenum_changes', $1)", [JSON.stringify(change)]),
    );

    await expect.poll(() => bus.changes).toEqual([change]);
});

test('emits a change in its own process while it is disconnected', async () => {
    const bus = await startDisconnectedBus();
    const change = createChange();

    bus.publish(change);

    expect(bus.changes).toEqual([change]);
});

test('sends the changes of an outage after it reconnects', async () => {
    const otherBus = await startBus();
    const bus = await startDisconnectedBus();
    const change = createChange();

    bus.publish(change);
    await bus.proxy.restore();

    await expect.poll(() => otherBus.changes).toEqual([change]);
});
