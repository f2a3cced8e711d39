import fc from 'fast-check';
import { groupBy, mapValues, sumBy } from 'lodash-es';
import { DateTime } from 'luxon';
import sql, { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { addDuration, BUCKET_MS, EMPTY_TOTALS } from '../../src/statistics/buckets.js';
import { storeBuckets } from '../../src/statistics/storeBuckets.js';
import { TOTAL_SUMS } from '../../src/statistics/usageTables.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { getUsage } from '../support/usage.js';

const server = setUpTestServer();

const timezones = fc.constantFrom(
    'UTC',
    'Europe/Berlin',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Pacific/Auckland',
);
const readings = fc.record({
    power: fc.boolean(),
    setpoint: fc.option(fc.integer({ min: 16, max: 32 })),
    room_temp: fc.option(fc.integer({ min: -5, max: 35 })),
});

function sumTable(table, site) {
    return server.database.queryOne(
        sql`SELECT ${TOTAL_SUMS} FROM ${raw(table)} WHERE org_id = ${site.org_id}`,
    );
}

/** The API rounds hours to two decimals, and has null for no data. */
function expectHours(operatingHours, onMs) {
    expect(Math.abs((operatingHours ?? 0) - onMs / HOUR_MS)).toBeLessThan(0.0051);
}

test('every table holds the time between the readings, whether they arrive as current or as backlog', async () => {
    const steps = fc.array(fc.record({ reading: readings, delaySeconds: fc.integer({ min: 1, max: 150 }) }), {
        minLength: 6,
        maxLength: 30,
        size: 'max',
    });
    const property = fc.asyncProperty(
        timezones,
        steps,
        fc.boolean(),
        async (timezone, stepList, isBacklog) => {
            const startTime = DateTime.fromISO('2026-03-31T23:52', { zone: timezone }).toMillis();
            server.clock.setTime(startTime);
            const { site, bridge } = await createSiteFixture(server, { timezone });
            const reports = [{ time: startTime, reading: { power: true, setpoint: 24, room_temp: 25 } }];
            let expected = EMPTY_TOTALS;
            for (const { reading, delaySeconds } of stepList) {
                const previous = reports.at(-1);
                const delayMs = delaySeconds * SECOND_MS;
                expected = addDuration(expected, previous.reading, delayMs <= 2 * MINUTE_MS ? delayMs : 0);
                reports.push({ time: previous.time + delayMs, reading });
            }
            const lastReport = reports.at(-1);
            const isReplayed = isBacklog && lastReport.time - startTime > 2 * MINUTE_MS;

            for (const { time, reading } of isReplayed ? [lastReport] : reports) {
                server.clock.setTime(time);
                await bridge.sendReport([reading]);
            }
            for (const { time, reading } of isReplayed ? reports : []) {
                await bridge.sendReport([reading], { backlog: true, observed_at: time });
            }
            server.clock.advance(BUCKET_MS);
            await bridge.sendReport([{}]);

            const tables = [
                'unit_history',
                'usage_samples',
                'unit_usage_days',
                'unit_usage_months',
                'site_usage_days',
            ];
            for (const table of tables) {
                expect(mapValues(await sumTable(table, site), Number), table).toEqual(expected);
            }
        },
    );
    await fc.assert(property, { numRuns: 10 });
}, 60_000);

test('the periods and units of any range equal the hourly samples in it', async () => {
    const currentTime = new Date('2026-04-20T00:00:00Z');
    const dayCount = 88;
    const firstTime = currentTime.getTime() - dayCount * DAY_MS;
    const buckets = fc.array(
        fc.record({
            reading: readings,
            unitIndex: fc.nat(2),
            bucketIndex: fc.noBias(fc.nat((dayCount * DAY_MS) / BUCKET_MS - 1)),
        }),
        { minLength: 200, maxLength: 400 },
    );
    const dates = fc
        .noBias(fc.nat(dayCount))
        .map((day) => new Date(firstTime + day * DAY_MS).toISOString().slice(0, 10));
    const queries = fc.array(fc.tuple(dates, dates, fc.constantFrom('day', 'week', 'month')), {
        minLength: 8,
    });

    const property = fc.asyncProperty(
        timezones,
        buckets,
        queries,
        async (timezone, bucketList, queryList) => {
            server.clock.setTime(currentTime);
            const { viewer, site, units } = await createSiteFixture(server, { timezone, unitCount: 3 });
            const rows = bucketList.map(({ reading, unitIndex, bucketIndex }) => ({
                unit_id: units[unitIndex].id,
                site_id: site.id,
                bucket_start: firstTime + bucketIndex * BUCKET_MS,
                ...addDuration(EMPTY_TOTALS, reading, BUCKET_MS),
            }));
            await server.database.runTransaction((transaction) =>
                storeBuckets(transaction, rows, currentTime),
            );
            const samples = await server.database.query(
                sql`SELECT * FROM usage_samples WHERE site_id = ${site.id}`,
            );
            const samplesByDate = groupBy(samples, ({ hour }) =>
                DateTime.fromJSDate(hour, { zone: timezone }).toISODate(),
            );
            const listSamples = ({ from, to }) =>
                Object.entries(samplesByDate).flatMap(([date, list]) =>
                    date >= from && date <= to ? list : [],
                );

            for (const [firstDate, secondDate, interval] of queryList) {
                const [from, to] = [firstDate, secondDate].sort();
                const usage = await getUsage(viewer, { site_id: site.id, from, to, interval });
                const samplesByUnitId = groupBy(listSamples(usage), 'unit_id');

                expectHours(usage.totals.operating_hours, sumBy(listSamples(usage), 'on_ms'));
                for (const period of usage.periods) {
                    expectHours(period.operating_hours, sumBy(listSamples(period), 'on_ms'));
                }
                for (const { id } of units) {
                    const unitUsage = usage.units.find((unit) => unit.unit_id === id);
                    expectHours(unitUsage?.operating_hours, sumBy(samplesByUnitId[id], 'on_ms'));
                }
            }
        },
    );
    await fc.assert(property, { numRuns: 6 });
}, 60_000);
