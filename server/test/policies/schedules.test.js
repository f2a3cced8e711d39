import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { getUnit, listAuditEntries } from '../support/fixtures.js';
import {
    createPolicy,
    createSchedule,
    createScheduleFixture,
    listSystemCommands,
    reportAt,
    startMaintenance,
    startSecondServer,
} from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const OFF_AT_NOON = { time: '12:00', action: { power: false } };
const ON_AT_NOON = { time: '12:00', action: { power: true } };

// The sites are in Europe/Berlin, and 2026-03-02 is a Monday.
const NOON = '2026-03-02T12:00:00+01:00';
beforeEach(() => server.clock.setTime('2026-03-02T10:00:00+01:00'));

test("runs an entry at the site's local time", async () => {
    const { unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON], {
        timezone: 'America/New_York',
    });

    await reportAt(server, bridge, '2026-03-02T11:59:59-05:00');
    expect(await listSystemCommands(server, unit)).toEqual([]);

    await reportAt(server, bridge, '2026-03-02T12:00:00-05:00');
    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

test('runs no entry on other weekdays', async () => {
    const { unit, bridge } = await createScheduleFixture(server, [{ ...OFF_AT_NOON, weekdays: [2, 7] }]);

    await reportAt(server, bridge, NOON);

    expect(await listSystemCommands(server, unit)).toEqual([]);
});

test('runs no entry whose time had passed when the schedule was saved', async () => {
    const { unit, bridge } = await createScheduleFixture(server, [{ ...OFF_AT_NOON, time: '09:59' }]);

    await reportAt(server, bridge, '2026-03-02T10:00:01+01:00');

    expect(await listSystemCommands(server, unit)).toEqual([]);
});

test('runs no entry of a disabled schedule', async () => {
    const { manager, policy, unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await manager.put(`/policies/${policy.id}`, { ...policy, enabled: false }).expect(200);

    await reportAt(server, bridge, NOON);

    expect(await listSystemCommands(server, unit)).toEqual([]);
});

test('audits a scheduled command as made by the system for its policy', async () => {
    const { manager, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);

    await reportAt(server, bridge, NOON);
    await bridge.sendResult(await bridge.takeCommand());

    expect(await listAuditEntries(manager, 'command.power')).toMatchObject([
        { actor_type: 'system', policy_name: 'Opening hours', result: 'ok' },
    ]);
});

test('sends only the values that the unit does not show yet', async () => {
    const action = { power: true, mode: 'cool', setpoint: 21, fan: 'low' };
    const { unit, bridge } = await createScheduleFixture(server, [{ time: '12:00', action }]);

    await reportAt(server, bridge, NOON, { power: true, mode: 'cool' });

    expect(await listSystemCommands(server, unit)).toEqual(['setpoint 21', 'fan low']);
});

test('picks values that the unit can take', async () => {
    const { unit, bridge } = await createScheduleFixture(
        server,
        [{ time: '12:00', action: { mode: 'dry', setpoint: 21.5 } }],
        {
            definition: { modes: ['cool', 'heat'], setpoint_step: 1 },
        },
    );

    await reportAt(server, bridge, NOON);

    expect(await listSystemCommands(server, unit)).toEqual(['setpoint 22']);
});

test('lets limits outrank a scheduled setpoint', async () => {
    const { manager, site, unit, bridge } = await createScheduleFixture(server, [
        { time: '12:00', action: { setpoint: 18 } },
    ]);
    await createPolicy(manager, site);

    await reportAt(server, bridge, NOON);

    expect(await listSystemCommands(server, unit)).toEqual(['setpoint 20']);
});

test('lets a lock outrank a scheduled mode', async () => {
    const { manager, site, unit, bridge } = await createScheduleFixture(server, [
        { time: '12:00', action: { mode: 'heat', fan: 'low' } },
    ]);
    await createPolicy(manager, site, { type: 'mode_lock', config: { modes: ['cool'] } });

    await reportAt(server, bridge, NOON);

    expect(await listSystemCommands(server, unit)).toEqual(['fan low']);
});

test('lets the newer of two simultaneous schedules decide a field', async () => {
    const { manager, site, unit, bridge } = await createScheduleFixture(server, [
        { time: '12:00', action: { setpoint: 21, fan: 'low' } },
    ]);
    await createSchedule(manager, site, [{ time: '12:00', action: { setpoint: 22 } }]);

    await reportAt(server, bridge, NOON);

    expect(await listSystemCommands(server, unit)).toEqual(['setpoint 22', 'fan low']);
});

test('skips a unit in maintenance mode', async () => {
    const { manager, unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await startMaintenance(server, unit, 4 * HOUR_MS);

    await reportAt(server, bridge, NOON);

    expect(await listSystemCommands(server, unit)).toEqual([]);
    expect(await listAuditEntries(manager, 'schedule.skip')).toMatchObject([
        { unit_id: unit.id, reason: 'the unit is in maintenance mode' },
    ]);
});

test("follows a change of the site's time zone", async () => {
    const { admin, site, unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await server.runSweeps();
    await admin.put(`/sites/${site.id}`, { name: site.name, timezone: 'Europe/Helsinki' }).expect(200);

    await reportAt(server, bridge, '2026-03-02T12:00:00+02:00');

    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

test("shows a unit's next action as limits will change it", async () => {
    const { manager, site, unit } = await createScheduleFixture(server, [
        { time: '12:00', action: { setpoint: 18 } },
    ]);
    await createPolicy(manager, site);

    const { policies } = await getUnit(manager, unit);

    expect(policies.next_action).toMatchObject({
        at: '2026-03-02T11:00:00.000Z',
        action: { setpoint: 20 },
        policy_name: 'Opening hours',
    });
});

describe('Sunday 02:30 in Europe/Berlin, with two servers', () => {
    test.each([
        { day: '2026-03-29', earlierTime: '00:59:59', dueTime: '01:00:00' },
        { day: '2026-10-25', earlierTime: '00:29:59', dueTime: '00:30:00' },
    ])('runs once on $day, at $dueTime UTC', async ({ day, earlierTime, dueTime }) => {
        server.clock.setTime(`${day}T00:00:00Z`);
        const { unit, bridge } = await createScheduleFixture(server, [
            { ...OFF_AT_NOON, weekdays: [7], time: '02:30' },
        ]);
        const secondServer = await startSecondServer(server);

        async function sweepBothAt(time) {
            server.clock.setTime(`${day}T${time}Z`);
            await bridge.sendReport([{ power: true }]);
            await Promise.all([server.runSweeps(), secondServer.runSweeps()]);
            return listSystemCommands(server, unit);
        }

        expect(await sweepBothAt(earlierTime)).toEqual([]);
        expect(await sweepBothAt(dueTime)).toEqual(['power off']);
        await bridge.sendResult(await bridge.takeCommand());
        expect(await sweepBothAt('01:30:00')).toEqual(['power off']);
    });
});

test('does not repeat an entry on a server that starts afterwards', async () => {
    const { unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await reportAt(server, bridge, NOON);

    await (await startSecondServer(server)).runSweeps();

    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

describe('during a schedule exception', () => {
    async function createExceptionFixture(entries) {
        const fixture = await createScheduleFixture(server, entries);
        const exception = { name: 'Spring break', start_date: '2026-03-02', end_date: '2026-03-04' };
        await fixture.manager.post(`/sites/${fixture.site.id}/schedule-exceptions`, exception).expect(201);
        return fixture;
    }

    test('skips an entry that switches units on', async () => {
        const { manager, unit, bridge } = await createExceptionFixture([ON_AT_NOON]);

        await reportAt(server, bridge, NOON, { power: false });

        expect(await listSystemCommands(server, unit)).toEqual([]);
        expect(await listAuditEntries(manager, 'schedule.skip')).toMatchObject([
            { unit_id: null, reason: 'the site is on holiday (Spring break)' },
        ]);
    });

    test('still switches units off', async () => {
        const { unit, bridge } = await createExceptionFixture([OFF_AT_NOON]);

        await reportAt(server, bridge, NOON);

        expect(await listSystemCommands(server, unit)).toEqual(['power off']);
    });

    test('shows the first switch-on after it as the next action', async () => {
        const { manager, policy } = await createExceptionFixture([ON_AT_NOON]);

        const { body } = await manager.get(`/policies/${policy.id}`);

        expect(body.next_action.at).toBe('2026-03-05T11:00:00.000Z');
    });
});
