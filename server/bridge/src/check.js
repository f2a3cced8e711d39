import { once } from 'node:events';
import { closeServerSocket, describeSocketError, openServerSocket } from './serverConnection.js';
import { DEFAULT_TIMING } from './timing.js';

function formatTemperature(celsius) {
    return celsius === null ? '-' : `${celsius.toFixed(1)} °C`;
}

async function createUnitRow(driver, reading) {
    if (!reading.reachable) {
        return [reading.address, `no reply (${driver.getFailureMessage(reading.address)})`];
    }
    const definition = await driver.describeUnit(reading.address);
    return [
        reading.address,
        definition.name ?? '-',
        { true: 'on', false: 'off', null: '-' }[reading.power],
        reading.mode ?? '-',
        formatTemperature(reading.setpoint),
        formatTemperature(reading.room_temp),
        reading.fan ?? '-',
        reading.error_code ?? '-',
        String(definition.parameters.length),
    ];
}

function formatTable(rows) {
    // The last cell of a row sets no width, so that the message of an unreachable unit can span the columns.
    const widths = rows[0].map((heading, index) =>
        Math.max(0, ...rows.map((row) => row.slice(0, -1)[index]?.length ?? 0)),
    );
    return rows.map((row) => `  ${row.map((cell, index) => cell.padEnd(widths[index])).join('  ')}`);
}

async function checkDevice(driver, printLine) {
    try {
        const rows = [['Address', 'Name', 'Power', 'Mode', 'Setpoint', 'Room', 'Fan', 'Fault', 'Parameters']];
        let reachableCount = 0;
        for await (const readings of driver.pollUnits()) {
            for (const reading of readings) {
                rows.push(await createUnitRow(driver, reading));
                reachableCount += Number(reading.reachable);
            }
        }
        const unitCount = rows.length - 1;
        const isPassed = unitCount > 0 && reachableCount === unitCount;
        printLine(`Device: ${isPassed ? 'OK' : 'FAILED'}, ${reachableCount} of ${unitCount} units answer`);
        formatTable(rows).forEach((line) => printLine(line));
        return isPassed;
    } catch (error) {
        printLine(`Device: FAILED, ${error.message}`);
        return false;
    } finally {
        await driver.disconnect();
    }
}

/** Sends no handshake, which would replace the connection of a running bridge. */
async function checkServer({ serverUrl, serial, secret }, printLine) {
    const socket = openServerSocket({
        serverUrl,
        serial,
        secret,
        timeoutMs: DEFAULT_TIMING.handshakeTimeoutMs,
    });
    try {
        await once(socket, 'open');
    } catch (error) {
        printLine(`Server: FAILED, ${describeSocketError(error)}`);
        return false;
    }
    await closeServerSocket(socket);
    printLine(`Server: OK, ${serverUrl} accepts the credentials of ${serial}`);
    return true;
}

/** Tests the device and the server without writing to either. Returns whether both passed. */
export async function checkInstallation({ driver, serverUrl, serial, secret, printLine }) {
    const isDevicePassed = await checkDevice(driver, printLine);
    const isServerPassed = await checkServer({ serverUrl, serial, secret }, printLine);
    return isDevicePassed && isServerPassed;
}
