import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createSiteFixture } from '../support/fixtures.js';
import { createPolicy, createSchedule, LIMITS } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const COLD_ENTRY = { weekdays: [1], time: '07:00', action: { setpoint: 18 } };

async function previewPolicy(member, site, overrides) {
    const request = { site_id: site.id, scope: 'site', ...LIMITS, ...overrides };
    return (await member.post('/policies/preview', request).expect(200)).body;
}

test('lists the running units that new limits would change', async () => {
    const { manager, site, units, bridge } = await createSiteFixture(server, { unitCount: 3 });
    await bridge.sendReport([
        { address: 'L1.101', setpoint: 18 },
        { address: 'L1.102', setpoint: 18, power: false },
    ]);

    expect(await previewPolicy(manager, site)).toMatchObject({
        unit_count: 3,
        changes: [{ unit_id: units[1].id, before: { setpoint: 18 }, after: { setpoint: 20 } }],
    });
});

test('lists the units that a shorter auto-off would switch off at once', async () => {
    const { manager, site } = await createSiteFixture(server);
    const policy = await createPolicy(manager, site, { type: 'auto_off', config: { minutes: 60 } });
    server.clock.advance(30 * MINUTE_MS);

    const { changes } = await previewPolicy(manager, site, { ...policy, config: { minutes: 20 } });

    expect(changes).toMatchObject([{ after: { power: false } }]);
});

test('names a conflicting policy', async () => {
    const { manager, site } = await createSiteFixture(server);
    await createPolicy(manager, site);

    const { conflict } = await previewPolicy(manager, site, { config: { min: 27, max: 30 } });

    expect(conflict).toContain('“Offices”');
});

test('finds no conflict between a policy and its own edit', async () => {
    const { manager, site } = await createSiteFixture(server);
    const { id } = await createPolicy(manager, site);

    const { conflict } = await previewPolicy(manager, site, { id, config: { min: 27, max: 30 } });

    expect(conflict).toBeNull();
});

test('warns of an entry that existing limits override', async () => {
    const { manager, site } = await createSiteFixture(server);
    await createPolicy(manager, site);

    const { warnings } = await previewPolicy(manager, site, {
        type: 'schedule',
        config: { entries: [COLD_ENTRY] },
    });

    expect(warnings).toEqual([expect.stringMatching(/07:00 entry .* “Offices”/)]);
});

test('warns of an existing entry that new limits override', async () => {
    const { manager, site } = await createSiteFixture(server);
    await createSchedule(manager, site, [COLD_ENTRY]);

    const { warnings } = await previewPolicy(manager, site);

    expect(warnings).toEqual([expect.stringMatching(/“Opening hours”, the 07:00 entry/)]);
});
