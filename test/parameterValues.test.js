import { createParameter } from '../dev/fakeApi/parameters';
import { describeParameterValue, parseParameterInput } from '../features/parameters/parameterValues';

function createNumber(fields) {
    return createParameter({}, fields);
}

describe('showing a value', () => {
    test.each([
        ['a temperature in °C', { quantity: 'temperature' }, '8', 'C', '8.0 °C'],
        ['a temperature in °F', { quantity: 'temperature' }, '-5', 'F', '23.0 °F'],
        ['a difference in °F without the 32', { quantity: 'temperature_difference' }, '5', 'F', '9.0 °F'],
        ['another measurement unchanged in °F', { unit: 'kPa' }, '812.5', 'F', '812.5 kPa'],
        ['a missing value as a dash', { quantity: 'temperature' }, null, 'C', '–'],
        ['a boolean in words', { value_type: 'bool' }, 'true', 'C', 'On'],
    ])('shows %s', (_name, fields, value, temperatureUnit, expected) => {
        expect(describeParameterValue(createNumber(fields), value, temperatureUnit)).toBe(expected);
    });
});

describe('reading a typed number', () => {
    test.each([
        ['a decimal comma and outer spaces', {}, ' 2,5 ', 'C', '2.5'],
        ['a negative number', { min: -5 }, '-2', 'C', '-2'],
        ['a value between two steps', { step: 0.1 }, '0.31', 'C', '0.3'],
        ['a temperature in °F', { quantity: 'temperature', step: 0.5 }, '75', 'F', '24'],
        ['a difference in °F', { quantity: 'temperature_difference' }, '3.6', 'F', '2'],
        [
            'a limit as it is shown in °F',
            { quantity: 'temperature', min: 16.3, step: 0.01 },
            '61.3',
            'F',
            '16.3',
        ],
    ])('accepts %s', (_name, fields, input, temperatureUnit, expected) => {
        expect(parseParameterInput(createNumber(fields), input, temperatureUnit)).toEqual({
            value: expected,
        });
    });

    test.each([
        ['a blank', {}, ' ', 'Enter a number.'],
        ['NaN', {}, 'NaN', 'Enter a number.'],
        ['an ambiguous comma', {}, '1,000', '“1,000” can mean two numbers'],
        ['a value below the only limit', { min: 0, unit: 'min' }, '-1', 'Enter a value from 0 min.'],
        ['a value above the only limit', { max: 30 }, '31', 'Enter a value up to 30.'],
    ])('refuses %s', (_name, fields, input, expected) => {
        expect(parseParameterInput(createNumber(fields), input, 'C').error).toContain(expected);
    });

    test('names the limits in °F', () => {
        const parameter = createNumber({ quantity: 'temperature', min: 16, max: 32 });

        expect(parseParameterInput(parameter, '24', 'F').error).toBe('Enter a value from 60.8 to 89.6 °F.');
    });
});
