import { join } from 'node:path';
import { MAX_UNITS_PER_GATEWAY } from './protocol.js';
import { readJsonFile, tryStorageOperation, writeJsonFileDurably } from './storage/jsonFiles.js';

function getAddressFile(bridge) {
    return join(bridge.dataDirectory, 'addresses.json');
}

function createUnit(address) {
    return { address, definition: null, reading: { address, reachable: false }, reportedReading: null };
}

/**
 * Returns the units by address. Addresses persist, so that a bridge that starts while its device is down still
 * reports every known unit as unreachable.
 */
export function loadUnits(bridge) {
    const addresses = readJsonFile(getAddressFile(bridge), bridge.logger) ?? [];
    return new Map(addresses.map((address) => [address, createUnit(address)]));
}

export function saveAddresses(bridge) {
    tryStorageOperation(bridge.logger, () =>
        writeJsonFileDurably(getAddressFile(bridge), [...bridge.units.keys()]),
    );
}

/** Keeps the newest reading of a unit. An address becomes a unit with its first reachable reading. */
export function storeReading(bridge, reading) {
    const { units } = bridge;
    if (!units.has(reading.address)) {
        if (!reading.reachable) {
            return;
        }
        if (units.size >= MAX_UNITS_PER_GATEWAY) {
            bridge.logger.debug({ address: reading.address }, `more than ${MAX_UNITS_PER_GATEWAY} units`);
            return;
        }
        units.set(reading.address, createUnit(reading.address));
    }
    const unit = units.get(reading.address);
    if (unit.reading.reachable && !reading.reachable && !bridge.deviceErrorMessage) {
        const cause = bridge.driver.getFailureMessage?.(unit.address);
        bridge.logger.warn({ address: unit.address, cause }, 'the unit stopped answering');
    }
    unit.reading = reading;
}

export function removeUnreachableUnits(bridge) {
    for (const unit of bridge.units.values()) {
        if (!unit.reading.reachable) {
            bridge.units.delete(unit.address);
        }
    }
    saveAddresses(bridge);
}

/** A reachable unit is reported only once it has a definition, because the inventory must precede its reading. */
export function listReportableUnits(bridge) {
    return [...bridge.units.values()].filter((unit) => unit.definition || !unit.reading.reachable);
}
