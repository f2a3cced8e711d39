import { convertToCelsius, getPlausibleTemperature } from '../temperature.js';

// A control command without a complete id acts on many units, so nothing else is accepted as an address.
export const UNIT_ID_PATTERN = /^L[1-8]\.[0-9A-F]\d{2}$/;
export const MODE_LETTERS = { cool: 'c', heat: 'h', fan: 'f', dry: 'd', auto: 'a' };
export const FAN_SPEED_LETTERS = { low: 'l', med: 'm', high: 'h', auto: 'a' };

// Columns: id, power, setpoint, room temperature, fan, mode, failure code, filter sign, demand.
const STATUS_LINE_PATTERN =
    /^(\S+) +(ON|OFF) +(\S{1,8}) +(\S{1,8}) +([A-Za-z]\w{0,7}) +([A-Za-z]\w{0,7}) +([!-~]{1,8}) +([#-]) +([01])$/;
const TEMPERATURE_PATTERN = /^(-?\d{1,3}(?:[.,]\d{1,2})?)([CF])$/;
const MAX_NAME_LENGTH = 60;

/** Returns °C. Zero is what the device prints for a missing sensor or setpoint. */
function parseTemperature(text) {
    const [, numberText, scale] = TEMPERATURE_PATTERN.exec(text) ?? [];
    const value = Number(numberText?.replace(',', '.'));
    const celsius = scale === 'F' ? convertToCelsius(value) : value;
    return value === 0 || celsius === 0 ? null : getPlausibleTemperature(celsius);
}

function translateWord(word, knownWords) {
    return Object.hasOwn(knownWords, word.toLowerCase()) ? word.toLowerCase() : word;
}

/** Parses one line of `ls2`. Returns null for any other line. */
export function parseStatusLine(line) {
    const [, address, power, setpoint, roomTemperature, fan, mode, failureCode, filterSign, demand] =
        STATUS_LINE_PATTERN.exec(line) ?? [];
    if (!UNIT_ID_PATTERN.test(address)) {
        return null;
    }
    return {
        reading: {
            address,
            reachable: true,
            power: power === 'ON',
            mode: translateWord(mode, MODE_LETTERS),
            setpoint: parseTemperature(setpoint),
            room_temp: parseTemperature(roomTemperature),
            fan: translateWord(fan, FAN_SPEED_LETTERS),
            error_code: failureCode === 'OK' ? null : failureCode,
            filter_dirty: filterSign === '#',
        },
        hasDemand: demand === '1',
        isFahrenheit: setpoint.endsWith('F') || roomTemperature.endsWith('F'),
    };
}

function parseLetters(text, lettersByWord) {
    const letters = text.split(/\s+/);
    const words = Object.keys(lettersByWord).filter((word) => letters.includes(lettersByWord[word]));
    return words.length > 0 ? words : undefined;
}

function parseName(text) {
    const name = [...text.replace(/[\p{Cc}\p{Cs}]/gu, '')].slice(0, MAX_NAME_LENGTH).join('').trim();
    return name === '' || name === '-' ? undefined : name;
}

function parseSetpointLimits(text) {
    const [min, max] = (/^(\d{1,2}) +(\d{1,2})$/.exec(text) ?? []).slice(1).map(Number);
    // No limit in °C is above 50, and none in °F is below it.
    const [minCelsius, maxCelsius] = min >= 50 ? [min, max].map(convertToCelsius) : [min, max];
    return minCelsius < maxCelsius && maxCelsius <= 50 ? { min: minCelsius, max: maxCelsius } : undefined;
}

/** Parses the table of `props` into properties by address. A property that is not set is undefined. */
export function parseProperties(lines) {
    const rows = lines.map((line) => line.split('|').map((cell) => cell.trim()));
    return new Map(
        rows
            .filter(([address]) => UNIT_ID_PATTERN.test(address))
            .map(([address, name = '', , modes = '', fanSpeeds = '', limits = '']) => [
                address,
                {
                    name: parseName(name),
                    modes: parseLetters(modes, MODE_LETTERS),
                    fanSpeeds: parseLetters(fanSpeeds, FAN_SPEED_LETTERS),
                    setpointLimits: parseSetpointLimits(limits),
                },
            ]),
    );
}

/** Parses the reply to `line` into brand codes by HVAC line, such as L1 → DK. */
export function parseBrandCodes(lines) {
    const matches = lines.map((line) => /^(L[1-8]): +(\w+)/.exec(line)).filter(Boolean);
    return new Map(matches.map(([, lineName, brandCode]) => [lineName, brandCode]));
}

/** Parses the reply to `lock ID` into booleans by letter. A bare sign, the full lock, has the letter ''. */
export function parseLocks(line) {
    if (!/^([+-]|([+-][a-z] ?)+)$/.test(line)) {
        return null;
    }
    return new Map([...line.matchAll(/([+-])([a-z]?)/g)].map(([, sign, letter]) => [letter, sign === '+']));
}
