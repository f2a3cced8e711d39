import { expect, test, vi } from 'vitest';
import { runExclusiveSweep } from '../../src/database/exclusiveSweep.js';
import { sampleParameters } from '../../src/parameters/parameterHistory.js';
import { MINUTE_MS } from '../../src/time.js';
import { createParameterFixture } from '../parameters/fixtures.js';
import { listAlerts } from '../support/alerts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Takes one sample in each bucket. An undefined value is a bucket in which the gateway does not report. */
async function getHistory(values, period) {
    const { bridge, reportValues, technician, unit } = await createParameterFixture(server);
    for (const value of values) {
        server.clock.advance(15 * MINUTE_MS);
        if (value !== undefined) {
            await reportValues({ F21: value });
            await bridge.sendReport([{}]);
        }
        await sampleParameters(server.runtime);
    }
    const response = await technician.get(`/units/${unit.id}/parameter-history`, { code: 'F21', period });
    return response.body;
}

async function getSnapshot(role) {
    const fixture = await createParameterFixture(server);
    await fixture.reportValues({ F21: '2500' });
    await fixture.bridge.sendReport([{ error_code: 'U4', room_temp: 27 }]);
    await fixture.reportValues({ F21: '100' });
    await fixture.bridge.sendReport([{ error_code: 'U4', room_temp: 20 }]);
    const [alert] = await listAlerts(fixture[role]);
    const response = await fixture[role].get(`/alerts/${alert.id}`).expect(200);
    return response.body.snapshot;
}

test('the history of a day has a gap where the unit did not report', async () => {
    const { points } = await getHistory(['100', undefined, '300'], 'day');

    expect(points.slice(-3).map((point) => point.value)).toEqual([100, null, 300]);
});

test('the history of a week keeps the extremes of its samples', async () => {
    expect(await getHistory(['100', '200', '600'], 'week')).toMatchObject({
        min: 100,
        max: 600,
        average: 300,
    });
});

test('the history leaves out a reported value that is not a number', async () => {
    expect(await getHistory(['n/a'], 'day')).toMatchObject({ min: null, max: null, average: null });
});

test('an alert keeps the state and the parameters from when it was raised', async () => {
    expect(await getSnapshot('technician')).toMatchObject({
        state: { room_temp: 27, error_code: 'U4' },
        parameters: [{ code: 'F21', value: '2500' }],
    });
});

test('a manager gets the snapshot without the parameters', async () => {
    expect(await getSnapshot('manager')).toMatchObject({ state: { room_temp: 27 }, parameters: null });
});

test('an exclusive sweep runs once in a period, however many callers there are', async () => {
    const callback = vi.fn();
    const runSweep = () => runExclusiveSweep(server.runtime, { name: 'test', periodMs: MINUTE_MS }, callback);

    await Promise.all([runSweep(), runSweep()]);
    await runSweep();

    expect(callback).toHaveBeenCalledOnce();
});
