import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { provisionGateway } from '../../src/gateways/credentials.js';
import { createApiClient } from '../support/apiClient.js';
import { openGatewaySocket } from '../support/fakeBridge.js';
import { createAdmin, createUser, listAuditEntries, PASSWORD } from '../support/fixtures.js';
import { connectLive, openSocket } from '../support/socketClient.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import {
    blockIngest,
    createBridgeFixture,
    pollUntilRecovered,
    setUpDeployment,
    startSlowCommand,
} from './deployment.js';

const POSTGRES_PORT = 5432;

const deployment = setUpDeployment();
let proxy;
let server;

beforeAll(async () => {
    proxy = await startTcpProxy(deployment.databaseUrl, POSTGRES_PORT);
    server = await deployment.startServer({ DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: 2000 });
});

// Closes the connections that a test left half-open, so that the next test does not acquire one from a pool.
afterEach(async () => {
    await disconnectDatabase();
    await proxy.restore();
    await pollUntilRecovered(getHealthStatus).toBe(200);
});

afterAll(() => proxy.refuseConnections());

async function getHealthStatus() {
    return (await createApiClient(server).get('/health')).status;
}

async function disconnectDatabase() {
    proxy.refuseConnections();
    await pollUntilRecovered(getHealthStatus).toBe(503);
}

/** Resolves to the unit, or to the problem while the server has no database. */
async function requestUnit(member, unit) {
    return (await member.get(`/units/${unit.id}`)).body;
}

describe('while PostgreSQL refuses connections', () => {
    test('answers a signed-in request with 503', async () => {
        const admin = await createAdmin(server);

        await disconnectDatabase();

        expect((await admin.get('/sites')).body).toMatchObject({ status: 503, code: 'database_unavailable' });
    });

    test('answers a sign-in with 503', async () => {
        const { user } = await createUser(server);

        await disconnectDatabase();

        await createApiClient(server)
            .post('/auth/signin', { email: user.email, password: PASSWORD })
            .expect(503);
    });

    test('answers a token refresh with 503', async () => {
        await disconnectDatabase();

        await createApiClient(server).post('/auth/refresh', { refresh_token: 'token' }).expect(503);
    });

    test("answers a gateway's upgrade with 503", async () => {
        const gateway = await provisionGateway(server.database);

        await disconnectDatabase();

        await expect(openGatewaySocket(server, gateway)).rejects.toThrow('503');
    });

    test('closes /live with 1011, which does not end the session', async () => {
        const admin = await createAdmin(server);
        await disconnectDatabase();

        const live = await openSocket(server, '/live');
        live.send({ type: 'authenticate', access_token: admin.accessToken });

        expect(await live.closed).toMatchObject({ code: 1011 });
    });
});

describe('after PostgreSQL has refused connections', () => {
    test('stores the reading of the batch that was cut', async () => {
        const { admin, unit, emulator } = await createBridgeFixture(server);
        const { waitUntilBlocked, unblock } = await blockIngest(server, unit);
        emulator.updateUnit(unit.address, { roomTemperature: 29 });
        await waitUntilBlocked();

        await disconnectDatabase();
        unblock();
        await proxy.restore();

        await pollUntilRecovered(() => requestUnit(admin, unit)).toMatchObject({ room_temp: 29 });
    });

    test('audits once a command that the equipment applied during the outage', async () => {
        const fixture = await createBridgeFixture(server);
        const { admin, unit, emulator } = fixture;
        await startSlowCommand(fixture);

        await disconnectDatabase();
        await pollUntilRecovered(() => emulator.getUnit(unit.address).power).toBe(false);
        await proxy.restore();

        await pollUntilRecovered(() => listAuditEntries(admin, 'command.power')).toMatchObject([
            { result: 'ok' },
        ]);
        expect(emulator.writeCommands).toHaveLength(1);
    });
});

describe('when the connections to PostgreSQL are half-open', () => {
    test('answers a request with 503 after DATABASE_TIMEOUT_MS', async () => {
        const admin = await createAdmin(server);

        proxy.dropTraffic();

        await admin.get('/sites').expect(503);
    });

    test('stores a reading although an abandoned transaction held its locks', async () => {
        const { admin, unit, emulator } = await createBridgeFixture(server);
        const { waitUntilBlocked, unblock } = await blockIngest(server, unit);
        emulator.updateUnit(unit.address, { roomTemperature: 29 });
        await waitUntilBlocked();

        proxy.dropTraffic();
        unblock();
        await proxy.restore();

        await pollUntilRecovered(() => requestUnit(admin, unit)).toMatchObject({ room_temp: 29 });
    });

    test('tells a phone that it may have missed changes', async () => {
        await pollUntilRecovered(() => server.getMetric('plenum_change_bus_connected')).toBe(1);
        const live = await connectLive(server, await createAdmin(server), { site_ids: [] });

        proxy.dropTraffic();
        await proxy.restore();

        expect(await live.closed).toMatchObject({ code: 1012 });
    });

    test('resumes sending mail', async () => {
        const { user } = await createUser(server);
        const requestReset = () =>
            createApiClient(server).post('/auth/forgot-password', { email: user.email });

        proxy.dropTraffic();
        await proxy.restore();

        await pollUntilRecovered(async () => (await requestReset()).ok).toBe(true);
        await pollUntilRecovered(() => server.mailServer.messages).toMatchObject([{ to: user.email }]);
    });
});
