import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { postCommand } from '../support/commands.js';
import { createSiteFixture, getUnit, listAuditEntries } from '../support/fixtures.js';
import { createPolicy } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const COOL_ONLY = { name: 'Summer', type: 'mode_lock', config: { modes: ['cool', 'fan'] } };

test('rejects a setpoint above the maximum with the name of the policy', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site, { unit_ids: [unit.id], enabled: true });

    const response = await postCommand(manager, unit, 'setpoint', '28');

    expect(response.status).toBe(422);
    expect(response.body).toMatchObject({ code: 'policy_violation', policy_name: 'Offices' });
});

test('sends nothing for a rejected command', async () => {
    const { manager, site, unit, bridge } = await createSiteFixture(server);
    await createPolicy(manager, site);

    await postCommand(manager, unit, 'setpoint', '28').expect(422);
    await postCommand(manager, unit, 'setpoint', '21').expect(201);

    expect(await bridge.takeCommand()).toMatchObject({ value: '21' });
});

test('audits a rejected command as denied', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site);

    await postCommand(manager, unit, 'setpoint', '28').expect(422);

    expect(await listAuditEntries(manager, 'command.setpoint')).toMatchObject([
        { result: 'denied', policy_name: 'Offices', before: { setpoint: 24 }, after: { setpoint: 28 } },
    ]);
});

test('snaps a setpoint before checking it, so 26.2 passes a maximum of 26', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site);

    await postCommand(manager, unit, 'setpoint', '26.2').expect(201);
});

test.each([
    ['heat', 422],
    ['fan', 201],
])('answers the mode %s under a lock on cool and fan with %i', async (mode, status) => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site, COOL_ONLY);

    await postCommand(manager, unit, 'mode', mode).expect(status);
});

test('never blocks a power-off', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site, { config: { min: 18, max: 20 } });
    await createPolicy(manager, site, { ...COOL_ONLY, config: { modes: ['heat'] } });

    await postCommand(manager, unit, 'power', 'off').expect(201);
});

test('ignores a disabled policy', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site, { enabled: false });

    await postCommand(manager, unit, 'setpoint', '28').expect(201);
});

test('ignores a policy that targets other units', async () => {
    const { manager, site, units } = await createSiteFixture(server, { unitCount: 2 });
    await createPolicy(manager, site, { unit_ids: [units[0].id] });

    await postCommand(manager, units[1], 'setpoint', '28').expect(201);
});

test('binds a unit that joins a targeted zone later', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site, { zones: ['Floor 1'] });

    await server.database.query(sql`UPDATE units SET zone = 'Floor 1' WHERE id = ${unit.id}`);

    await postCommand(manager, unit, 'setpoint', '28').expect(422);
});

test('binds a unit that joins a targeted site later', async () => {
    const { manager, site, bridge } = await createSiteFixture(server);
    await createPolicy(manager, site);

    bridge.sendInventory([{ address: 'L1.100' }, { address: 'L1.101' }]);
    await bridge.sendReport([{ address: 'L1.101' }]);

    const { body } = await manager.get(`/sites/${site.id}`);
    await postCommand(manager, body.units[1], 'setpoint', '28').expect(422);
});

test('denies a waiting command that a newer policy forbids', async () => {
    const { manager, site, unit, bridge } = await createSiteFixture(server);
    await postCommand(manager, unit, 'fan', 'low').expect(201);
    const commandInFlight = await bridge.takeCommand();
    await postCommand(manager, unit, 'setpoint', '28').expect(201);

    await createPolicy(manager, site);
    await bridge.sendResult(commandInFlight);

    await vi.waitFor(async () => {
        expect(await listAuditEntries(manager, 'command.setpoint')).toMatchObject([
            { result: 'denied', policy_name: 'Offices' },
        ]);
    }, 10_000);
    expect(bridge.listCommands()).toEqual([]);
});

test('shows the intersection of overlapping limits on the unit', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site);
    await createPolicy(manager, site, { name: 'Archive', config: { min: 18, max: 24 } });

    const { policies } = await getUnit(manager, unit);

    expect(policies.setpoint_limits).toEqual({ min: 20, max: 24, policy_names: ['Offices', 'Archive'] });
});

test('shows the allowed modes on the unit', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    await createPolicy(manager, site, COOL_ONLY);

    const { policies } = await getUnit(manager, unit);

    expect(policies.mode_lock).toEqual({ modes: ['cool', 'fan'], policy_names: ['Summer'] });
});
