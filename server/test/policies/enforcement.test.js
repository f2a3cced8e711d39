import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { listAlerts, reportMinutesThenSweep } from '../support/alerts.js';
import { postCommand } from '../support/commands.js';
import { createSiteFixture, listAuditEntries } from '../support/fixtures.js';
import {
    createPolicy,
    createSchedule,
    listSystemCommands,
    reportAt,
    startMaintenance,
    startSecondServer,
} from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

beforeEach(() => server.clock.setTime('2026-03-02T10:00:00+01:00'));

async function createPolicyFixture(policyOverrides, options) {
    const fixture = await createSiteFixture(server, options);
    return { ...fixture, policy: await createPolicy(fixture.manager, fixture.site, policyOverrides) };
}

/** Reports `reading` as an external change, and advances the clock by a minute. */
async function holdReading(bridge, reading) {
    await bridge.sendReport([reading]);
    await reportMinutesThenSweep(server, bridge, 1, [reading]);
}

describe('limits of 20–26', () => {
    async function createExhaustedFixture() {
        const fixture = await createPolicyFixture();
        for (let correction = 0; correction < 3; correction += 1) {
            await holdReading(fixture.bridge, { setpoint: 28 });
            await fixture.bridge.sendResult(await fixture.bridge.takeCommand());
        }
        await holdReading(fixture.bridge, { setpoint: 28 });
        return fixture;
    }

    test('correct a setpoint from the wall controller after 60 s', async () => {
        const { unit, bridge } = await createPolicyFixture();
        await bridge.sendReport([{ setpoint: 28 }]);

        await server.advanceTime(59 * SECOND_MS);
        expect(await listSystemCommands(server, unit)).toEqual([]);

        await server.advanceTime(SECOND_MS);
        expect(await listSystemCommands(server, unit)).toEqual(['setpoint 26']);
    });

    test('audit a correction as made by the system', async () => {
        const { manager, bridge } = await createPolicyFixture();

        await holdReading(bridge, { setpoint: 17 });
        await bridge.sendResult(await bridge.takeCommand());

        expect(await listAuditEntries(manager, 'command.setpoint')).toMatchObject([
            {
                actor_type: 'system',
                policy_name: 'Offices',
                before: { setpoint: 17 },
                after: { setpoint: 20 },
            },
        ]);
    });

    test('correct once with two servers', async () => {
        const { unit, bridge } = await createPolicyFixture();
        const secondServer = await startSecondServer(server);
        await bridge.sendReport([{ setpoint: 28 }]);

        await Promise.all([server.advanceTime(MINUTE_MS), secondServer.runSweeps()]);

        expect(await listSystemCommands(server, unit)).toEqual(['setpoint 26']);
    });

    test.each([
        ['is off', { power: false, setpoint: 28 }],
        ['reports no setpoint', { mode: 'fan', setpoint: null }],
        ['rounds the maximum to 79 °F', { setpoint: 26.1 }],
    ])('leave a unit alone that %s', async (description, reading) => {
        const { unit, bridge } = await createPolicyFixture();

        await holdReading(bridge, reading);

        expect(await listSystemCommands(server, unit)).toEqual([]);
    });

    test('leave a unit alone whose reading is old', async () => {
        const { unit, bridge } = await createPolicyFixture();
        await bridge.sendReport([{ setpoint: 28 }]);
        await bridge.sendReport([{ reachable: false }]);

        await server.advanceTime(MINUTE_MS);

        expect(await listSystemCommands(server, unit)).toEqual([]);
    });

    test('wait until maintenance mode ends', async () => {
        const { unit, bridge } = await createPolicyFixture();
        await startMaintenance(server, unit, 2 * MINUTE_MS);

        await holdReading(bridge, { setpoint: 28 });
        expect(await listSystemCommands(server, unit)).toEqual([]);

        await holdReading(bridge, { setpoint: 28 });
        expect(await listSystemCommands(server, unit)).toEqual(['setpoint 26']);
    });

    test("still check users' commands in maintenance mode", async () => {
        const { manager, unit } = await createPolicyFixture();
        await startMaintenance(server, unit, HOUR_MS);

        await postCommand(manager, unit, 'setpoint', '28').expect(422);
    });

    test("let a guest's 24 hold until the next entry of a schedule at 21", async () => {
        const { manager, site, unit, bridge } = await createPolicyFixture();
        const action = { setpoint: 21 };
        await createSchedule(manager, site, [
            { time: '11:00', action },
            { time: '15:00', action },
        ]);
        await reportAt(server, bridge, '2026-03-02T11:00:00+01:00');
        await bridge.sendResult(await bridge.takeCommand());

        await holdReading(bridge, { setpoint: 24 });
        await reportAt(server, bridge, '2026-03-02T14:59:00+01:00', { setpoint: 24 });
        expect(await listSystemCommands(server, unit)).toEqual(['setpoint 21']);

        await reportAt(server, bridge, '2026-03-02T15:00:00+01:00', { setpoint: 24 });
        expect(await listSystemCommands(server, unit)).toEqual(['setpoint 21', 'setpoint 21']);
    });

    test('raise a warning instead of a fourth correction in an hour', async () => {
        const { manager, unit } = await createExhaustedFixture();

        expect(await listSystemCommands(server, unit)).toHaveLength(3);
        expect(await listAlerts(manager)).toMatchObject([
            { kind: 'policy_unenforced', severity: 'warning', state: 'open', unit_id: unit.id },
        ]);
    });

    test('correct again once the hour has passed', async () => {
        const { unit, bridge } = await createExhaustedFixture();

        await reportAt(server, bridge, '2026-03-02T11:01:00+01:00', { setpoint: 28 });

        expect(await listSystemCommands(server, unit)).toHaveLength(4);
    });

    test('clear the warning when the unit complies', async () => {
        const { manager, bridge } = await createExhaustedFixture();

        await holdReading(bridge, { setpoint: 25 });

        expect(await listAlerts(manager)).toMatchObject([{ state: 'cleared' }]);
    });

    test('count their corrections', async () => {
        const { manager, policy } = await createExhaustedFixture();

        const { body } = await manager.get(`/policies/${policy.id}`);

        expect(body.correction_count).toBe(3);
    });
});

test('corrects to a setpoint that a unit with whole degrees can take', async () => {
    const { unit, bridge } = await createPolicyFixture(
        { config: { min: 20, max: 25.5 } },
        { definition: { setpoint_step: 1 } },
    );

    await holdReading(bridge, { setpoint: 28 });

    expect(await listSystemCommands(server, unit)).toEqual(['setpoint 25']);
});

describe('a lock on heat', () => {
    const HEAT_ONLY = { type: 'mode_lock', config: { modes: ['heat'] } };

    test('corrects another mode', async () => {
        const { unit, bridge } = await createPolicyFixture(HEAT_ONLY);

        await holdReading(bridge, { mode: 'cool' });

        expect(await listSystemCommands(server, unit)).toEqual(['mode heat']);
    });

    test('raises a warning for a unit that cannot heat', async () => {
        const { manager, bridge } = await createPolicyFixture(HEAT_ONLY, { definition: { modes: ['cool'] } });

        await holdReading(bridge, { mode: 'cool' });

        expect(await listAlerts(manager)).toMatchObject([{ kind: 'policy_unenforced' }]);
    });
});
