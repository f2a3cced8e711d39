import { CommandError, NO_UNIT_REPLY_REASON } from '../errors.js';
import { sleepUntil } from './client.js';
import { encodeField, getBitMask } from './fieldCodec.js';

const EXCEPTION_REASONS = {
    1: 'the equipment does not support this',
    2: 'the equipment does not have this setting',
    3: 'the equipment refused the value',
    6: 'the equipment is busy',
    10: NO_UNIT_REPLY_REASON,
    11: NO_UNIT_REPLY_REASON,
};

async function readWord(client, unit, { table, address }) {
    const [word] = await client.readWords(unit.slaveId, { table, address, count: 1 });
    return word;
}

async function writeRegister(client, unit, { table, address }, words) {
    const { write_function: writeFunction, write_interval_ms: intervalMs } = unit.profile;
    await sleepUntil((unit.writeTimes.get(address) ?? -Infinity) + intervalMs);
    try {
        await client.writeWords(unit.slaveId, { table, address, words, writeFunction });
    } finally {
        unit.writeTimes.set(address, performance.now());
    }
}

/** Returns what a register holds, and what it would hold if it followed the unit's status. */
async function readRegisterState(client, unit, register) {
    const storedWord = await readWord(client, unit, register);
    const mirror = findMirror(unit, register);
    if (!mirror) {
        return { storedWord, currentWord: storedWord };
    }
    const statusWord = await readWord(client, unit, mirror.from);
    return { storedWord, currentWord: (statusWord & mirror.mask) | (mirror.set ?? 0) };
}

function findMirror(unit, { table, address }) {
    return unit.map.mirrors.find((mirror) => mirror.table === table && mirror.address === address);
}

async function synchronizeRegister(client, unit, register) {
    const { storedWord, currentWord } = await readRegisterState(client, unit, register);
    if (storedWord !== currentWord) {
        await writeRegister(client, unit, register, [currentWord]);
    }
}

/** Changes only the field's bits of its register. */
async function writeBits(client, unit, field, fieldWord) {
    const mask = getBitMask(field);
    const { storedWord, currentWord } = await readRegisterState(client, unit, field.write);
    if ((storedWord & mask) === fieldWord && (currentWord & mask) !== fieldWord) {
        // A mirrored register sends a command only when its value changes, so it must first take the status.
        await writeRegister(client, unit, field.write, [currentWord]);
    }
    await writeRegister(client, unit, field.write, [(currentWord & ~mask) | fieldWord]);
    if (field.write.pulse) {
        await writeRegister(client, unit, field.write, [currentWord & ~mask]);
    }
}

export async function writeField(client, unit, field, value) {
    const words = encodeField(field, value);
    try {
        for (const address of field.write.syncAddresses) {
            await synchronizeRegister(client, unit, { table: field.write.table, address });
        }
        if (field.bits || field.write.pulse || findMirror(unit, field.write)) {
            await writeBits(client, unit, field, words[0]);
        } else {
            await writeRegister(client, unit, field.write, words);
        }
    } catch (error) {
        if (error.exceptionCode === undefined) {
            throw error;
        }
        throw new CommandError(EXCEPTION_REASONS[error.exceptionCode] ?? 'the equipment refused the command');
    }
}
