import { groupUnitsByZone } from '../features/sites/groupUnitsByZone';
import { addDays, formatDateRange } from '../utils/calendarDate';
import { getRangePresets } from '../utils/dateRanges';
import { parseDecimal } from '../utils/numbers';
import { formatTemperature, formatTemperatureDifference } from '../utils/temperature';
import { formatAge, formatDateTime, formatDuration, formatLocalTime, formatTime } from '../utils/time';

describe('temperatures', () => {
    test.each([
        [23.5, 'C', '23.5 °C'],
        [23.5, 'F', '74.3 °F'],
        [0, 'C', '0.0 °C'],
        [-0.04, 'C', '0.0 °C'],
        [null, 'F', '–'],
    ])('formats %p °C in %s as %s', (celsius, temperatureUnit, expectedText) => {
        expect(formatTemperature(celsius, temperatureUnit)).toBe(expectedText);
    });

    test('converts a difference without the offset of 32', () => {
        expect(formatTemperatureDifference(2, 'F')).toBe('3.6 °F');
    });
});

describe('decimal input', () => {
    test.each([
        [' 23,5 ', 23.5],
        ['-5', -5],
        ['.5', 0.5],
        ['0,125', 0.125],
        ['1.000', 1],
    ])('parses %p as %p', (text, expectedValue) => {
        expect(parseDecimal(text)).toBe(expectedValue);
    });

    test.each(['', ' ', 'NaN', '1,000', '1.000,5', '1e3', '0x10'])('refuses %p', (text) => {
        expect(parseDecimal(text)).toBeNull();
    });
});

describe('times', () => {
    test('uses the date and time of the given zone', () => {
        expect(formatDateTime('2026-09-09T18:30:00Z', 'Asia/Kolkata')).toBe('10 Sep 2026, 00:00');
    });

    test('follows daylight saving time', () => {
        expect(formatTime('2026-03-29T01:00:00Z', 'Europe/Berlin')).toBe('03:00');
    });

    test.each([formatTime, formatLocalTime])('%p labels the phone’s time for an unknown zone', (format) => {
        expect(format(0, 'Europe/Unknown')).toBe(`${formatTime(0, undefined)} phone time`);
    });

    test('uses the former name of a renamed zone that the phone rejects', () => {
        jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
            throw new RangeError('Incorrect timeZone information provided');
        });

        expect(formatTime('2026-01-10T12:00:00Z', 'Europe/Kyiv')).toBe('14:00');
    });

    test.each([
        [-30, 'just now'],
        [59, 'just now'],
        [12 * 60, '12 min ago'],
        [3 * 3600, '3 h ago'],
        [24 * 3600, '1 day ago'],
    ])('formats an age of %i s as %s', (seconds, expectedText) => {
        expect(formatAge(0, seconds * 1000)).toBe(expectedText);
    });

    test.each([
        [25, '25 min'],
        [120, '2 h'],
        [90, '1 h 30 min'],
    ])('formats %i minutes as %s', (minuteCount, expectedText) => {
        expect(formatDuration(minuteCount)).toBe(expectedText);
    });
});

describe('calendar dates', () => {
    test('adds days across a leap day', () => {
        expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    });

    test.each([
        ['2026-09-07', '2026-09-20', '7–20 Sep'],
        ['2026-08-30', '2026-09-05', '30 Aug – 5 Sep'],
        ['2025-12-30', '2026-01-05', '30 Dec 2025 – 5 Jan 2026'],
    ])('formats %s to %s as %s', (from, to, expectedText) => {
        expect(formatDateRange({ from, to })).toBe(expectedText);
    });

    test('takes December as the month before January', () => {
        expect(getRangePresets('2027-01-10')).toContainEqual({
            label: 'Last month',
            range: { from: '2026-12-01', to: '2026-12-31' },
        });
    });
});

describe('units by zone', () => {
    test('orders numbered names naturally', () => {
        const [group] = groupUnitsByZone(['Room 10', 'Room 9'].map((name) => ({ name, zone: 'Annex' })));

        expect(group.units.map((unit) => unit.name)).toEqual(['Room 9', 'Room 10']);
    });

    test('orders floors from the ground up', () => {
        const zones = ['Ground floor', 'First floor', 'second floor', '3rd floor', 'Fourth floor', 'Annex'];

        const groups = groupUnitsByZone([...zones].sort().map((zone) => ({ name: 'Unit', zone })));

        expect(groups.map((group) => group.zone)).toEqual(zones);
    });

    test('puts units without a zone last', () => {
        const groups = groupUnitsByZone([null, 'Spa', 'Annex'].map((zone) => ({ name: 'Unit', zone })));

        expect(groups.map((group) => group.zone)).toEqual(['Annex', 'Spa', null]);
    });
});
