import { beforeAll, onTestFinished, test } from 'vitest';
import { provisionGateway } from '../../src/gateways/credentials.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createAdmin, getUnit } from '../support/fixtures.js';
import { connectLive } from '../support/socketClient.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createBridgeFixture, pollUntilRecovered, setUpDeployment } from './deployment.js';

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
    server = await deployment.startServer({ PING_INTERVAL_MS: 1000 });
});

async function startProxy() {
    const proxy = await startTcpProxy(server.url);
    onTestFinished(proxy.refuseConnections);
    return proxy;
}

const countConnections = (path) => server.getMetric(`plenum_connections{path="${path}"}`);

test("drops a gateway's half-open socket", async () => {
    const proxy = await startProxy();
    await connectFakeBridge({ ...server, url: proxy.url }, await provisionGateway(server.database));

    proxy.dropTraffic();

    await pollUntilRecovered(() => countConnections('/gateway')).toBe(0);
});

test("drops a phone's half-open socket", async () => {
    const proxy = await startProxy();
    await connectLive(proxy, await createAdmin(server), { site_ids: [] });

    proxy.dropTraffic();

    await pollUntilRecovered(() => countConnections('/live')).toBe(0);
});

test('stores a reading that the bridge first sent into a half-open socket', async () => {
    const proxy = await startProxy();
    const { admin, unit, emulator } = await createBridgeFixture(server, {
        url: proxy.url,
        bridgeTiming: { pingIntervalMs: 500 },
    });

    proxy.dropTraffic();
    await proxy.restore();
    emulator.updateUnit(unit.address, { roomTemperature: 29 });

    await pollUntilRecovered(() => getUnit(admin, unit)).toMatchObject({ room_temp: 29 });
});
