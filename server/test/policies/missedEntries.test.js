import { beforeEach, expect, test } from 'vitest';
import { postCommand } from '../support/commands.js';
import { listAuditEntries } from '../support/fixtures.js';
import { createScheduleFixture, listSystemCommands, reportAt } from '../support/policyFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const OFF_AT_NOON = { time: '12:00', action: { power: false } };
const getSiteTime = (time) => `2026-03-02T${time}+01:00`;

beforeEach(() => server.clock.setTime(getSiteTime('10:00')));

/** The gateway reports at 10:00, and then only when a test makes it. */
function runSweepsAt(time) {
    server.clock.setTime(getSiteTime(time));
    return server.runSweeps();
}

async function listSkipReasons(member) {
    return (await listAuditEntries(member, 'schedule.skip')).map((entry) => entry.reason);
}

test('queues nothing while the gateway is offline', async () => {
    const { unit } = await createScheduleFixture(server, [OFF_AT_NOON]);

    await runSweepsAt('12:00');

    expect(await listSystemCommands(server, unit)).toEqual([]);
});

test('runs a missed entry when the gateway is back within the hour', async () => {
    const { unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await runSweepsAt('12:00');

    await reportAt(server, bridge, getSiteTime('12:59'));

    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

test('skips a missed entry after an hour', async () => {
    const { manager, unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await runSweepsAt('12:00');

    await reportAt(server, bridge, getSiteTime('13:00'));

    expect(await listSystemCommands(server, unit)).toEqual([]);
    expect(await listSkipReasons(manager)).toEqual(['it was missed by an hour or more']);
});

test('runs only the latest of two missed entries', async () => {
    const { manager, unit, bridge } = await createScheduleFixture(server, [
        OFF_AT_NOON,
        { time: '12:10', action: { setpoint: 21 } },
    ]);
    await runSweepsAt('12:00');
    await runSweepsAt('12:10');

    await reportAt(server, bridge, getSiteTime('12:20'));

    expect(await listSystemCommands(server, unit)).toEqual(['setpoint 21']);
    expect(await listSkipReasons(manager)).toEqual(['it was missed, and a later entry has come due']);
});

test('skips a missed entry after an external change of the unit', async () => {
    const { manager, unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await runSweepsAt('12:00');

    await reportAt(server, bridge, getSiteTime('12:20'), { setpoint: 22 });

    expect(await listSystemCommands(server, unit)).toEqual([]);
    expect(await listSkipReasons(manager)).toEqual(['it was missed, and someone has changed the unit since']);
});

test('runs an entry again whose command expired as the gateway went offline', async () => {
    const { unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await reportAt(server, bridge, getSiteTime('11:59:30'));
    await runSweepsAt('12:00');
    await runSweepsAt('12:05');

    await reportAt(server, bridge, getSiteTime('12:20'));

    expect(await listSystemCommands(server, unit)).toEqual(['power off', 'power off']);
});

test('skips a missed entry when a user has commanded the unit since', async () => {
    const { manager, unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await reportAt(server, bridge, getSiteTime('12:00'));
    await bridge.takeCommand();
    await runSweepsAt('12:01');

    await postCommand(manager, unit, 'fan', 'low').expect(201);
    await reportAt(server, bridge, getSiteTime('12:01:10'));

    expect(await listSkipReasons(manager)).toEqual(['it was missed, and someone has changed the unit since']);
});

test('does not repeat an entry that the equipment refused', async () => {
    const { unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await reportAt(server, bridge, getSiteTime('12:00'));
    await bridge.sendResult(await bridge.takeCommand(), { outcome: 'failed', reading: {} });

    await reportAt(server, bridge, getSiteTime('12:01'));

    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
});

test('drops a missed entry when its schedule is disabled', async () => {
    const { manager, policy, unit, bridge } = await createScheduleFixture(server, [OFF_AT_NOON]);
    await runSweepsAt('12:00');
    await manager.put(`/policies/${policy.id}`, { ...policy, enabled: false }).expect(200);

    await reportAt(server, bridge, getSiteTime('12:20'));

    expect(await listSystemCommands(server, unit)).toEqual([]);
});

test("runs only the latest entry after the server's own downtime", async () => {
    const { manager, unit, bridge } = await createScheduleFixture(server, [
        { time: '11:00', action: { setpoint: 21 } },
        OFF_AT_NOON,
    ]);

    await reportAt(server, bridge, getSiteTime('12:20'));

    expect(await listSystemCommands(server, unit)).toEqual(['power off']);
    expect(await listSkipReasons(manager)).toEqual(['it was missed, and a later entry has come due']);
});
