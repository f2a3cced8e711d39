import { isMatch } from 'lodash-es';
import { beforeAll, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSiteFixture } from '../support/fixtures.js';
import { openCommand } from '../support/gateways.js';
import { connectLive } from '../support/socketClient.js';
import { createBridgeFixture, setUpDeployment } from './deployment.js';

const deployment = setUpDeployment();
let gatewayServer;
let phoneServer;

beforeAll(async () => {
    [gatewayServer, phoneServer] = await Promise.all([deployment.startServer(), deployment.startServer()]);
});

const hasItem = (fields) => (message) => message.items.some((item) => isMatch(item, fields));

test('applies a command through the bridge of the other process', async () => {
    const { admin, site, unit, emulator } = await createBridgeFixture(gatewayServer);
    const live = await connectLive(phoneServer, admin, { site_ids: [site.id] });

    await openCommand(createApiClient(phoneServer, admin), unit);

    await live.takeMessage('commands', hasItem({ state: 'applied' }));
    expect(emulator.writeCommands).toEqual(['off L1.100']);
});

test('sends a phone the reading that the other process stored', async () => {
    const { viewer, site, unit, bridge } = await createSiteFixture(gatewayServer);
    const live = await connectLive(phoneServer, viewer, { site_ids: [site.id] });

    await bridge.sendReport([{ room_temp: 27 }]);

    const { items } = await live.takeMessage('units', hasItem({ room_temp: 27 }));
    expect(items).toMatchObject([{ id: unit.id }]);
});

test('sends no further rows once the other process has removed site access', async () => {
    const { admin, viewer, site, bridge } = await createSiteFixture(gatewayServer);
    const viewerLive = await connectLive(phoneServer, viewer, { site_ids: [site.id] });
    const adminLive = await connectLive(phoneServer, admin, { site_ids: [site.id] });

    await admin.put(`/users/${viewer.memberId}`, { role: 'viewer', site_ids: [] }).expect(200);
    await bridge.sendReport([{ room_temp: 27 }]);

    await adminLive.takeMessage('units', hasItem({ room_temp: 27 }));
    // The reply follows anything that the same delivery sent to this connection.
    viewerLive.send({ type: 'subscribe', site_ids: [site.id] });
    await viewerLive.takeMessage('subscribed');
    expect(viewerLive.messages.flatMap(({ items = [] }) => items)).not.toContainEqual(
        expect.objectContaining({ room_temp: 27 }),
    );
});

test('closes the connection of a member whom the other process has removed', async () => {
    const { admin, viewer, site } = await createSiteFixture(gatewayServer);
    const live = await connectLive(phoneServer, viewer, { site_ids: [site.id] });

    await admin.delete(`/users/${viewer.memberId}`).expect(204);

    expect(await live.closed).toMatchObject({ code: 4403 });
});

test("closes a gateway's older connection when it connects to the other process", async () => {
    const { gateway, bridge } = await createSiteFixture(gatewayServer);

    await connectFakeBridge(phoneServer, gateway);

    expect(await bridge.closed).toMatchObject({ code: 4409 });
});
