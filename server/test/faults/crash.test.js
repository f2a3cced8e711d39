import { beforeAll, expect, test } from 'vitest';
import { listAlerts } from '../support/alerts.js';
import { createApiClient } from '../support/apiClient.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSiteFixture, getUnit, listAuditEntries } from '../support/fixtures.js';
import { openCommand } from '../support/gateways.js';
import {
    blockIngest,
    createBridgeFixture,
    pollUntilRecovered,
    setUpDeployment,
    startSlowCommand,
} from './deployment.js';

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
    server = await deployment.startServer();
});

test('keeps a reading that was acknowledged just before SIGKILL', async () => {
    const { admin, unit, bridge } = await createSiteFixture(server);
    bridge.socket.once('message', server.kill);

    await bridge.sendReport([{ room_temp: 27 }]);
    await server.exit;
    await server.start();

    expect(await getUnit(admin, unit)).toMatchObject({ room_temp: 27 });
});

test('stores a reading and its alert once when SIGKILL interrupts their batch', async () => {
    const { admin, unit, emulator } = await createBridgeFixture(server);
    const { waitUntilBlocked, unblock } = await blockIngest(server, unit);
    emulator.updateUnit(unit.address, { errorCode: 'U4' });
    await waitUntilBlocked();

    await server.kill();
    unblock();
    await server.start();

    await pollUntilRecovered(() => getUnit(admin, unit)).toMatchObject({ error_code: 'U4' });
    expect(await listAlerts(admin)).toMatchObject([{ code: 'U4', occurrence_count: 1 }]);
});

test('runs and audits a command once when SIGKILL precedes its result', async () => {
    const fixture = await createBridgeFixture(server);
    const getCommand = await startSlowCommand(fixture);

    await server.kill();
    await server.start();

    await pollUntilRecovered(getCommand).toMatchObject({ state: 'applied' });
    expect(fixture.emulator.writeCommands).toHaveLength(1);
    expect(await listAuditEntries(fixture.admin, 'command.power')).toMatchObject([{ result: 'ok' }]);
});

test('expires the unanswered command of a killed process, and never sends it again', async () => {
    const killedServer = await deployment.startServer({ COMMAND_TIMEOUT_MS: 3000 });
    const { admin, unit, gateway, bridge } = await createSiteFixture(killedServer);
    await openCommand(admin, unit);
    await bridge.takeCommand();

    await killedServer.kill();
    const newBridge = await connectFakeBridge(server, gateway);

    await pollUntilRecovered(() =>
        listAuditEntries(createApiClient(server, admin), 'command.power'),
    ).toMatchObject([{ result: 'failed', reason: 'no reply from the gateway' }]);
    expect(newBridge.listCommands()).toEqual([]);
});
