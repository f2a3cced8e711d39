import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createBridge, startBridge, stopBridge } from '../bridge/src/bridge.js';
import { createCoolMasterDriver } from '../bridge/src/drivers/coolmaster/driver.js';
import { createDriver } from '../bridge/src/drivers/createDriver.js';
import { startCoolMasterEmulator } from './emulators/coolMasterEmulator.js';
import { startJsmodbusServer } from './emulators/jsmodbusServer.js';
import { startModbusEmulator } from './emulators/modbusEmulator.js';

const EQUIPMENT_BY_DRIVER = {
    coolmaster: {
        startEmulator: startCoolMasterEmulator,
        createEmulatorDriver: ({ host, port }) => createCoolMasterDriver({ host, port }),
    },
    modbus: {
        startEmulator: startModbusEmulator,
        createEmulatorDriver: (emulator) => createDriver(emulator.driverConfiguration),
    },
    // Plain registers, which the Modbus driver reads with the profile named in `configuration`.
    jsmodbus: {
        startEmulator: startJsmodbusServer,
        createEmulatorDriver: ({ host, port }, { configuration }) =>
            createDriver({ driver: 'modbus', host, port, ...configuration }),
    },
};

/**
 * Starts a real bridge in front of an emulator, in this process and on the server's clock.
 * `equipment` is `driver` (a key of EQUIPMENT_BY_DRIVER) plus that emulator's options.
 */
export async function startEmulatedGateway(server, { credentials, equipment, bridgeTiming }) {
    const { driver = 'coolmaster', ...emulatorOptions } = equipment;
    const { startEmulator, createEmulatorDriver } = EQUIPMENT_BY_DRIVER[driver];
    const getCurrentTime = () => server.clock.getCurrentTime().getTime();
    const emulator = await startEmulator({ ...emulatorOptions, getCurrentTime });
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'plenum-bridge-'));
    let bridge = null;

    async function powerOn() {
        if (bridge === null) {
            bridge = createBridge({
                driver: createEmulatorDriver(emulator, emulatorOptions),
                serverUrl: `${server.url.replace('http', 'ws')}/gateway`,
                serial: credentials.serial,
                secret: credentials.secret,
                dataDirectory,
                timing: bridgeTiming,
                getCurrentTime,
            });
            await startBridge(bridge);
        }
    }

    /** Stops the bridge. The equipment keeps running. */
    async function powerOff() {
        const runningBridge = bridge;
        bridge = null;
        if (runningBridge !== null) {
            await stopBridge(runningBridge);
        }
    }

    async function stop() {
        await powerOff();
        await emulator.stop();
        await rm(dataDirectory, { recursive: true, force: true });
    }

    await powerOn();
    return { ...credentials, emulator, isPoweredOn: () => bridge !== null, powerOn, powerOff, stop };
}
