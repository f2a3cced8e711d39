import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { endGatewaySessions } from '../../src/gateways/gatewaySession.js';
import { closeOpenBuckets } from '../../src/statistics/storeBuckets.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { createClaimedGateway, createSite, createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { getUsage, listSamples, reportForMinutes } from '../support/usage.js';

const server = setUpTestServer();

beforeEach(() => {
    server.clock.setTime('2026-03-02T09:00:00Z');
});

test('shows 4.0 h for three hours of 60 minutes and two of 30', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 210);
    await reportForMinutes(server, bridge, 60, [{ power: false }]);
    await reportForMinutes(server, bridge, 30);

    const usage = await getUsage(viewer, { unit_id: unit.id, from: '2026-03-02', to: '2026-03-02' });

    expect((await listSamples(viewer, unit)).map((sample) => sample.on_minutes)).toEqual([
        60, 60, 60, 30, 30,
    ]);
    expect(usage.periods).toMatchObject([{ from: '2026-03-02', operating_hours: 4 }]);
});

test('includes the bucket that is still open', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);

    await reportForMinutes(server, bridge, 6);

    expect((await getUsage(viewer, { site_id: site.id })).totals.operating_hours).toBe(0.1);
});

test('counts nothing across a gap longer than 2 min', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 10);
    server.clock.advance(2 * MINUTE_MS + 1);

    await reportForMinutes(server, bridge, 10);

    expect(await listSamples(viewer, unit)).toMatchObject([{ on_minutes: 20, observed_minutes: 20 }]);
});

test("splits a night at the site's midnight", async () => {
    server.clock.setTime('2026-03-02T23:30:00+05:30');
    const { viewer, site, bridge } = await createSiteFixture(server, { timezone: 'Asia/Kolkata' });
    await reportForMinutes(server, bridge, 60);

    const { periods } = await getUsage(viewer, { site_id: site.id, from: '2026-03-02', to: '2026-03-03' });

    expect(periods.map((period) => period.operating_hours)).toEqual([0.5, 0.5]);
});

test("starts a sample on the site's full hour", async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server, { timezone: 'Asia/Kathmandu' });

    await reportForMinutes(server, bridge, 16);

    expect(await listSamples(viewer, unit)).toMatchObject([
        { hour: '2026-03-02T08:15:00.000Z', on_minutes: 15 },
        { hour: '2026-03-02T09:15:00.000Z', on_minutes: 1 },
    ]);
});

test('keeps the repeated hour at the end of summer time as two samples', async () => {
    server.clock.setTime('2026-10-25T00:00:00Z');
    const { viewer, unit, bridge } = await createSiteFixture(server);

    await reportForMinutes(server, bridge, 120);

    expect((await listSamples(viewer, unit)).map((sample) => sample.on_minutes)).toEqual([60, 60]);
});

test('starts weeks on Monday and clips them to the range', async () => {
    const { viewer, site } = await createSiteFixture(server);

    const usage = await getUsage(viewer, {
        site_id: site.id,
        from: '2026-02-26',
        to: '2026-03-04',
        interval: 'week',
    });

    expect(usage.periods).toMatchObject([
        { from: '2026-02-26', to: '2026-03-01' },
        { from: '2026-03-02', to: '2026-03-04' },
    ]);
});

test.each([
    ['day', '2026-02-19'],
    ['week', '2025-12-15'],
    ['month', '2025-10-01'],
])('starts the default range by %s on %s', async (interval, from) => {
    server.clock.setTime('2026-03-04T09:00:00Z');
    const { viewer, site } = await createSiteFixture(server);

    expect(await getUsage(viewer, { site_id: site.id, interval })).toMatchObject({ from, to: '2026-03-04' });
});

test('leaves a null setpoint out of both sides of the average', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 60, [{ setpoint: 24 }]);
    await reportForMinutes(server, bridge, 60, [{ setpoint: null }]);

    const { totals } = await getUsage(viewer, { site_id: site.id });

    expect(totals).toMatchObject({ operating_hours: 2, avg_setpoint: 24 });
});

test('weights the average setpoint by the time on', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 30, [{ setpoint: 20 }]);
    await reportForMinutes(server, bridge, 10, [{ setpoint: 24 }]);
    await reportForMinutes(server, bridge, 10, [{ setpoint: 30, power: false }]);

    expect((await getUsage(viewer, { site_id: site.id })).totals.avg_setpoint).toBe(21);
});

test('averages the room readings 21, 6550 and 23 to 22', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    for (const roomTemperature of [21, 6550, 23]) {
        await reportForMinutes(server, bridge, 2, [{ room_temp: roomTemperature }]);
    }

    expect((await getUsage(viewer, { site_id: site.id })).totals.avg_room_temp).toBe(22);
});

test('tells a day without data from a day switched off and a day before installation', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 10, [{ power: false }]);
    server.clock.advance(DAY_MS);

    const { periods } = await getUsage(viewer, { site_id: site.id, from: '2026-03-01' });

    expect(periods).toMatchObject([
        { operating_hours: null, coverage: null },
        { operating_hours: 0 },
        { operating_hours: null, coverage: 0 },
    ]);
});

test("reports coverage as the observed share of the units' time", async () => {
    const { viewer, site, bridge } = await createSiteFixture(server, { unitCount: 2 });
    await reportForMinutes(server, bridge, 20, [{ address: 'L1.100' }, { address: 'L1.101' }]);
    await reportForMinutes(server, bridge, 20, [{ address: 'L1.100' }]);

    const usage = await getUsage(viewer, { site_id: site.id });

    expect(usage.totals.coverage).toBe(0.75);
    expect(usage.units.map((unit) => unit.coverage)).toEqual([1, 0.5]);
});

test('lists the most used unit first', async () => {
    const { viewer, site, units, bridge } = await createSiteFixture(server, { unitCount: 2 });
    await reportForMinutes(server, bridge, 18, [{ address: 'L1.100', power: false }, { address: 'L1.101' }]);

    expect((await getUsage(viewer, { site_id: site.id })).units).toMatchObject([
        { unit_id: units[1].id, operating_hours: 0.3 },
        { unit_id: units[0].id, operating_hours: 0 },
    ]);
});

test('adds up the gateways of one site that close a bucket at once', async () => {
    server.clock.setTime('2026-03-02T09:14:00Z');
    const { admin, site, bridge } = await createSiteFixture(server);
    const others = await Promise.all([1, 2].map(() => createClaimedGateway(server, admin, site)));
    server.clock.advance(2 * MINUTE_MS);

    await Promise.all(
        [bridge, ...others.map((other) => other.bridge)].map(({ sendReport }) => sendReport([{}])),
    );

    expect((await getUsage(admin, { site_id: site.id })).totals.operating_hours).toBe(0.1);
});

test('keeps the usage of a decommissioned unit, and expects no more readings from it', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 18);
    await server.database.query(sql`UPDATE units SET gateway_id = NULL WHERE id = ${unit.id}`);
    server.clock.advance(HOUR_MS);

    const { units } = await getUsage(viewer, { unit_id: unit.id });

    expect(units).toMatchObject([{ operating_hours: 0.3, coverage: 1, is_active: false }]);
});

test('leaves the open bucket with the old site when a unit moves', async () => {
    const { admin, site, gateway, unit, bridge } = await createSiteFixture(server);
    const newSite = await createSite(admin, { name: 'Annex' });
    await reportForMinutes(server, bridge, 6);

    await server.database.runTransaction(async (transaction) => {
        await endGatewaySessions(transaction, [gateway.id]);
        await closeOpenBuckets(transaction, [unit.id], server.clock.getCurrentTime());
        await transaction.query(sql`UPDATE units SET site_id = ${newSite.id} WHERE id = ${unit.id}`);
    });

    expect((await getUsage(admin, { site_id: site.id, unit_id: unit.id })).totals.operating_hours).toBe(0.1);
    expect((await getUsage(admin, { site_id: newSite.id })).totals.operating_hours).toBeNull();
});
