import { range } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSite, createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { getUsage, listHistory, listSamples, reportForMinutes } from '../support/usage.js';

const START_TIME = Date.parse('2026-03-02T09:00:00Z');
const server = setUpTestServer();

beforeEach(() => {
    server.clock.setTime(START_TIME);
});

/** A unit that was on at minute 0, and whose next current reading arrives at minute 20. */
async function createOutage(currentReading = {}) {
    const fixture = await createSiteFixture(server);
    server.clock.advance(20 * MINUTE_MS);
    await fixture.bridge.sendReport([currentReading]);
    return fixture;
}

async function replayMinutes(bridge, minutes, reading = {}) {
    for (const minute of minutes) {
        await bridge.sendReport([reading], { backlog: true, observed_at: START_TIME + minute * MINUTE_MS });
    }
}

test('fills an outage from the backlog', async () => {
    const { viewer, unit, bridge } = await createOutage();

    await replayMinutes(bridge, range(1, 12));
    await replayMinutes(bridge, range(12, 20), { power: false });

    expect(await listSamples(viewer, unit)).toMatchObject([{ on_minutes: 12, observed_minutes: 20 }]);
});

test('divides the backlog of a gateway that moved while offline between its two sites', async () => {
    const { admin, site, gateway } = await createSiteFixture(server);
    const newSite = await createSite(admin, { name: 'Annex' });
    server.clock.advance(12 * MINUTE_MS);
    await admin.post(`/gateways/${gateway.id}/move`, { site_id: newSite.id }).expect(200);
    server.clock.advance(7 * MINUTE_MS);
    const bridge = await connectFakeBridge(server, gateway);
    await bridge.sendReport([{}]);

    await replayMinutes(bridge, range(1, 19, 2));

    const usages = await Promise.all([site, newSite].map(({ id }) => getUsage(admin, { site_id: id })));
    expect(usages.map(({ totals }) => totals.operating_hours)).toEqual([0.2, 0.1]);
});

test('fills the temperature history from the backlog', async () => {
    const { viewer, unit, bridge } = await createOutage();

    await replayMinutes(bridge, range(1, 20), { room_temp: 28 });

    expect((await listHistory(viewer, unit)).at(-1)).toMatchObject({
        avg_room_temp: 28,
        observed_minutes: 5,
    });
});

test('counts a backlog once when another stream repeats it', async () => {
    const { viewer, unit, gateway, bridge } = await createOutage();
    await replayMinutes(bridge, range(1, 10));

    await replayMinutes(await connectFakeBridge(server, gateway), [...range(1, 20), ...range(1, 20)]);

    expect(await listSamples(viewer, unit)).toMatchObject([{ on_minutes: 20, observed_minutes: 20 }]);
});

test('applies a switch-off in the last 2 min of the outage', async () => {
    const { viewer, unit, bridge } = await createOutage();

    await replayMinutes(bridge, range(1, 19));
    await replayMinutes(bridge, [19], { power: false });

    expect(await listSamples(viewer, unit)).toMatchObject([{ on_minutes: 19, observed_minutes: 20 }]);
});

test('counts nothing across a gap inside the backlog', async () => {
    const { viewer, unit, bridge } = await createOutage();

    await replayMinutes(bridge, [2, 4, 16, 18]);

    expect(await listSamples(viewer, unit)).toMatchObject([{ observed_minutes: 8 }]);
});

test('ignores a backlog of a time that current readings covered', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);
    await reportForMinutes(server, bridge, 20);

    await replayMinutes(bridge, range(1, 20), { power: false });

    expect(await listSamples(viewer, unit)).toMatchObject([{ on_minutes: 20, observed_minutes: 20 }]);
});

test('takes the backlog of a unit that is unreachable when its gateway returns', async () => {
    const { viewer, unit, bridge } = await createOutage({ reachable: false });
    await replayMinutes(bridge, range(1, 20));

    await bridge.sendReport([{}]);

    expect(await listSamples(viewer, unit)).toMatchObject([{ on_minutes: 20, observed_minutes: 20 }]);
});

test('fills an earlier outage after a second one interrupted the replay', async () => {
    const { viewer, unit, bridge } = await createOutage();
    await replayMinutes(bridge, range(1, 10));
    server.clock.advance(10 * MINUTE_MS);
    await bridge.sendReport([{}]);

    await replayMinutes(bridge, range(8, 30));

    expect(await listSamples(viewer, unit)).toMatchObject([{ on_minutes: 30, observed_minutes: 30 }]);
});
