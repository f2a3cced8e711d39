import { beforeEach, expect, test } from 'vitest';
import { listAlerts, reportMinutesThenSweep } from '../support/alerts.js';
import { createSiteFixture, getUnit, listAuditEntries } from '../support/fixtures.js';
import { createPolicy, listSystemCommands, reportAt, startSecondServer } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const getTime = (time) => `2026-03-02T${time}:00.000Z`;

beforeEach(() => server.clock.setTime(getTime('09:00')));

function createAutoOff(member, site, minutes = 30) {
    return createPolicy(member, site, { name: 'Meeting rooms', type: 'auto_off', config: { minutes } });
}

/** The unit is on from 09:00. */
async function createAutoOffFixture(minutes) {
    const fixture = await createSiteFixture(server);
    return { ...fixture, policy: await createAutoOff(fixture.manager, fixture.site, minutes) };
}

test('counts from the observed switch-on', async () => {
    const { unit, bridge } = await createAutoOffFixture();
    await bridge.sendReport([{ power: false }]);
    await reportAt(server, bridge, getTime('10:00'));

    await reportAt(server, bridge, getTime('10:29'));
    expect(await listSystemCommands(server, unit)).toEqual([]);

    await reportAt(server, bridge, getTime('10:30'));
    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

test('counts from enabling when the unit was on before', async () => {
    const { manager, site, unit, bridge } = await createSiteFixture(server);
    await reportAt(server, bridge, getTime('10:00'));
    await createAutoOff(manager, site);

    await reportAt(server, bridge, getTime('10:29'));
    expect(await listSystemCommands(server, unit)).toEqual([]);

    await reportAt(server, bridge, getTime('10:30'));
    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

test('keeps counting when the policy is renamed', async () => {
    const { manager, policy, unit, bridge } = await createAutoOffFixture();
    await reportAt(server, bridge, getTime('09:20'));
    await manager.put(`/policies/${policy.id}`, { ...policy, name: 'Rooms' }).expect(200);

    await reportAt(server, bridge, getTime('09:30'));

    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

test('attributes the power-off to the system', async () => {
    const { manager, bridge } = await createAutoOffFixture();

    await reportAt(server, bridge, getTime('09:30'));
    await bridge.sendResult(await bridge.takeCommand());

    expect(await listAuditEntries(manager, 'command.power')).toMatchObject([
        { actor_type: 'system', policy_name: 'Meeting rooms', after: { power: false } },
    ]);
});

test('is carried out by a server that started after the switch-on', async () => {
    const { unit, bridge } = await createAutoOffFixture();
    server.clock.setTime(getTime('09:30'));
    await bridge.sendReport([{}]);

    await (await startSecondServer(server)).runSweeps();

    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

test('switches off after every switch-on, whatever the write limits', async () => {
    const { unit, bridge } = await createAutoOffFixture(2);

    for (let switchOn = 0; switchOn < 5; switchOn += 1) {
        await reportMinutesThenSweep(server, bridge, 3, [{ power: true }]);
        await bridge.sendResult(await bridge.takeCommand());
    }

    expect(await listSystemCommands(server, unit)).toHaveLength(5);
});

test('raises a warning when the unit refuses the power-off and three repeats', async () => {
    const { manager, bridge } = await createAutoOffFixture(1);

    for (let attempt = 0; attempt < 4; attempt += 1) {
        await reportMinutesThenSweep(server, bridge, 1, [{}]);
        await bridge.sendResult(await bridge.takeCommand(), { outcome: 'failed', reading: {} });
    }
    await reportMinutesThenSweep(server, bridge, 1, [{}]);

    expect(await listAlerts(manager)).toMatchObject([{ kind: 'policy_unenforced' }]);
});

test('shows the switch-off as the next action of the policy and of the unit', async () => {
    const { manager, policy, unit } = await createAutoOffFixture();

    const { policies } = await getUnit(manager, unit);

    expect(policy.next_action).toMatchObject({ at: getTime('09:30'), action: { power: false } });
    expect(policies.next_action).toEqual(policy.next_action);
});

test('takes the next action of a policy on chosen units from those units alone', async () => {
    const { manager, site, units, bridge } = await createSiteFixture(server, { unitCount: 2 });
    await bridge.sendReport([{ address: units[0].address }, { address: units[1].address, power: false }]);

    const policy = await createPolicy(manager, site, {
        type: 'auto_off',
        scope: 'units',
        unit_ids: [units[1].id],
        config: { minutes: 30 },
    });

    expect(policy.next_action).toBeNull();
});

test('shows no next action while every unit of the site is off', async () => {
    const { manager, site, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ power: false }]);

    expect((await createAutoOff(manager, site)).next_action).toBeNull();
});
