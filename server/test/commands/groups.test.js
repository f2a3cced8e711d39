import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { createCommandGroup, listGroupCommands, postCommandGroup } from '../support/commands.js';
import {
    createAdmin,
    createClaimedGateway,
    createMember,
    createSite,
    createSiteFixture,
    listAuditEntries,
} from '../support/fixtures.js';
import { createPolicy } from '../support/policyFixtures.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('queues a command for each unit, in the order of the request', async () => {
    const { manager, units } = await createSiteFixture(server, { unitCount: 2 });

    const group = await createCommandGroup(manager, [units[1], units[0]], 'power', 'off');

    expect(group.results).toMatchObject([
        { unit_id: units[1].id, outcome: 'queued', command: { value: 'off', group_id: group.id } },
        { unit_id: units[0].id, outcome: 'queued', command: { value: 'off', group_id: group.id } },
    ]);
});

test('makes one command for a unit that is listed twice', async () => {
    const { manager, unit } = await createSiteFixture(server);

    const group = await createCommandGroup(manager, [unit, unit], 'power', 'off');

    expect(group.results).toHaveLength(1);
});

test('names the policy that denies one unit and queues the other', async () => {
    const { manager, site, units } = await createSiteFixture(server, { unitCount: 2 });
    await createPolicy(manager, site, { name: 'Offices', unit_ids: [units[0].id] });

    const group = await createCommandGroup(manager, units, 'setpoint', '28');

    expect(group.results).toMatchObject([
        { outcome: 'denied', policy_name: 'Offices', command: null },
        { outcome: 'queued' },
    ]);
});

test("audits a policy's denial once, also when the request is repeated", async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site, { name: 'Offices' });

    await postCommandGroup(manager, [unit], 'setpoint', '28').set('Idempotency-Key', 'retry').expect(201);
    await postCommandGroup(manager, [unit], 'setpoint', '28').set('Idempotency-Key', 'retry').expect(201);

    expect(await listAuditEntries(manager, 'command.setpoint')).toMatchObject([
        {
            unit_id: unit.id,
            result: 'denied',
            policy_name: 'Offices',
            before: { setpoint: 24 },
            after: { setpoint: 28 },
        },
    ]);
});

test('reports an unreachable unit as offline', async () => {
    const { manager, units, bridge } = await createSiteFixture(server, { unitCount: 2 });
    await bridge.sendReport([{ address: units[0].address, reachable: false }]);

    const group = await createCommandGroup(manager, units, 'power', 'off');

    expect(group.results).toMatchObject([
        { outcome: 'offline', reason: "the unit isn't answering" },
        { outcome: 'queued' },
    ]);
});

test('reports the units of an offline gateway as offline', async () => {
    const { manager, unit } = await createSiteFixture(server);
    await server.advanceTime(3 * MINUTE_MS);

    const group = await createCommandGroup(manager, [unit], 'power', 'off');

    expect(group.results).toMatchObject([{ outcome: 'offline', reason: 'the gateway is offline' }]);
});

test.each([
    ['mode', 'heat'],
    ['fan', 'med'],
    ['setpoint', '17'],
])('reports a %s that the unit lacks as unsupported', async (kind, value) => {
    const definition = { modes: ['cool'], fan_speeds: ['low', 'high'], setpoint_min: 18 };
    const { manager, unit } = await createSiteFixture(server, { definition });

    const group = await createCommandGroup(manager, [unit], kind, value);

    expect(group.results).toMatchObject([{ outcome: 'unsupported', reason: expect.any(String) }]);
});

test("snaps the requested setpoint once, to each unit's own step", async () => {
    const { admin, site, unit } = await createSiteFixture(server);
    const coarse = await createClaimedGateway(server, admin, site, { definition: { setpoint_step: 1 } });

    const group = await createCommandGroup(admin, [unit, coarse.unit], 'setpoint', '22,4');

    expect(group.results.map((result) => result.command.value)).toEqual(['22.5', '22']);
});

test.each([
    ['setpoint', '15.9'],
    ['mode', 'turbo'],
    ['power', 'maybe'],
    ['parameter', '1'],
])('refuses the whole request for %s %s', async (kind, value) => {
    const { manager, unit } = await createSiteFixture(server);

    await postCommandGroup(manager, [unit], kind, value).expect(400);
});

test('makes one group of concurrent requests with the same Idempotency-Key', async () => {
    const { manager, units } = await createSiteFixture(server, { unitCount: 2 });

    const responses = await Promise.all(
        times(5, () => postCommandGroup(manager, units, 'power', 'off').set('Idempotency-Key', 'retry')),
    );

    const commandIds = responses.flatMap(({ body }) => body.results.map((result) => result.command.id));
    expect(new Set(commandIds).size).toBe(2);
});

test('refuses an Idempotency-Key that was used for other units', async () => {
    const { manager, units } = await createSiteFixture(server, { unitCount: 2 });
    await postCommandGroup(manager, [units[0]], 'power', 'off').set('Idempotency-Key', 'reused');

    const response = await postCommandGroup(manager, units, 'power', 'off').set('Idempotency-Key', 'reused');

    expect(response.body.code).toBe('idempotency_conflict');
});

test("shows each command's current state when the group is polled", async () => {
    const { manager, units, bridge } = await createSiteFixture(server, { unitCount: 2 });
    const group = await createCommandGroup(manager, units, 'power', 'off');

    await bridge.sendResult(await bridge.takeMessage('command', ({ address }) => address === 'L1.100'));

    expect(await listGroupCommands(manager, group)).toMatchObject([{ state: 'applied' }, { state: 'sent' }]);
});

test("announces a group's progress on /live", async () => {
    const { manager, site, unit, bridge } = await createSiteFixture(server);
    const live = await connectLive(server, manager, { site_ids: [site.id] });
    const group = await createCommandGroup(manager, [unit], 'power', 'off');

    await bridge.sendResult(await bridge.takeCommand());

    const message = await live.takeMessage('commands', ({ items }) => items[0].state === 'applied');
    expect(message.items[0].group_id).toBe(group.id);
});

test("audits a viewer's group command as denied", async () => {
    const { admin, viewer, unit } = await createSiteFixture(server);

    await postCommandGroup(viewer, [unit], 'power', 'off').expect(403);

    expect(await listAuditEntries(admin, 'command.power')).toMatchObject([{ result: 'denied' }]);
});

test("gives 404 for a unit outside the member's sites", async () => {
    const { admin, manager, unit } = await createSiteFixture(server);
    const otherSite = await createSite(admin, { name: 'Annex' });
    const other = await createClaimedGateway(server, admin, otherSite);

    await postCommandGroup(manager, [unit, other.unit], 'power', 'off').expect(404);
});

test("audits a denial at the site of a unit outside the member's sites", async () => {
    const { admin, manager, unit } = await createSiteFixture(server);
    const otherSite = await createSite(admin, { name: 'Annex' });
    const other = await createClaimedGateway(server, admin, otherSite);

    await postCommandGroup(manager, [unit, other.unit], 'power', 'off');

    expect(await listAuditEntries(admin, 'command.power')).toMatchObject([
        { result: 'denied', site_id: otherSite.id },
    ]);
});

test('gives 404 for an unknown unit', async () => {
    const { manager, unit } = await createSiteFixture(server);

    await postCommandGroup(manager, [unit, { id: randomUUID() }], 'power', 'off').expect(404);
});

test('hides a group from other organisations and from members without its site', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    const group = await createCommandGroup(manager, [unit], 'power', 'off');

    for (const member of [
        await createAdmin(server),
        await createMember(server, site.org_id, 'manager', []),
    ]) {
        await member.get(`/command-groups/${group.id}`).expect(404);
    }
});

test('deletes a group after 7 days', async () => {
    const { manager, unit } = await createSiteFixture(server);
    const group = await createCommandGroup(manager, [unit], 'power', 'off');

    await server.advanceTime(8 * DAY_MS);

    await manager.get(`/command-groups/${group.id}`).expect(404);
});
