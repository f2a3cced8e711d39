import { upperFirst } from 'lodash-es';

const FAN_WORDS = { vlow: 'VLow' };
const MODE_LETTERS = { cool: 'c', dry: 'd', fan: 'f', heat: 'h', auto: 'a' };
const FAN_LETTERS = { vlow: 'v', low: 'l', med: 'm', high: 'h', top: 't', auto: 'a' };

/** The device prints 0 for a temperature that it does not have. */
function formatTemperature(celsius, scale, decimalCount) {
    const value = celsius === null ? 0 : { C: celsius, F: celsius * 1.8 + 32 }[scale];
    const width = (scale === 'F' ? 3 : 2) + (decimalCount > 0 ? decimalCount + 1 : 0);
    const digits = Math.abs(value).toFixed(decimalCount);
    return (value < 0 ? `-${digits}` : digits.padStart(width, '0')) + scale;
}

/** `ls` prints no decimals, and `ls2` one. */
export function formatStatusLine(unit, scale, decimalCount) {
    return [
        unit.address,
        unit.power ? 'ON ' : 'OFF',
        formatTemperature(unit.setpoint, scale, decimalCount),
        formatTemperature(unit.roomTemperature, scale, decimalCount),
        (FAN_WORDS[unit.fan] ?? upperFirst(unit.fan)).padEnd(4),
        upperFirst(unit.mode).padEnd(4),
        (unit.errorCode ?? 'OK').padEnd(4),
        unit.filterDirty ? '#' : '-',
        unit.demand ? '1' : '0',
    ].join(' ');
}

function formatLetters(words, lettersByWord) {
    return Object.entries(lettersByWord)
        .map(([word, letter]) => (words.includes(word) ? letter : ' '))
        .join(' ');
}

/** The device lists only units whose properties were edited, which here are those with a name. */
export function formatPropertyTable(units) {
    const rows = units
        .filter((unit) => unit.name)
        .map((unit) => {
            const modes = formatLetters(unit.modes, MODE_LETTERS).padEnd(15);
            const fanSpeeds = formatLetters(unit.fanSpeeds, FAN_LETTERS);
            const limits = unit.setpointLimits?.join(' ') ?? '-- --';
            return `${unit.address} | ${unit.name.padEnd(14)} | 1    | ${modes} | ${fanSpeeds} |${limits}|-- --|-- --|           |`;
        });
    return [
        '  UID  |      Name      | Visi |      Modes      |   Fspeeds   | TLim| Cool| Heat|   Elocks  |',
        '-------+----------------+------+-----------------+-------------+-----------------+-----------+',
        ...rows,
    ];
}

export function formatLineTable(units, brandCode) {
    return [1, 2, 3, 4, 5, 6, 7, 8].flatMap((lineNumber) => {
        const unitCount = units.filter((unit) => unit.address.startsWith(`L${lineNumber}`)).length;
        const description = `${brandCode} Master U00/G${String(unitCount).padStart(2, '0')} myID:0B`;
        return [
            `  L${lineNumber}: ${unitCount > 0 ? description : 'Unused'}`,
            '   Tx:0/0 Rx:0/0 TO:0/0 CS:0/0 Col:0/0 NAK:0/0',
        ];
    });
}

export function formatSettings(scale) {
    const settings = {
        'S/N': '283B96000001',
        version: '1.5.2',
        'baud rate': 9600,
        echo: 1,
        verbose: 1,
        'aserver port': 10102,
        'aserver prompt': 1,
        'deg C/F': scale,
    };
    return Object.entries(settings).map(([key, value]) => `${key.padEnd(14)}: ${value}`);
}
