import { createId, createTimestamp } from './factories';

const TEMPERATURE = { quantity: 'temperature' };

const SAMPLE_PARAMETERS = [
    { code: 'TH2', label: 'Liquid pipe temperature', value: '8.4', ...TEMPERATURE },
    { code: 'SH', label: 'Superheat', value: '5', quantity: 'temperature_difference' },
    { code: 'EEV', label: 'Expansion valve opening', value: '312', unit: 'pls' },
    ...[
        { code: 'F20', label: 'Highest setpoint', value: '30', ...TEMPERATURE, min: 16, max: 32, step: 0.5 },
        {
            code: 'F21',
            label: 'Filter reminder interval',
            value: '2500',
            unit: 'h',
            min: 100,
            max: 10000,
            step: 1,
        },
        {
            code: 'F22',
            label: 'Louvre position',
            value: 'Swing',
            value_type: 'enum',
            options: ['Swing', 'Horizontal', 'Vertical'],
        },
        { code: 'F23', label: 'Wall controller locked', value: 'false', value_type: 'bool' },
        { code: 'F24', label: 'Service contact', value: 'Plant room', value_type: 'text' },
    ].map((fields) => ({ ...fields, writable: true })),
];

export function createParameter(unit, fields) {
    return {
        id: createId(),
        unit_id: unit.id,
        value_type: 'number',
        unit: null,
        quantity: null,
        min: null,
        max: null,
        step: null,
        options: null,
        writable: false,
        updated_at: createTimestamp(),
        revision: 1,
        ...fields,
    };
}

/** Three read-only numbers, and writable parameters of every type. */
export function createSampleParameters(unit) {
    return SAMPLE_PARAMETERS.map((fields) => createParameter(unit, fields));
}

export function setParameterValue({ state, live }, { unit_id, code }, value) {
    const parameter = state.parameters.find((row) => row.unit_id === unit_id && row.code === code);
    Object.assign(parameter, { value, revision: parameter.revision + 1, updated_at: createTimestamp() });
    live.publish({ type: 'parameters', items: [parameter] });
}
