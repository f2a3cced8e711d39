import { CONTROL_KINDS, STATUS_TYPES } from './unitMap.js';

const WRITABLE_TABLES = ['holding', 'coil'];

function listEntries(prefix, collection) {
    return Object.entries(collection).map(([key, value]) => [`${prefix}.${key}`, value]);
}

/** Returns every field of `profile` with its key. */
function listFields(profile) {
    const statusFields = Object.entries(profile.status).flatMap(([kind, fields]) =>
        listEntries(
            `status.${kind}`,
            fields.map((field) => ({
                ...field,
                type: STATUS_TYPES[kind],
                writable: CONTROL_KINDS.includes(kind),
            })),
        ),
    );
    return [
        ...statusFields,
        ...listEntries('parameters', profile.parameters),
        ...listEntries('detected_settings', profile.detected_settings),
        ...listEntries('unreachable_when', profile.unreachable_when),
        ...listEntries('mirrors', profile.mirrors),
        ...listEntries('mirrors', profile.mirrors).map(([key, mirror]) => [`${key}.from`, mirror.from]),
    ];
}

function listFieldProblems(profile, [key, field]) {
    const { block, encoding, bits, words = 1, type, values, format, writable, write = {} } = field;
    const writeTable = profile.blocks[write.block ?? block]?.table;
    const isUnboundedParameter = field.code && type === 'number' && !(field.min <= field.max);
    const checks = [
        [!profile.blocks[block], 'block names no entry of blocks'],
        [write.block && !writeTable, 'write.block names no entry of blocks'],
        [encoding && !profile.encodings[encoding], 'encoding names no entry of encodings'],
        [bits?.[0] > bits?.[1], 'bits must list the lowest bit first'],
        [bits && words > 1, 'bits cannot be combined with words'],
        [words > 2 && format !== 'ascii', 'words must be 1 or 2 unless format is ascii'],
        [type === 'enum' && !values, 'values is required'],
        [field.unit && field.quantity, 'unit cannot be combined with quantity'],
        [
            writable && writeTable && !WRITABLE_TABLES.includes(writeTable),
            'block is read-only; set write.block',
        ],
        [
            writable && isUnboundedParameter,
            'min and max are required for a writable number, with min up to max',
        ],
        [writable && type === 'text' && format !== 'ascii', 'format must be ascii for writable text'],
    ];
    return checks.filter(([isViolated]) => isViolated).map(([, problem]) => `${key}.${problem}`);
}

function listSettingReferences(profile) {
    const ranges = listEntries('setpoint_range', profile.setpoint_range);
    const encodings = listEntries('encodings', profile.encodings).flatMap(([key, list]) =>
        listEntries(key, list),
    );
    const conditionReferences = [...listFields(profile), ...ranges, ...encodings].flatMap(([key, entry]) =>
        [entry.when ?? {}, ...Object.values(entry.available ?? {})]
            .flatMap(Object.keys)
            .map((name) => [key, name]),
    );
    return [
        ['address_setting', profile.address_setting],
        ...listEntries('blocks', profile.blocks).map(([key, block]) => [key, block.setting]),
        ...ranges.flatMap(([key, { min, max }]) => [min, max].flat().map((name) => [key, name])),
        ...conditionReferences,
    ].filter(([, name]) => typeof name === 'string');
}

/** Checks what the JSON Schema cannot express. Each problem starts with the key that it concerns. */
export function listProfileProblems(profile) {
    const settingProblems = listSettingReferences(profile)
        .filter(([, name]) => !profile.settings[name] && !profile.detected_settings[name])
        .map(([key, name]) => `${key} refers to the undeclared setting ${name}`);
    const blockProblems = listEntries('blocks', profile.blocks)
        .filter(([, block]) => block.setting && !block.stride && !block.bitmap)
        .map(([key]) => `${key}.stride is required with setting`);
    const fieldProblems = listFields(profile).flatMap((entry) => listFieldProblems(profile, entry));
    return [...settingProblems, ...blockProblems, ...fieldProblems];
}
