import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
    parseBrandCodes,
    parseLocks,
    parseProperties,
    parseStatusLine,
} from '../src/drivers/coolmaster/lineParsers.js';
import { parseReply } from '../src/drivers/coolmaster/replyParser.js';
import { createMessageParser } from '../src/protocol.js';

const PROPERTY_OPTIONS = { seed: 20260101, numRuns: 2000 };
const STATUS_LINES = [
    'L7.001 OFF 25.0C 24.2C Top  Dry  OK   - 0',
    'L1.A12 ON  073.0F 077.7F Low  Cool U4   # 1',
];
const parseBridgeMessage = createMessageParser('BridgeMessage');

/** `line` with a range after its first `prefixLength` characters replaced by arbitrary text. */
function createDamagedLineArbitrary(line, prefixLength = 0) {
    return fc
        .tuple(
            fc.integer({ min: prefixLength, max: line.length }),
            fc.nat(8),
            fc.string({ unit: 'binary', maxLength: 70 }),
        )
        .map(([index, length, text]) => line.slice(0, index) + text + line.slice(index + length));
}

test.each([
    [
        STATUS_LINES[0],
        { address: 'L7.001', power: false, setpoint: 25, room_temp: 24.2, fan: 'Top', mode: 'dry' },
    ],
    [
        STATUS_LINES[1],
        { address: 'L1.A12', setpoint: 22.8, room_temp: 25.4, error_code: 'U4', filter_dirty: true },
    ],
    [
        'L1.100 ON  10.0C 00.0C Med  Haux OK   - 0',
        { setpoint: 10, room_temp: null, fan: 'med', mode: 'Haux' },
    ],
    ['L1.100 ON  22.0C 6550C Low  Cool OK   - 0', { setpoint: 22, room_temp: null }],
    ['L1.100 ON  22.0C 04,93C Low  Cool 6608 - 0', { room_temp: 4.93, error_code: '6608' }],
])('parses the status line %s', (line, expected) => {
    expect(parseStatusLine(line).reading).toMatchObject(expected);
});

test.each([
    '...Missing data...',
    '101 OFF 32C 04,93C Low Dry OK 1',
    'L1.100 ON  22.0C L1.101 OFF 25.0C 24.2C Low  Cool OK   - 0',
])('rejects the status line %s', (line) => {
    expect(parseStatusLine(line)).toBeNull();
});

test('parses names, capabilities and limits from the property table', () => {
    const properties = parseProperties([
        'L8.104 | Kitchen        | 1    | c d f h       a |   l m h   a |-- --|-- --|-- --|              |',
        'L3.004 | -              | 1    | c   f   hx      |   l   h     |18 35|-- --|-- --|              |',
    ]);

    expect(Object.fromEntries(properties)).toEqual({
        'L8.104': {
            name: 'Kitchen',
            modes: ['cool', 'heat', 'fan', 'dry', 'auto'],
            fanSpeeds: ['low', 'med', 'high', 'auto'],
        },
        'L3.004': {
            modes: ['cool', 'fan'],
            fanSpeeds: ['low', 'high'],
            setpointLimits: { min: 18, max: 35 },
        },
    });
});

test('parses the brand of each HVAC line', () => {
    const lines = ['L1: SA U00/G02 myID:E5', 'Tx:732/732 Rx:47227/47227', 'L2: DK Master U00/G07 myID:0B'];

    expect(Object.fromEntries(parseBrandCodes(lines))).toEqual({ L1: 'SA', L2: 'DK' });
});

test.each([
    ['-o -m -t +n', { o: false, m: false, t: false, n: true }],
    ['+', { '': true }],
])('parses the locks %s', (line, expected) => {
    expect(Object.fromEntries(parseLocks(line))).toEqual(expected);
});

test.each([
    ['a leading prompt', '>1\r\nOK\r\n>'],
    ['no prompt', '1\r\nOK\r\n'],
    ['an echo', 'query L1.100 o\r\n1\r\nOK\r\n>'],
    ['a numeric exit code', '1\r\nERROR:0\r\n>'],
    ['no exit code', '1\r\n>'],
])('parses a reply with %s', (description, text) => {
    expect(parseReply(text, 'query L1.100 o')).toMatchObject({ lines: ['1'], exitCode: { isSuccess: true } });
});

test('ends a reply only at its exit code, wherever the text is split', () => {
    const property = fc.property(
        fc.array(fc.constantFrom(...STATUS_LINES)),
        fc.nat(),
        (lines, splitIndex) => {
            const text = `>${[...lines, 'OK'].join('\r\n')}\r`;

            expect(parseReply(text.slice(0, splitIndex % text.length), 'ls2')).toBeNull();
            expect(parseReply(text, 'ls2').lines).toEqual(lines);
        },
    );
    fc.assert(property, PROPERTY_OPTIONS);
});

test('turns a damaged status line into nothing or a valid reading', () => {
    const property = fc.property(
        fc.oneof(...STATUS_LINES.map((line) => createDamagedLineArbitrary(line))),
        (line) => {
            const readings = [parseStatusLine(line)?.reading].filter(Boolean);

            parseBridgeMessage(JSON.stringify({ type: 'report', sequence: 1, observed_at: 0, readings }));
            expect(readings.every(({ address }) => line.startsWith(address))).toBe(true);
        },
    );
    fc.assert(property, PROPERTY_OPTIONS);
});

test('turns a damaged property row into a name and limits that the protocol accepts', () => {
    const row = 'L8.104 | Kitchen | 1 | c d f h a | l m h a |18 30|-- --|-- --| |';
    const property = fc.property(createDamagedLineArbitrary(row, 8), (line) => {
        const {
            name,
            modes = [],
            setpointLimits = { min: 16, max: 32 },
        } = parseProperties([line]).get('L8.104');
        const limits = {
            setpoint_min: setpointLimits.min,
            setpoint_max: setpointLimits.max,
            setpoint_step: 1,
        };
        const units = [{ address: 'L8.104', name, modes, fan_speeds: [], ...limits }];

        expect(() => parseBridgeMessage(JSON.stringify({ type: 'inventory', units }))).not.toThrow();
    });
    fc.assert(property, PROPERTY_OPTIONS);
});
