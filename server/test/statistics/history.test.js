import sql, { raw } from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { getUsage, listHistory, reportForMinutes } from '../support/usage.js';

const server = setUpTestServer();

beforeEach(() => {
    server.clock.setTime('2026-03-02T09:00:00Z');
});

function countRows(table, unit) {
    return server.database.queryOne(sql`SELECT count(*) FROM ${table} WHERE unit_id = ${unit.id}`);
}

test('lists the last 24 h in 15-minute buckets, with nulls where readings are missing', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 15, [{ room_temp: 26, setpoint: 22 }]);
    server.clock.advance(15 * MINUTE_MS);
    await reportForMinutes(server, bridge, 4, [{ room_temp: 23, setpoint: 22 }]);

    const history = await listHistory(viewer, unit);

    expect(history[0].time).toBe('2026-03-01T09:30:00.000Z');
    expect(history.slice(-3)).toMatchObject([
        { time: '2026-03-02T09:00:00.000Z', avg_room_temp: 26, avg_setpoint: 22 },
        { time: '2026-03-02T09:15:00.000Z', avg_room_temp: null, avg_setpoint: null },
        { time: '2026-03-02T09:30:00.000Z', avg_room_temp: 23, avg_setpoint: 22 },
    ]);
});

test('has a room temperature but no setpoint while the unit is off', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await reportForMinutes(server, bridge, 4, [{ power: false }]);

    expect((await listHistory(viewer, unit)).at(-1)).toMatchObject({ avg_room_temp: 25, avg_setpoint: null });
});

test.each([
    { table: 'unit_history', days: 7, count: 1 },
    { table: 'unit_history', days: 8, count: 0 },
    { table: 'usage_samples', days: 92, count: 1 },
    { table: 'usage_samples', days: 99, count: 0 },
])('holds $count rows of $table after $days days', async ({ table, days, count }) => {
    const { unit, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 16);

    await server.advanceTime(days * DAY_MS);

    expect(await countRows(raw(table), unit)).toEqual({ count });
});

test('deletes a gap 7 days after its end', async () => {
    const { unit, bridge } = await createSiteFixture(server);
    server.clock.advance(10 * MINUTE_MS);
    await bridge.sendReport([{}]);

    await server.advanceTime(7 * DAY_MS + 1);

    expect(await countRows(sql`usage_gaps`, unit)).toEqual({ count: 0 });
});

test('books the last bucket of a unit that returns after its partitions have expired', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 6);
    await server.advanceTime(200 * DAY_MS);

    await bridge.sendReport([{}]);

    expect((await getUsage(viewer, { site_id: site.id, from: '2026-03-02' })).totals.operating_hours).toBe(
        0.1,
    );
});
