import { createCoolMasterDriver } from './coolmaster/driver.js';
import { createModbusDriver } from './modbus/driver.js';
import { createSerialTransport, createTcpTransport } from './modbus/transports.js';
import { resolveUnits } from './modbus/unitConfiguration.js';

const DEFAULT_MODBUS_TIMEOUT_MS = 1000;

/**
 * What the bridge needs from equipment. Readings and definitions have the form of the gateway protocol, and no
 * vendor's words cross this interface. The bridge makes one call at a time, `disconnect` aside, and validates
 * values before a write. A method throws DeviceError when the device fails and CommandError when it refuses.
 *
 * @typedef {object} Driver
 * @property {string} model
 * @property {number} readBackTimeoutMs How long the equipment may take to show a write.
 * @property {() => Promise<void>} connect Does nothing when connected. The other methods connect as needed.
 * @property {() => Promise<void>} disconnect Also fails a call in progress.
 * @property {() => AsyncGenerator<object[]>} pollUnits Yields readings in batches. Commands run between batches.
 * @property {(address: string) => Promise<object>} describeUnit
 * @property {(address: string) => Promise<object>} readUnit
 * @property {(address: string) => Promise<Record<string, string | null>>} readParameters
 * @property {(address: string, kind: string, value: string) => Promise<void>} writeControl
 * @property {(address: string, code: string, value: string) => Promise<void>} writeParameter
 * @property {(address: string) => string} [getFailureMessage] Why the last poll found the unit unreachable.
 */

function createModbusTransport(configuration, timeoutMs) {
    const { host, port, serial_port, baud_rate, parity, stop_bits } = configuration;
    return serial_port
        ? createSerialTransport({ path: serial_port, baudRate: baud_rate, parity, stopBits: stop_bits })
        : createTcpTransport({ host, port, timeoutMs });
}

/**
 * `configuration` has the keys of the configuration file. Paths of profiles are relative to `file`.
 * @returns {Driver}
 */
export function createDriver(configuration, file = 'configuration') {
    const { host, port, timeout_ms, read_back_timeout_ms: readBackTimeoutMs, setpoint_step } = configuration;
    if (configuration.driver === 'coolmaster') {
        return createCoolMasterDriver({
            host,
            port,
            timeoutMs: timeout_ms,
            readBackTimeoutMs,
            setpointStep: setpoint_step,
        });
    }
    const timeoutMs = timeout_ms ?? DEFAULT_MODBUS_TIMEOUT_MS;
    return createModbusDriver({
        transport: createModbusTransport(configuration, timeoutMs),
        units: resolveUnits(configuration, file),
        timeoutMs,
        readBackTimeoutMs,
    });
}
