import { onTestFinished } from 'vitest';
import { startJsmodbusServer } from '../../../dev/emulators/jsmodbusServer.js';
import { createDriver } from '../../src/drivers/createDriver.js';
import { pollReadings } from './fixtures.js';

/** Starts an independent Modbus server that stops with the test. */
export async function startModbusPeer(registers) {
    const peer = await startJsmodbusServer(registers);
    onTestFinished(peer.stop);
    return peer;
}

export function createModbusTestDriver({ host, port }, configuration) {
    const driver = createDriver({ driver: 'modbus', host, port, slave_id: 1, units: [{}], ...configuration });
    onTestFinished(driver.disconnect);
    return driver;
}

/** Starts a peer with `registers`, and polls it once with a driver for `configuration`. */
export async function pollModbusPeer(registers, configuration) {
    const peer = await startModbusPeer(registers);
    const driver = createModbusTestDriver(peer, configuration);
    const readings = await pollReadings(driver);
    return { peer, driver, readings, reading: readings[0] };
}
