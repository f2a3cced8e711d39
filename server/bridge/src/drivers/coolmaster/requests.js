import { CommandError, DeviceError, NO_UNIT_REPLY_REASON } from '../errors.js';
import { parseStatusLine, UNIT_ID_PATTERN } from './lineParsers.js';

export function formatUnitCommand(verb, address, ...values) {
    if (!UNIT_ID_PATTERN.test(address)) {
        throw new TypeError(`address must match ${UNIT_ID_PATTERN}, got ${JSON.stringify(address)}`);
    }
    return [verb, address, ...values].join(' ');
}

export async function sendWriteCommand(connection, command) {
    const { exitCode } = await connection.sendCommand(command);
    if (!exitCode.isSuccess) {
        throw new CommandError(exitCode.reason);
    }
}

/** Returns the data lines, or none when the device refuses `command`. */
export async function readOptionalLines(connection, command) {
    const { lines, exitCode } = await connection.sendCommand(command);
    return exitCode.isSuccess ? lines : [];
}

/** A reply of the wrong shape may belong to an earlier command, so the connection cannot be used further. */
export function rejectReply(connection, command, lines) {
    connection.disconnect();
    throw new DeviceError(`unexpected reply to "${command}": ${JSON.stringify(lines).slice(0, 200)}`);
}

/** Returns the status of one unit, or null when the device has lost it. */
export async function readUnitStatus(connection, address) {
    const command = formatUnitCommand('ls2', address);
    const { lines, exitCode } = await connection.sendCommand(command);
    if (!exitCode.isSuccess) {
        return null;
    }
    const status = lines.map(parseStatusLine).find((candidate) => candidate?.reading.address === address);
    return status ?? rejectReply(connection, command, lines);
}

export async function requireUnitStatus(connection, address) {
    const status = await readUnitStatus(connection, address);
    if (!status) {
        throw new CommandError(NO_UNIT_REPLY_REASON);
    }
    return status;
}

/** Returns the readings of all units. The device sometimes drops lines, so a damaged reply is requested again. */
export async function readAllReadings(connection) {
    const readings = new Map();
    for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
        const { lines, exitCode } = await connection.sendCommand('ls2');
        if (!exitCode.isSuccess && exitCode.reason !== NO_UNIT_REPLY_REASON) {
            throw new DeviceError(`the device refused "ls2": ${exitCode.text}`);
        }
        const statuses = lines.map(parseStatusLine);
        statuses.filter(Boolean).forEach(({ reading }) => readings.set(reading.address, reading));
        if (statuses.length > 0 && statuses.every(Boolean)) {
            break;
        }
    }
    return [...readings.values()];
}
