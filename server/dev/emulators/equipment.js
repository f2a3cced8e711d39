import { getOutdoorTemperature, simulateRoom } from './thermalModel.js';

const DEFAULT_UNIT = {
    power: true,
    mode: 'cool',
    setpoint: 22,
    fan: 'auto',
    roomTemperature: 24,
    errorCode: null,
    filterDirty: false,
    reachable: true,
    capacity: 1,
    heatGain: 0,
    demand: null,
    modes: ['cool', 'heat', 'fan', 'dry', 'auto'],
    fanSpeeds: ['low', 'med', 'high', 'auto'],
    // A write is acknowledged at once, and takes effect after this delay or, with ignoresWrites, never.
    writeDelayMs: 0,
    ignoresWrites: false,
};

/**
 * The units behind an emulated interface. The thermal model advances when they are accessed, so no timer runs.
 * `timeScale` is simulated seconds per real second; 0 keeps room temperatures constant.
 */
export function createEquipment({ units, unitDefaults, timeScale = 1, climate, getCurrentTime = Date.now }) {
    const unitsByAddress = new Map();
    let simulatedUntil = getCurrentTime();

    function addUnit(unit) {
        unitsByAddress.set(unit.address, { ...DEFAULT_UNIT, ...unitDefaults, ...unit });
    }

    function getCurrentOutdoorTemperature() {
        return getOutdoorTemperature(getCurrentTime(), climate);
    }

    function advanceSimulation() {
        const currentTime = getCurrentTime();
        const conditions = {
            elapsedSeconds: ((currentTime - simulatedUntil) / 1000) * timeScale,
            outdoorTemperature: getCurrentOutdoorTemperature(),
        };
        simulatedUntil = currentTime;
        for (const unit of unitsByAddress.values()) {
            Object.assign(unit, simulateRoom(unit, conditions));
        }
    }

    function listUnits() {
        advanceSimulation();
        return [...unitsByAddress.values()];
    }

    function getUnit(address) {
        const unit = listUnits().find((candidate) => candidate.address === address);
        if (!unit) {
            throw new RangeError(`the emulator has no unit with address ${address}`);
        }
        return unit;
    }

    /** Changes a unit from outside the protocol, as its wall controller or a fault would. */
    function updateUnit(address, changes) {
        Object.assign(getUnit(address), changes);
    }

    /** Applies a write that arrived over the protocol. */
    function applyWrite(unit, changes) {
        if (unit.ignoresWrites) {
            return;
        }
        if (unit.writeDelayMs > 0) {
            setTimeout(() => updateUnit(unit.address, changes), unit.writeDelayMs).unref();
        } else {
            Object.assign(unit, changes);
        }
    }

    units.forEach(addUnit);
    return { addUnit, listUnits, getUnit, updateUnit, applyWrite, getCurrentOutdoorTemperature };
}
