import { CommandError } from '../errors.js';
import { parseLocks } from './lineParsers.js';
import { formatUnitCommand, rejectReply, requireUnitStatus, sendWriteCommand } from './requests.js';

const LOUVRE_LETTERS = new Map([
    ['Horizontal', 'h'],
    ['30°', '3'],
    ['45°', '4'],
    ['60°', '6'],
    ['Vertical', 'v'],
    ['Swing', 'a'],
    ['Stopped', 'x'],
]);

const LOCKS = [
    { letter: '', code: 'lock_all', label: 'Wall controller: all locked' },
    { letter: 'o', code: 'lock_power', label: 'Wall controller: power locked' },
    { letter: 'm', code: 'lock_mode', label: 'Wall controller: mode locked' },
    { letter: 't', code: 'lock_setpoint', label: 'Wall controller: setpoint locked' },
    { letter: 'n', code: 'lock_switch_on', label: 'Wall controller: switching on locked' },
];

const DEFINITIONS = [
    {
        code: 'room_temp',
        label: 'Room temperature',
        value_type: 'number',
        quantity: 'temperature',
        writable: false,
    },
    { code: 'demand', label: 'Calling for heating or cooling', value_type: 'bool', writable: false },
    { code: 'fault_code', label: 'Fault code', value_type: 'text', writable: false },
    { code: 'filter_sign', label: 'Filter sign (switch off to reset)', value_type: 'bool', writable: true },
    {
        code: 'louvre',
        label: 'Louvre',
        value_type: 'enum',
        options: [...LOUVRE_LETTERS.keys()],
        writable: true,
    },
    ...LOCKS.map(({ code, label }) => ({ code, label, value_type: 'bool', writable: true })),
];

/** Returns the one data line of the reply as parsed by `parseLine`, or null when the device refuses `command`. */
async function queryValue(connection, command, parseLine) {
    const { lines, exitCode } = await connection.sendCommand(command);
    if (!exitCode.isSuccess) {
        return null;
    }
    return (lines.length === 1 && parseLine(lines[0])) || rejectReply(connection, command, lines);
}

function parseLouvreLetter(line) {
    // The manual gives both x and - for a stopped louvre.
    return /^[\w-]$/.test(line) ? line.replace('-', 'x') : null;
}

/** Returns values by code. Louvre and locks differ by brand, and those that the unit lacks are left out. */
export async function readParameters(connection, address) {
    // The status line names its unit, which proves that the unlabelled replies after it are this unit's.
    const { reading, hasDemand } = await requireUnitStatus(connection, address);
    const louvreLetter = await queryValue(
        connection,
        formatUnitCommand('query', address, 's'),
        parseLouvreLetter,
    );
    const locks = await queryValue(connection, formatUnitCommand('lock', address), parseLocks);

    const values = {
        room_temp: reading.room_temp === null ? null : String(reading.room_temp),
        demand: String(hasDemand),
        fault_code: reading.error_code ?? 'None',
        filter_sign: String(reading.filter_dirty),
    };
    const [louvre] = [...LOUVRE_LETTERS].find(([, letter]) => letter === louvreLetter) ?? [];
    if (louvre) {
        values.louvre = louvre;
    }
    for (const { letter, code } of LOCKS.filter((lock) => locks?.has(lock.letter))) {
        values[code] = String(locks.get(letter));
    }
    return values;
}

export async function describeParameters(connection, address) {
    const values = await readParameters(connection, address);
    return DEFINITIONS.filter(({ code }) => code in values);
}

function formatParameterCommand(address, code, value) {
    if (code === 'louvre') {
        return formatUnitCommand('swing', address, LOUVRE_LETTERS.get(value));
    }
    if (code === 'filter_sign') {
        if (value === 'true') {
            throw new CommandError('the filter sign can only be switched off');
        }
        return formatUnitCommand('filt', address);
    }
    const { letter } = LOCKS.find((lock) => lock.code === code);
    return formatUnitCommand('lock', address, `${value === 'true' ? '+' : '-'}${letter}`);
}

export async function writeParameter(connection, address, code, value) {
    await sendWriteCommand(connection, formatParameterCommand(address, code, value));
}
