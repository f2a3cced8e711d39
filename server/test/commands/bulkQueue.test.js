import { countBy } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { enqueueCommands } from '../../src/commands/enqueueCommands.js';
import { expireCommands } from '../../src/commands/expireCommands.js';
import { MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { createCommandGroup, getCommand, postCommand } from '../support/commands.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSiteFixture, listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const BULK_IN_FLIGHT_COUNT = 4;

async function enqueueAsGroup({ manager }, units, kind, value) {
    const group = await createCommandGroup(manager, units, kind, value);
    return group.results.map((result) => result.command);
}

function enqueueAsSystem({ site }, units, kind, value) {
    const requests = units.map((unit) => ({
        unit: { ...unit, org_id: site.org_id },
        kind,
        value,
        is_bulk: true,
        policy_name: 'Opening hours',
    }));
    return server.database.runTransaction((transaction) => enqueueCommands(transaction, server, requests));
}

async function takeInFlightCommands(bridge) {
    await expect.poll(() => bridge.listCommands()).toHaveLength(BULK_IN_FLIGHT_COUNT);
    return Promise.all(bridge.listCommands().map(() => bridge.takeCommand()));
}

async function disconnectBridge(bridge) {
    bridge.socket.close();
    await bridge.closed;
}

describe.each([
    ['group', enqueueAsGroup],
    ['system', enqueueAsSystem],
])('%s commands', (_source, enqueue) => {
    test('switch off 120 units over a bus that takes two a second', { timeout: 60_000 }, async () => {
        const fixture = await createSiteFixture(server, { unitCount: 120 });
        const { manager, units, bridge } = fixture;
        await enqueue(fixture, units, 'power', 'off');

        for (let elapsedSeconds = 0; elapsedSeconds < 60; elapsedSeconds += 1) {
            const commands = [await bridge.takeCommand(), await bridge.takeCommand()];
            server.clock.advance(SECOND_MS);
            await expireCommands(server);
            await Promise.all(commands.map((command) => bridge.sendResult(command)));
        }

        expect(countBy(await listAuditEntries(manager, 'command.power'), 'result')).toEqual({ ok: 120 });
    });

    test('get their 30 s from being sent', async () => {
        const fixture = await createSiteFixture(server);
        await disconnectBridge(fixture.bridge);
        await enqueue(fixture, fixture.units, 'power', 'off');
        await server.advanceTime(MINUTE_MS);

        const bridge = await connectFakeBridge(server, fixture.gateway);

        const { deadline } = await bridge.takeCommand();
        expect(deadline - server.clock.getCurrentTime()).toBe(30 * SECOND_MS);
    });

    test('let a single command go ahead', async () => {
        const fixture = await createSiteFixture(server, { unitCount: 10 });
        const { manager, units, bridge } = fixture;
        await enqueue(fixture, units.slice(0, 9), 'power', 'off');
        await takeInFlightCommands(bridge);

        await postCommand(manager, units[9], 'fan', 'low');

        expect(await bridge.takeCommand()).toMatchObject({ address: units[9].address, value: 'low' });
    });

    test("keep a unit's order when its single command goes ahead", async () => {
        const fixture = await createSiteFixture(server, { unitCount: 10 });
        const { manager, units, bridge } = fixture;
        await enqueue(fixture, units, 'mode', 'heat');
        await takeInFlightCommands(bridge);

        await postCommand(manager, units[9], 'setpoint', '21');

        const firstCommand = await bridge.takeCommand();
        await bridge.sendResult(firstCommand);
        expect([firstCommand, await bridge.takeCommand()]).toMatchObject([
            { address: units[9].address, value: 'heat' },
            { address: units[9].address, value: '21' },
        ]);
    });

    test('are replaced, while queued, by a newer single command of the same kind', async () => {
        const fixture = await createSiteFixture(server, { unitCount: 5 });
        const { manager, units, bridge } = fixture;
        const commands = await enqueue(fixture, units, 'power', 'off');
        await takeInFlightCommands(bridge);

        await postCommand(manager, units[4], 'power', 'on');

        expect(await bridge.takeCommand()).toMatchObject({ value: 'on' });
        expect(await getCommand(manager, commands[4])).toMatchObject({
            state: 'failed',
            reason: 'replaced by a newer command',
        });
    });

    test('replace their queued predecessors, and not the sent ones', async () => {
        const fixture = await createSiteFixture(server, { unitCount: 5 });
        const commands = await enqueue(fixture, fixture.units, 'power', 'off');
        await takeInFlightCommands(fixture.bridge);

        await enqueue(fixture, fixture.units, 'power', 'on');

        expect(await getCommand(fixture.manager, commands[3])).toMatchObject({ state: 'sent' });
        expect(await getCommand(fixture.manager, commands[4])).toMatchObject({ state: 'failed' });
    });

    test('are not replaced by a newer command of another kind', async () => {
        const fixture = await createSiteFixture(server);
        await disconnectBridge(fixture.bridge);
        const [command] = await enqueue(fixture, fixture.units, 'power', 'on');

        await enqueue(fixture, fixture.units, 'mode', 'heat');

        expect(await getCommand(fixture.manager, command)).toMatchObject({ state: 'pending' });
    });

    test('expire when the gateway goes offline', async () => {
        const fixture = await createSiteFixture(server);
        await disconnectBridge(fixture.bridge);
        const [command] = await enqueue(fixture, fixture.units, 'power', 'off');

        await server.advanceTime(2 * MINUTE_MS + SECOND_MS);

        expect(await getCommand(fixture.manager, command)).toMatchObject({ state: 'expired' });
    });

    test('never run after their gateway returns from being offline', async () => {
        const fixture = await createSiteFixture(server);
        await disconnectBridge(fixture.bridge);
        await enqueue(fixture, fixture.units, 'power', 'off');
        await server.advanceTime(2 * MINUTE_MS + SECOND_MS);
        const bridge = await connectFakeBridge(server, fixture.gateway);
        await bridge.sendReport([{}]);

        await enqueue(fixture, fixture.units, 'fan', 'low');

        expect(await bridge.takeCommand()).toMatchObject({ value: 'low' });
    });

    test.each([
        [5 * MINUTE_MS - SECOND_MS, 'pending'],
        [5 * MINUTE_MS, 'expired'],
    ])('that waited %i ms on an online gateway are %s', async (waitMs, expectedState) => {
        const fixture = await createSiteFixture(server, { unitCount: 20 });
        const commands = await enqueue(fixture, fixture.units, 'power', 'off');
        await takeInFlightCommands(fixture.bridge);
        server.clock.advance(waitMs);
        await fixture.bridge.sendReport([{}]);

        await expireCommands(server);

        expect(await getCommand(fixture.manager, commands[19])).toMatchObject({ state: expectedState });
    });
});

test.each([
    ['system', enqueueAsSystem, { state: 'failed', reason: 'the unit is in maintenance mode' }],
    ['group', enqueueAsGroup, { state: 'sent' }],
])('dispatches a queued %s command by the rules of maintenance mode', async (source, enqueue, expected) => {
    const fixture = await createSiteFixture(server, { unitCount: BULK_IN_FLIGHT_COUNT + 1 });
    const { manager, bridge, units } = fixture;
    const queuedCommand = (await enqueue(fixture, units, 'power', 'off')).at(-1);
    const [sentCommand] = await takeInFlightCommands(bridge);

    await manager.put(`/units/${queuedCommand.unit_id}/maintenance`, { minutes: 60 }).expect(200);
    bridge.sendResult(sentCommand);

    await expect.poll(() => getCommand(manager, queuedCommand)).toMatchObject(expected);
});
