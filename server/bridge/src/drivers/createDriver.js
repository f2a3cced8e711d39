import { createCoolMasterDriver } from './coolmaster/driver.js';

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
 */

/** @returns {Driver} */
export function createDriver(configuration) {
    const { host, port, timeout_ms, read_back_timeout_ms, setpoint_step } = configuration;
    return createCoolMasterDriver({
        host,
        port,
        timeoutMs: timeout_ms,
        readBackTimeoutMs: read_back_timeout_ms,
        setpointStep: setpoint_step,
    });
}
