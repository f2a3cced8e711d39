import { CommandError } from '../errors.js';
import { convertToCelsius, convertToFahrenheit } from '../temperature.js';

const WORD_RANGE = 0x10000;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

function getBitCount({ bits, words }) {
    return bits ? bits.at(-1) - bits[0] + 1 : words * 16;
}

export function getBitMask(field) {
    return field.bits ? (2 ** getBitCount(field) - 1) << field.bits[0] : 0xffff;
}

function orderWords(field, words) {
    return field.low_word_first ? words.toReversed() : words;
}

/** Returns the unsigned content of the field's bits. */
export function decodeRawValue(field, words) {
    if (field.bits) {
        return (words[0] & getBitMask(field)) >> field.bits[0];
    }
    return orderWords(field, words).reduce((value, word) => value * WORD_RANGE + word, 0);
}

function decodeAscii(field, words) {
    const text = String.fromCharCode(...words.flatMap((word) => [word >> 8, word & 0xff]))
        .replace(/\0+$/, '')
        .trim();
    return PRINTABLE_ASCII_PATTERN.test(text) && !field.null_values?.includes(text) ? text : null;
}

function decodeNumber(field, rawValue) {
    const range = 2 ** getBitCount(field);
    const integer = field.signed && rawValue >= range / 2 ? rawValue - range : rawValue;
    const value = Number((integer * (field.scale ?? 1)).toFixed(6));
    return field.fahrenheit ? convertToCelsius(value) : value;
}

/** Returns a number, boolean or string by the field's type, or null for a sentinel and for missing `words`. */
export function decodeField(field, words) {
    if (!words) {
        return null;
    }
    if (field.format === 'ascii') {
        return decodeAscii(field, words);
    }
    const rawValue = decodeRawValue(field, words);
    if (field.null_values?.includes(rawValue)) {
        return null;
    }
    if (field.type === 'bool') {
        return rawValue !== 0;
    }
    if (field.type === 'enum' || field.type === 'text') {
        const hexText = rawValue.toString(16).toUpperCase().padStart(4, '0');
        return field.values?.[rawValue] ?? (field.format === 'hex' ? hexText : String(rawValue));
    }
    return decodeNumber(field, rawValue);
}

function encodeAscii(field, text) {
    const maxLength = field.words * 2;
    if (!PRINTABLE_ASCII_PATTERN.test(text) || text.length > maxLength) {
        throw new CommandError(`the unit takes up to ${maxLength} characters, without accents`);
    }
    const bytes = Buffer.from(text.padEnd(maxLength), 'ascii');
    return Array.from({ length: field.words }, (unused, index) => bytes.readUInt16BE(index * 2));
}

function encodeNumber(field, value) {
    const range = 2 ** getBitCount(field);
    const integer = Math.round((field.fahrenheit ? convertToFahrenheit(value) : value) / (field.scale ?? 1));
    const minInteger = field.signed ? -range / 2 : 0;
    if (!(integer >= minInteger && integer < minInteger + range)) {
        throw new CommandError("the value is outside the unit's range");
    }
    return (integer + range) % range;
}

function encodeRawValue(field, value) {
    if (field.write.values) {
        return field.write.values[value];
    }
    if (field.type === 'bool') {
        return Number(value === 'true');
    }
    if (field.type === 'enum') {
        return Number(Object.keys(field.values).find((key) => field.values[key] === value));
    }
    return encodeNumber(field, Number(value));
}

/** Returns the words for `value`, the text of a command. Bits outside the field are 0. */
export function encodeField(field, value) {
    if (field.format === 'ascii') {
        return encodeAscii(field, value);
    }
    const rawValue = encodeRawValue(field, value);
    if (!Number.isInteger(rawValue)) {
        throw new CommandError('the unit does not support this value');
    }
    if (field.words === 2) {
        return orderWords(field, [Math.floor(rawValue / WORD_RANGE), rawValue % WORD_RANGE]);
    }
    return [rawValue << (field.bits?.[0] ?? 0)];
}
