// The register map of a CoolMaster with Daikin units: one ordinary block and one service block for each unit.
export const BLOCK_LENGTH = 16;
export const SERVICE_ADDRESS_OFFSET = 500;
export const OUTDOOR_ADDRESS = 1025;
export const OUTDOOR_BLOCK_START = 16_400;

const MODES = ['cool', 'heat', 'auto', 'dry', 'haux', 'fan'];
const FAN_SPEEDS = ['low', 'med', 'high', 'auto', 'top', 'vlow'];
const CONTACT_LOST = 0xffff;
const VRV4_TYPE_CODE = 8;

function encodeTenths(value) {
    return value === null ? 0xffff : Math.round(value * 10) & 0xffff;
}

function encodeText(text) {
    const bytes = Buffer.from(text.padEnd(4), 'ascii');
    return [bytes.readUInt16BE(0), bytes.readUInt16BE(2)];
}

/** A slow variation from -1 to 1 that differs by `phase`, as a control loop would cause. */
function getOscillation(time, phase) {
    return 0.7 * Math.sin(time / 9000 + phase) + 0.3 * Math.sin(time / 2300 + phase * 2);
}

export function getHoldingWords(unit) {
    const faultNumber = unit.errorCode ? 1 : 0;
    return [
        MODES.indexOf(unit.mode),
        FAN_SPEEDS.indexOf(unit.fan),
        encodeTenths(unit.setpoint),
        Number(unit.power),
        Number(unit.filterDirty),
        unit.louvre,
        encodeTenths(unit.roomTemperature),
        unit.reachable ? faultNumber : CONTACT_LOST,
        unit.lockBits,
        unit.limitWord,
        unit.coolLimitWord,
        unit.heatLimitWord,
    ];
}

export function getInputWords(unit, virtualAddress) {
    const unitId = 0x1100 + (virtualAddress % 100);
    const faultWords = encodeText(unit.errorCode ?? 'OK');
    return [unitId, encodeTenths(unit.roomTemperature), ...faultWords, encodeTenths(unit.setpoint)];
}

export function getCoilValues(unit) {
    return [unit.power, unit.filterDirty, false, unit.isInhibited];
}

export function getDiscreteValues(unit) {
    return [Boolean(unit.demand), !unit.reachable];
}

/** A unit that has lost capacity shows it as a refrigerant shortage would: an open valve and high superheat. */
export function getServiceWords(unit, virtualAddress, time) {
    const oscillation = getOscillation(time, virtualAddress);
    const room = unit.roomTemperature ?? 0;
    const capacityLoss = 1 - unit.capacity;
    const [liquidPipe, gasPipe, valveOpening] = {
        cool: [
            7.5 + oscillation,
            12.5 + oscillation * 1.5 + capacityLoss * 10,
            420 + oscillation * 70 + capacityLoss * 1500,
        ],
        heat: [
            37 + oscillation - capacityLoss * 10,
            58 + oscillation * 2 - capacityLoss * 15,
            1500 + oscillation * 120,
        ],
        null: [room - 1.5 + oscillation * 0.3, room - 0.8 + oscillation * 0.3, 0],
    }[unit.demand];
    return [
        ...[room, liquidPipe, gasPipe].map(encodeTenths),
        Math.round(valveOpening),
        unit.errorCode ? 1 : 0,
        Math.round(unit.setpoint),
        Number(unit.power) | (unit.demand ? 2 : 0),
    ];
}

export function getOutdoorWords(units, outdoorTemperature, time) {
    const runningUnits = units.filter((unit) => unit.demand);
    const load = runningUnits.length / units.length;
    const oscillation = getOscillation(time, 0);
    const isHeating = runningUnits.some((unit) => unit.demand === 'heat');
    return [
        VRV4_TYPE_CODE,
        1,
        20,
        encodeTenths(load > 0 ? 4 + load * 21 + oscillation : 0.4),
        encodeTenths(9 - load * 3 + oscillation * 0.4),
        isHeating ? 46 : Math.round(outdoorTemperature + 14),
        0,
        (isHeating ? 2 : 1) | (load > 0 ? 8 : 0),
    ];
}

/** A byte of 0 means no limit. */
function clampSetpoint(setpoint, limitWord) {
    return Math.min(Math.max(setpoint, (limitWord & 0xff) / 2), (limitWord >> 8) / 2 || Infinity);
}

/** Returns the changes that a write to a holding register makes, or null when the device refuses it. */
export function getHoldingChanges(unit, offset, word) {
    const changesByOffset = {
        0: unit.modes.includes(MODES[word]) && { mode: MODES[word] },
        1: unit.fanSpeeds.includes(FAN_SPEEDS[word]) && { fan: FAN_SPEEDS[word] },
        2: { setpoint: clampSetpoint(word / 10, unit.limitWord) },
        3: { power: word !== 0 && !unit.isInhibited },
        4: { filterDirty: false },
        5: word <= 6 && { louvre: word },
        8: { lockBits: word },
        9: { limitWord: word, setpoint: clampSetpoint(unit.setpoint, word) },
        10: { coolLimitWord: word },
        11: { heatLimitWord: word },
    };
    return changesByOffset[offset] || null;
}

export function getCoilChanges(unit, offset, value) {
    const inhibitChanges = value
        ? { isInhibited: true, power: false, powerBeforeInhibit: unit.power }
        : { isInhibited: false, power: unit.powerBeforeInhibit };
    const changesByOffset = {
        0: getHoldingChanges(unit, 3, Number(value)),
        1: { filterDirty: false },
        3: value === unit.isInhibited ? {} : inhibitChanges,
    };
    return changesByOffset[offset] ?? null;
}
