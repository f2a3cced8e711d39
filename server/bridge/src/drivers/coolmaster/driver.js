import { convertToFahrenheit, roundToTenth } from '../temperature.js';
import { BRANDS } from './brands.js';
import { createConnection } from './connection.js';
import { FAN_SPEED_LETTERS, MODE_LETTERS, parseBrandCodes, parseProperties } from './lineParsers.js';
import { describeParameters, readParameters, writeParameter } from './parameters.js';
import {
    formatUnitCommand,
    readAllReadings,
    readOptionalLines,
    readUnitStatus,
    requireUnitStatus,
    sendWriteCommand,
} from './requests.js';

const DEFAULT_SETPOINT_LIMITS = { min: 16, max: 32 };
const DEFAULT_SETPOINT_STEP = 0.5;

async function readInstallation(connection) {
    return {
        brandCodes: parseBrandCodes(await readOptionalLines(connection, 'line')),
        properties: parseProperties(await readOptionalLines(connection, 'props')),
    };
}

async function formatControlCommand(connection, address, kind, value) {
    if (kind === 'fan') {
        return formatUnitCommand('fspeed', address, FAN_SPEED_LETTERS[value]);
    }
    if (kind === 'setpoint') {
        // The argument is in the device's display scale, which an installer can change at any time.
        const { isFahrenheit } = await requireUnitStatus(connection, address);
        const celsius = Number(value);
        return formatUnitCommand(
            'temp',
            address,
            isFahrenheit ? convertToFahrenheit(celsius) : roundToTenth(celsius),
        );
    }
    // The protocol's power values and modes are also the device's verbs.
    return formatUnitCommand(value, address);
}

/**
 * The driver for the ASCII protocol of CoolAutomation's CoolMaster interfaces.
 * @returns {import('../createDriver.js').Driver}
 */
export function createCoolMasterDriver({
    host,
    port = 10102,
    timeoutMs = 5000,
    readBackTimeoutMs = 10_000,
    setpointStep,
}) {
    const connection = createConnection({ host, port, timeoutMs });
    // Read once for all the units that one poll discovers.
    let installation = null;

    async function* pollUnits() {
        installation = null;
        yield await readAllReadings(connection);
    }

    async function describeUnit(address) {
        installation ??= await readInstallation(connection);
        const brand = BRANDS.get(installation.brandCodes.get(address.split('.')[0]));
        const {
            name,
            modes = Object.keys(MODE_LETTERS),
            fanSpeeds = Object.keys(FAN_SPEED_LETTERS),
            setpointLimits = DEFAULT_SETPOINT_LIMITS,
        } = installation.properties.get(address) ?? {};
        return {
            address,
            name,
            brand: brand?.name,
            modes,
            fan_speeds: fanSpeeds,
            setpoint_min: setpointLimits.min,
            setpoint_max: setpointLimits.max,
            setpoint_step: setpointStep ?? brand?.setpointStep ?? DEFAULT_SETPOINT_STEP,
            parameters: await describeParameters(connection, address),
        };
    }

    async function readUnit(address) {
        const status = await readUnitStatus(connection, address);
        return status?.reading ?? { address, reachable: false };
    }

    async function writeControl(address, kind, value) {
        await sendWriteCommand(connection, await formatControlCommand(connection, address, kind, value));
    }

    return {
        model: 'CoolMaster',
        readBackTimeoutMs,
        connect: connection.connect,
        disconnect: async () => connection.disconnect(),
        pollUnits,
        describeUnit,
        readUnit,
        readParameters: (address) => readParameters(connection, address),
        writeControl,
        writeParameter: (address, code, value) => writeParameter(connection, address, code, value),
    };
}
