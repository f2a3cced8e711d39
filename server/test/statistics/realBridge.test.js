import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createBridge, startBridge, stopBridge } from '../../bridge/src/bridge.js';
import { createCoolMasterDriver } from '../../bridge/src/drivers/coolmaster/driver.js';
import { startCoolMasterEmulator } from '../../dev/emulators/coolMasterEmulator.js';
import { MINUTE_MS } from '../../src/time.js';
import { createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { listSamples } from '../support/usage.js';

const TIMING = {
    pollIntervalMs: 10,
    fullReportIntervalMs: 50,
    backlogIntervalMs: 10,
    reconnectMinDelayMs: 20,
};

const server = setUpTestServer();

/** Returns a function that runs the gateway's bridge, always on the same directory, while `callback` runs. */
async function createBridgeRunner(gateway, emulator) {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'plenum-bridge-'));
    onTestFinished(() => rm(dataDirectory, { recursive: true }));

    return async function runBridge({ isOnline }, callback) {
        const bridge = createBridge({
            driver: createCoolMasterDriver({ host: emulator.host, port: emulator.port }),
            // The server refuses an upgrade on any other path.
            serverUrl: `${server.url.replace('http', 'ws')}/${isOnline ? 'gateway' : 'unavailable'}`,
            serial: gateway.serial,
            secret: gateway.secret,
            dataDirectory,
            timing: TIMING,
            getCurrentTime: () => server.clock.getCurrentTime().getTime(),
        });
        await startBridge(bridge);
        try {
            await callback(bridge.reportBuffer);
        } finally {
            await stopBridge(bridge);
        }
    };
}

/** Waits for a buffered report with this power state, then moves the clock on, for each minute. */
async function bufferMinutes(reportBuffer, minuteCount, power) {
    for (let minute = 0; minute < minuteCount; minute += 1) {
        await expect
            .poll(() => reportBuffer.read(reportBuffer.listSequences().at(-1)))
            .toMatchObject({ observed_at: server.clock.getCurrentTime().getTime(), readings: [{ power }] });
        server.clock.advance(MINUTE_MS);
    }
}

test('counts an outage once, although the bridge restarts during it and at its end', async () => {
    const { viewer, gateway, unit } = await createSiteFixture(server);
    const emulator = await startCoolMasterEmulator({ units: [{ address: unit.address }], timeScale: 0 });
    onTestFinished(() => emulator.stop());
    const runBridge = await createBridgeRunner(gateway, emulator);
    const waitForReplay = (reportBuffer) => expect.poll(() => reportBuffer.listSequences()).toEqual([]);

    await runBridge({ isOnline: false }, (reportBuffer) => bufferMinutes(reportBuffer, 12, true));
    emulator.updateUnit(unit.address, { power: false });
    await runBridge({ isOnline: false }, (reportBuffer) => bufferMinutes(reportBuffer, 8, false));
    await runBridge({ isOnline: true }, waitForReplay);

    expect(await listSamples(viewer, unit)).toMatchObject([{ on_minutes: 12, observed_minutes: 20 }]);
});
