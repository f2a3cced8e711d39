import { times } from 'lodash-es';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { SECOND_MS } from '../../src/time.js';
import { postCommand } from '../support/commands.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSiteFixture, listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('runs the commands of one unit in order', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    await postCommand(manager, unit, 'power', 'on');
    await postCommand(manager, unit, 'mode', 'cool');
    await postCommand(manager, unit, 'setpoint', '23');

    const values = [];
    while (values.length < 3) {
        const command = await bridge.takeCommand();
        values.push(command.value);
        await bridge.sendResult(command);
    }

    expect(values).toEqual(['on', 'cool', '23']);
});

test("holds back a busy unit's next command without delaying another unit's", async () => {
    const { manager, units, bridge } = await createSiteFixture(server, { unitCount: 2 });
    await postCommand(manager, units[0], 'power', 'on');
    await bridge.takeCommand();

    await postCommand(manager, units[0], 'mode', 'heat');
    await postCommand(manager, units[1], 'fan', 'low');

    expect(await bridge.takeCommand()).toMatchObject({ address: units[1].address });
    expect(bridge.listCommands()).toEqual([]);
});

test('sends a waiting command when the gateway reconnects', async () => {
    const { manager, unit, gateway, bridge } = await createSiteFixture(server);
    bridge.socket.close();
    await bridge.closed;
    await postCommand(manager, unit, 'power', 'off');

    const reconnectedBridge = await connectFakeBridge(server, gateway);

    expect(await reconnectedBridge.takeCommand()).toMatchObject({ value: 'off' });
});

test('never sends a command that expired while the gateway was disconnected', async () => {
    const { manager, unit, gateway, bridge } = await createSiteFixture(server);
    bridge.socket.close();
    await bridge.closed;
    await postCommand(manager, unit, 'power', 'off');
    server.clock.advance(31 * SECOND_MS);
    const reconnectedBridge = await connectFakeBridge(server, gateway);

    await postCommand(manager, unit, 'fan', 'low');

    expect(await reconnectedBridge.takeCommand()).toMatchObject({ value: 'low' });
});

test('denies a waiting command whose user has lost the site', async () => {
    const { admin, manager, unit, bridge } = await createSiteFixture(server);
    await postCommand(admin, unit, 'power', 'on');
    const blockingCommand = await bridge.takeCommand();
    await postCommand(manager, unit, 'mode', 'heat');
    await server.database.query(sql`UPDATE members SET site_ids = '{}' WHERE id = ${manager.memberId}`);

    await bridge.sendResult(blockingCommand);

    await expect.poll(() => listAuditEntries(admin, 'command.mode')).toMatchObject([{ result: 'denied' }]);
    expect(bridge.listCommands()).toEqual([]);
});

test('makes one command of concurrent requests with the same Idempotency-Key', async () => {
    const { manager, unit } = await createSiteFixture(server);

    const responses = await Promise.all(
        times(5, () =>
            postCommand(manager, unit, 'power', 'off').set('Idempotency-Key', 'retry').expect(201),
        ),
    );

    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
});

test('refuses an Idempotency-Key that was used for another value', async () => {
    const { manager, unit } = await createSiteFixture(server);
    await postCommand(manager, unit, 'power', 'off').set('Idempotency-Key', 'reused');

    const response = await postCommand(manager, unit, 'power', 'on').set('Idempotency-Key', 'reused');

    expect(response.body.code).toBe('idempotency_conflict');
});
