import { formatGatewayLabel } from '../banner.js';

const SWITCH_VALUES = { on: true, off: false };

export class UsageError extends Error {}

function parseChoice(text, valuesByWord) {
    const word = text.toLowerCase();
    if (!Object.hasOwn(valuesByWord, word)) {
        throw new UsageError(`Expected one of ${Object.keys(valuesByWord).join(', ')}, got "${text}".`);
    }
    return valuesByWord[word];
}

function parseWord(text, words) {
    return parseChoice(text, Object.fromEntries(words.map((word) => [word, word])));
}

function parseNumber(text, min, max) {
    const value = Number(text.replace(',', '.'));
    if (text === '' || !(value >= min && value <= max)) {
        throw new UsageError(`Expected a number from ${min} to ${max}, got "${text}".`);
    }
    return value;
}

function parseFaultCode(text) {
    if (!/^[a-z0-9]{2,4}$/i.test(text)) {
        throw new UsageError(`Expected a fault code of 2 to 4 letters or digits, or off, got "${text}".`);
    }
    return text.toLowerCase() === 'off' ? null : text.toUpperCase();
}

const EXTERNAL_CHANGE_PARSERS = {
    power: (text) => ({ power: parseChoice(text, SWITCH_VALUES) }),
    mode: (text) => ({ mode: parseWord(text, ['cool', 'heat', 'fan', 'dry', 'auto']) }),
    setpoint: (text) => ({ setpoint: parseNumber(text, 10, 35) }),
    fan: (text) => ({ fan: parseWord(text, ['low', 'med', 'high', 'auto']) }),
};

/** `run` takes the demo and one string per parameter. It may resolve to a line to print. */
const CONTROLS = {
    fault: {
        parameters: ['UNIT', 'CODE|off'],
        description: 'Set or clear a fault code, such as U4',
        run: (demo, unit, code) => demo.updateUnit(unit, { errorCode: parseFaultCode(code) }),
    },
    filter: {
        parameters: ['UNIT', 'on|off'],
        description: 'Set or clear the dirty-filter sign',
        run: (demo, unit, state) => demo.updateUnit(unit, { filterDirty: parseChoice(state, SWITCH_VALUES) }),
    },
    unreachable: {
        parameters: ['UNIT', 'on|off'],
        description: 'Stop a unit from answering its gateway',
        run: (demo, unit, state) => demo.updateUnit(unit, { reachable: !parseChoice(state, SWITCH_VALUES) }),
    },
    wall: {
        parameters: ['UNIT', 'power|mode|setpoint|fan', 'VALUE'],
        description: 'Change a setting at the wall controller',
        run: (demo, unit, setting, value) =>
            demo.updateUnit(unit, parseChoice(setting, EXTERNAL_CHANGE_PARSERS)(value)),
    },
    capacity: {
        parameters: ['UNIT', 'PERCENT'],
        description: 'Set the cooling and heating capacity',
        run: (demo, unit, percent) => demo.updateUnit(unit, { capacity: parseNumber(percent, 0, 100) / 100 }),
    },
    gateway: {
        parameters: ['GATEWAY', 'on|off'],
        description: 'Start or stop a bridge',
        async run(demo, name, state) {
            const gateway = await demo.getGateway(name);
            await (parseChoice(state, SWITCH_VALUES) ? gateway.powerOn() : gateway.powerOff());
        },
    },
    'unclaimed-gateway': {
        parameters: [],
        description: 'Print an unclaimed gateway, adding one if all are claimed',
        run: async (demo) => formatGatewayLabel(await demo.getUnclaimedGateway()),
    },
    'expire-tokens': {
        parameters: ['access|all'],
        description: 'Force a token refresh, or a new sign-in',
        run: (demo, scope) =>
            demo.expireTokens({ includeRefreshTokens: parseChoice(scope, { access: false, all: true }) }),
    },
};

export function formatUsage() {
    const lines = Object.entries(CONTROLS).map(
        ([name, { parameters, description }]) =>
            `  ${[name, ...parameters].join(' ').padEnd(42)}${description}`,
    );
    return [
        'Usage: npm run dev:control -- CONTROL ARGUMENTS',
        'UNIT and GATEWAY are names as the app shows them, such as "Room 204" or "Spa wing".',
        '',
        ...lines,
    ].join('\n');
}

/** Resolves to the line to print. */
export async function runControl(demo, [name, ...args]) {
    const control = Object.hasOwn(CONTROLS, name) && CONTROLS[name];
    if (!control || args.length !== control.parameters.length) {
        throw new UsageError(formatUsage());
    }
    return (await control.run(demo, ...args.map((argument) => argument.trim()))) ?? 'Done.';
}
