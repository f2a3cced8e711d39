import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { stringify as stringifyYaml } from 'yaml';
import { startCoolMasterEmulator } from '../../../dev/emulators/coolMasterEmulator.js';
import { createBridge, startBridge, stopBridge } from '../../src/bridge.js';
import { createCoolMasterDriver } from '../../src/drivers/coolmaster/driver.js';
import { CREDENTIALS, startScriptedServer } from './scriptedServer.js';

const TEST_TIMING = {
    pollIntervalMs: 20,
    subscribedParameterIntervalMs: 20,
    parameterReportGapMs: 0,
    backlogIntervalMs: 5,
    reconnectMinDelayMs: 10,
    reconnectMaxDelayMs: 40,
};

export function createTemporaryDirectory() {
    const directory = mkdtempSync(join(tmpdir(), 'plenum-bridge-'));
    onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}

/** Writes `content`, text or an object, to a new file and returns its path. */
export function writeYamlFile(content, directory = createTemporaryDirectory(), fileName = 'bridge.yaml') {
    const file = join(directory, fileName);
    writeFileSync(file, typeof content === 'string' ? content : stringifyYaml(content));
    return file;
}

export function createRecordingLogger() {
    const lines = [];
    return { lines, logger: pino({}, { write: (line) => lines.push(JSON.parse(line).msg) }) };
}

/** Two units, L1.100 and L1.101: on, cooling to 22 °C, in rooms at a constant 24 °C. */
export async function startEmulator(options = {}) {
    const units = [{ address: 'L1.100' }, { address: 'L1.101' }];
    const emulator = await startCoolMasterEmulator({ units, timeScale: 0, ...options });
    onTestFinished(emulator.stop);
    return emulator;
}

export function createTestDriver({ host, port }, options = {}) {
    const driver = createCoolMasterDriver({ host, port, readBackTimeoutMs: 100, ...options });
    onTestFinished(driver.disconnect);
    return driver;
}

export async function startTestBridge({
    server,
    timing,
    dataDirectory = createTemporaryDirectory(),
    ...options
}) {
    const bridge = createBridge({
        ...CREDENTIALS,
        serverUrl: server.url,
        dataDirectory,
        timing: { ...TEST_TIMING, ...timing },
        ...options,
    });
    await startBridge(bridge);
    onTestFinished(() => stopBridge(bridge));
    return bridge;
}

/** An emulator, a bridge and a server. With a claimed gateway it resolves after the first report. */
export async function startSystem({ emulatorOptions, driverOptions, serverBehavior, ...bridgeOptions } = {}) {
    const emulator = await startEmulator(emulatorOptions);
    const server = await startScriptedServer(serverBehavior);
    const driver = createTestDriver(emulator, driverOptions);
    const bridge = await startTestBridge({ server, driver, ...bridgeOptions });
    if (server.behavior.isClaimed && server.behavior.isOnline && server.behavior.answersHandshake) {
        await server.waitForMessage('report');
    }
    return { emulator, server, bridge };
}

/** Starts a bridge on the data directory and the device of the stopped `bridge`. */
export function startSuccessorBridge(bridge, server) {
    return startTestBridge({ server, driver: bridge.driver, dataDirectory: bridge.dataDirectory });
}

export async function pollReadings(driver) {
    const readings = [];
    for await (const batch of driver.pollUnits()) {
        readings.push(...batch);
    }
    return readings;
}
