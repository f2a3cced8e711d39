import supertest from 'supertest';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../src/time.js';
import { createSiteFixture } from './support/fixtures.js';
import { openCommand } from './support/gateways.js';
import { findSample } from './support/metrics.js';
import { findFreePort } from './support/ports.js';
import { setUpTestServer } from './support/testServer.js';

const metricsAddress = { host: '127.0.0.1', port: await findFreePort() };
const server = setUpTestServer({ config: { metricsAddress } });

async function getMetric(series) {
    const response = await supertest(`http://127.0.0.1:${metricsAddress.port}`).get('/metrics').expect(200);
    return findSample(response.text, series) ?? 0;
}

async function measureIncrease(series, action) {
    const initialValue = await getMetric(series);
    await action();
    return (await getMetric(series)) - initialValue;
}

test("serves no metrics on the API's port", async () => {
    await supertest(server.url).get('/metrics').expect(404);
});

test('counts a request under its path template', async () => {
    const { admin, unit } = await createSiteFixture(server);
    const series = 'plenum_request_duration_seconds_count{method="GET",route="/units/{unitId}",status="200"}';

    expect(await measureIncrease(series, () => admin.get(`/units/${unit.id}`))).toBe(1);
});

test('counts the readings of a report', async () => {
    const { bridge } = await createSiteFixture(server, { unitCount: 2 });
    const sendReport = () => bridge.sendReport([{ address: 'L1.100' }, { address: 'L1.101' }]);

    expect(await measureIncrease('plenum_ingest_readings_total', sendReport)).toBe(2);
});

test('counts an applied command', async () => {
    const { admin, unit, bridge } = await createSiteFixture(server);
    await openCommand(admin, unit);
    const command = await bridge.takeCommand();

    expect(
        await measureIncrease('plenum_commands_total{event="applied"}', () => bridge.sendResult(command)),
    ).toBe(1);
});

test('counts an expired command', async () => {
    const { admin, unit, bridge } = await createSiteFixture(server);
    await openCommand(admin, unit);
    await bridge.takeCommand();

    expect(
        await measureIncrease('plenum_commands_total{event="expired"}', () => server.advanceTime(MINUTE_MS)),
    ).toBe(1);
});

test('times each sweep', async () => {
    await server.runSweeps();

    expect(await getMetric('plenum_sweep_duration_seconds_count{sweep="deleteOldAlerts"}')).toBeGreaterThan(
        0,
    );
});

test("shows a pool's busy connections", async () => {
    const busyCount = await server.database.runTransaction(() =>
        getMetric('plenum_pool_clients{pool="requests",state="busy"}'),
    );

    expect(busyCount).toBeGreaterThan(0);
});
