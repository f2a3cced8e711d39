import { createEquipment } from './equipment.js';
import {
    BLOCK_LENGTH,
    getCoilChanges,
    getCoilValues,
    getDiscreteValues,
    getHoldingChanges,
    getHoldingWords,
    getInputWords,
    getOutdoorWords,
    getServiceWords,
    OUTDOOR_ADDRESS,
    OUTDOOR_BLOCK_START,
    SERVICE_ADDRESS_OFFSET,
} from './modbusRegisters.js';
import { startTcpServer } from './tcpServer.js';

const HEADER_LENGTH = 7;
const FUNCTIONS = {
    readCoils: 1,
    readDiscrete: 2,
    readHolding: 3,
    readInput: 4,
    writeCoil: 5,
    writeHolding: 6,
};
const EXCEPTIONS = { illegalFunction: 1, illegalAddress: 2, illegalValue: 3 };
const LIMITS_16_TO_32 = 0x4020;

const UNIT_DEFAULTS = {
    louvre: 4,
    lockBits: 0,
    limitWord: LIMITS_16_TO_32,
    coolLimitWord: LIMITS_16_TO_32,
    heatLimitWord: LIMITS_16_TO_32,
    isInhibited: false,
};

/** Returns the values from `address` to the end of its block. The unit at index n has the virtual address n + 1. */
function readBlock(equipment, functionCode, address) {
    const units = equipment.listUnits();
    const virtualAddress = Math.floor(address / BLOCK_LENGTH);
    const offset = address % BLOCK_LENGTH;
    const unit = units[virtualAddress - 1];
    const serviceUnit = units[virtualAddress - 1 - SERVICE_ADDRESS_OFFSET];

    if (unit) {
        const getValues = [getCoilValues, getDiscreteValues, getHoldingWords, getInputWords][
            functionCode - 1
        ];
        return getValues(unit, virtualAddress).slice(offset);
    }
    if (functionCode === FUNCTIONS.readInput && serviceUnit) {
        return getServiceWords(serviceUnit, virtualAddress, Date.now()).slice(offset);
    }
    if (functionCode === FUNCTIONS.readInput && address - offset === OUTDOOR_BLOCK_START) {
        return getOutdoorWords(units, equipment.getCurrentOutdoorTemperature(), Date.now()).slice(offset);
    }
    return [];
}

function encodeValues(functionCode, values) {
    const bytes =
        functionCode <= FUNCTIONS.readDiscrete
            ? [values.reduce((byte, value, index) => byte | (Number(value) << index), 0)]
            : values.flatMap((word) => [word >> 8, word & 0xff]);
    return Buffer.from([functionCode, bytes.length, ...bytes]);
}

function handleRequest(equipment, request) {
    const [functionCode] = request;
    const createException = (exceptionCode) => Buffer.from([functionCode | 0x80, exceptionCode]);
    if (!Object.values(FUNCTIONS).includes(functionCode) || request.length !== 5) {
        return createException(EXCEPTIONS.illegalFunction);
    }
    const [address, operand] = [request.readUInt16BE(1), request.readUInt16BE(3)];

    if (functionCode <= FUNCTIONS.readInput) {
        const values = readBlock(equipment, functionCode, address).slice(0, operand);
        return values.length < operand
            ? createException(EXCEPTIONS.illegalAddress)
            : encodeValues(functionCode, values);
    }
    const unit = equipment.listUnits()[Math.floor(address / BLOCK_LENGTH) - 1];
    if (!unit) {
        return createException(EXCEPTIONS.illegalAddress);
    }
    const changes =
        functionCode === FUNCTIONS.writeCoil
            ? getCoilChanges(unit, address % BLOCK_LENGTH, operand !== 0)
            : getHoldingChanges(unit, address % BLOCK_LENGTH, operand);
    if (!changes || unit.refusal) {
        return createException(EXCEPTIONS.illegalValue);
    }
    equipment.applyWrite(unit, changes);
    return request;
}

function handleConnection(equipment, socket) {
    let received = Buffer.alloc(0);
    const getFrameLength = () => Math.max(HEADER_LENGTH, HEADER_LENGTH - 1 + received.readUInt16BE(4));
    socket.on('data', (bytes) => {
        received = Buffer.concat([received, bytes]);
        while (received.length >= HEADER_LENGTH && received.length >= getFrameLength()) {
            const header = Buffer.from(received.subarray(0, HEADER_LENGTH));
            const reply = handleRequest(equipment, received.subarray(HEADER_LENGTH, getFrameLength()));
            received = received.subarray(getFrameLength());
            header.writeUInt16BE(reply.length + 1, 4);
            socket.write(Buffer.concat([header, reply]));
        }
    });
}

function createDriverConfiguration({ host, port }, units) {
    return {
        driver: 'modbus',
        host,
        port,
        profile: 'coolmaster-modbus',
        slave_id: 1,
        settings: { brand: 'Daikin', outdoor_address: OUTDOOR_ADDRESS },
        units: units.map(({ address, name }, index) => ({
            address,
            name,
            settings: { virtual_address: index + 1, service_address: index + 1 + SERVICE_ADDRESS_OFFSET },
        })),
    };
}

/**
 * Emulates the Modbus TCP interface of a CoolMaster with Daikin units and their service values, on a loopback
 * port. Each unit needs an `address`, which may be any text; equipment.js lists its other properties, and takes
 * the other options. `driverConfiguration` is the matching argument of the bridge's `createDriver`.
 */
export async function startModbusEmulator({ port, ...options }) {
    const equipment = createEquipment({ ...options, unitDefaults: UNIT_DEFAULTS });
    const server = await startTcpServer({
        port,
        handleConnection: (socket) => handleConnection(equipment, socket),
    });
    const { getUnit, listUnits, updateUnit } = equipment;
    return {
        ...server,
        getUnit,
        listUnits,
        updateUnit,
        driverConfiguration: createDriverConfiguration(server, options.units),
    };
}
