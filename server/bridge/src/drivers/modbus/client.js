import { setTimeout as sleep } from 'node:timers/promises';
import ModbusRTU from 'modbus-serial';
import { DeviceError } from '../errors.js';

const READ_METHODS = {
    holding: 'readHoldingRegisters',
    input: 'readInputRegisters',
    coil: 'readCoils',
    discrete: 'readDiscreteInputs',
};

/** One slave gave no valid reply. `exceptionCode` is set when it answered with a Modbus exception. */
export class SlaveError extends DeviceError {
    constructor(slaveId, { message, modbusCode }) {
        super(`slave ${slaveId}: ${message}`);
        this.exceptionCode = modbusCode;
    }
}

export async function sleepUntil(time) {
    if (time > performance.now()) {
        await sleep(time - performance.now());
    }
}

/** Makes one request at a time. A missing or invalid reply closes the transport, which discards a late one. */
export function createModbusClient({ transport, timeoutMs }) {
    // Slaves that may still send the reply to an earlier request.
    const unsynchronizedSlaveIds = new Set();
    let client = null;
    let rejectRequest = null;
    let nextRequestTime = 0;

    async function disconnect() {
        const closingClient = client;
        client = null;
        rejectRequest?.(new Error('connection closed'));
        if (closingClient) {
            await transport.close(closingClient);
        }
    }

    async function connect() {
        await sleepUntil(nextRequestTime);
        if (client) {
            return;
        }
        const newClient = new ModbusRTU();
        client = newClient;
        for (const eventName of ['close', 'error']) {
            newClient.on(eventName, () => client === newClient && disconnect());
        }
        try {
            await transport.open(newClient);
        } catch (error) {
            await disconnect();
            throw error;
        }
    }

    /** An RTU reply names no request, so the serial port stays closed while a late one could arrive. */
    async function discardLateReplies() {
        await disconnect();
        nextRequestTime = performance.now() + (transport.hasTransactionIds ? 0 : timeoutMs);
    }

    async function sendRequest(slaveId, methodName, ...values) {
        await connect();
        let timer;
        try {
            return await new Promise((resolve, reject) => {
                rejectRequest = reject;
                timer = setTimeout(() => reject(new Error(`timeout after ${timeoutMs} ms`)), timeoutMs);
                client.setID(slaveId);
                client[methodName](...values).then(resolve, reject);
            });
        } catch (error) {
            if (error.modbusCode === undefined) {
                unsynchronizedSlaveIds.add(slaveId);
                await discardLateReplies();
            }
            throw new SlaveError(slaveId, error);
        } finally {
            clearTimeout(timer);
            rejectRequest = null;
            nextRequestTime = Math.max(nextRequestTime, performance.now() + transport.frameGapMs);
        }
    }

    /** Returns `count` words. A coil or a discrete input is a word of 0 or 1. */
    async function readWords(slaveId, { table, address, count }) {
        if (unsynchronizedSlaveIds.delete(slaveId) && !transport.hasTransactionIds) {
            // The first reply after a failure may still be the late one, and hold another unit's values.
            await sendRequest(slaveId, READ_METHODS[table], address, count);
            await discardLateReplies();
        }
        const { data } = await sendRequest(slaveId, READ_METHODS[table], address, count);
        if (data.length < count) {
            throw new SlaveError(slaveId, { message: `expected ${count} values, got ${data.length}` });
        }
        return data.slice(0, count).map(Number);
    }

    async function writeWords(slaveId, { table, address, words, writeFunction }) {
        if (table === 'coil') {
            await sendRequest(slaveId, 'writeCoil', address, words[0] !== 0);
        } else if (writeFunction === 6 && words.length === 1) {
            await sendRequest(slaveId, 'writeRegister', address, words[0]);
        } else {
            await sendRequest(slaveId, 'writeRegisters', address, words);
        }
    }

    return { connect, disconnect, readWords, writeWords };
}
