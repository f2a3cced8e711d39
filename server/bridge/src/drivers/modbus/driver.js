import { CommandError } from '../errors.js';
import { getPlausibleTemperature } from '../temperature.js';
import { createModbusClient, SlaveError } from './client.js';
import { decodeField, decodeRawValue } from './fieldCodec.js';
import { readFields, readOptionalFields } from './fieldReads.js';
import { writeField } from './fieldWrites.js';
import { createUnitDefinition } from './unitDefinition.js';
import { createUnitMap } from './unitMap.js';

const MAX_MODEL_LENGTH = 60;

function decodeFields(fields, wordsByField) {
    return Object.fromEntries(
        fields.map((field) => [field.code, decodeField(field, wordsByField.get(field))]),
    );
}

/** Returns the values of `fields` by code, or null when the interface reports that it has lost the unit. */
async function readIfReachable(client, unit, fields) {
    const conditions = unit.map.unreachableConditions;
    const wordsByField = await readFields(client, unit, [...conditions, ...fields]);
    const isLost = conditions.some(
        (field) => decodeRawValue(field, wordsByField.get(field)) === field.equals,
    );
    return isLost ? null : decodeFields(fields, wordsByField);
}

async function readStatus(client, unit) {
    // Detected settings are read once, and only from a unit that answers, since a lost unit's registers are stale.
    if (!unit.isDetected && unit.map.detectionFields.length > 0) {
        const detectedSettings = await readIfReachable(client, unit, unit.map.detectionFields);
        if (!detectedSettings) {
            return null;
        }
        unit.map = createUnitMap(unit.profile, { ...unit.settings, ...detectedSettings });
        unit.isDetected = true;
    }
    return readIfReachable(client, unit, unit.map.statusFields);
}

function createReading(address, status) {
    if (!status) {
        return { address, reachable: false };
    }
    return {
        address,
        reachable: true,
        power: status.power ?? null,
        mode: status.mode ?? null,
        setpoint: getPlausibleTemperature(status.setpoint),
        room_temp: getPlausibleTemperature(status.room_temp),
        fan: status.fan ?? null,
        error_code: status.error_code || null,
        filter_dirty: status.filter_dirty ?? null,
    };
}

/** A unit that answered its last poll gets a second attempt, so that one damaged frame does not lose it. */
async function pollUnit(client, unit) {
    const wasReachable = unit.isReachable;
    unit.isReachable = false;
    try {
        const reading = createReading(unit.address, await readStatus(client, unit));
        unit.isReachable = reading.reachable;
        unit.failureMessage = reading.reachable ? null : 'the interface has lost the unit';
        return reading;
    } catch (error) {
        if (!(error instanceof SlaveError)) {
            throw error;
        }
        unit.failureMessage = error.message;
        return wasReachable ? pollUnit(client, unit) : createReading(unit.address, null);
    }
}

/**
 * The driver for Modbus devices that a profile describes. `units` comes from `resolveUnits`.
 * @returns {import('../createDriver.js').Driver}
 */
export function createModbusDriver({ transport, units: configuredUnits, timeoutMs, readBackTimeoutMs }) {
    const client = createModbusClient({ transport, timeoutMs });
    const profiles = [...new Set(configuredUnits.map((unit) => unit.profile))];
    const units = new Map(
        configuredUnits.map((unit) => [
            unit.address,
            { ...unit, map: createUnitMap(unit.profile, unit.settings), writeTimes: new Map() },
        ]),
    );

    async function* pollUnits() {
        for (const unit of units.values()) {
            yield [await pollUnit(client, unit)];
        }
    }

    async function readParameters(address) {
        const unit = units.get(address);
        const { parameters } = unit.map;
        const values = decodeFields(parameters, await readOptionalFields(client, unit, parameters));
        return Object.fromEntries(
            Object.entries(values).map(([code, value]) => [code, value?.toString() ?? null]),
        );
    }

    async function writeValue(address, fieldListName, code, value) {
        const unit = units.get(address);
        const field = unit.map[fieldListName].find((candidate) => candidate.code === code);
        if (!field) {
            throw new CommandError('the unit does not support this');
        }
        await writeField(client, unit, field, value);
    }

    return {
        model: profiles
            .map((profile) => profile.model)
            .join(', ')
            .slice(0, MAX_MODEL_LENGTH),
        readBackTimeoutMs:
            readBackTimeoutMs ?? Math.max(...profiles.map((profile) => profile.read_back_timeout_ms)),
        connect: client.connect,
        disconnect: client.disconnect,
        pollUnits,
        describeUnit: async (address) => createUnitDefinition(units.get(address), units.get(address).map),
        readUnit: async (address) => createReading(address, await readStatus(client, units.get(address))),
        readParameters,
        writeControl: (address, kind, value) =>
            writeValue(address, 'statusFields', kind, kind === 'power' ? String(value === 'on') : value),
        writeParameter: (address, code, value) => writeValue(address, 'parameters', code, value),
        getFailureMessage: (address) => units.get(address).failureMessage,
    };
}
