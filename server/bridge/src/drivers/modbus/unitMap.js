export const CONTROL_KINDS = ['power', 'mode', 'setpoint', 'fan'];
export const STATUS_TYPES = {
    power: 'bool',
    mode: 'enum',
    setpoint: 'number',
    room_temp: 'number',
    fan: 'enum',
    error_code: 'text',
    filter_dirty: 'bool',
};

const BITS_PER_WORD = 16;

export function isConditionMet(condition = {}, settings) {
    return Object.entries(condition).every(([name, expected]) => [expected].flat().includes(settings[name]));
}

/** Returns null when the block depends on an optional setting that the unit lacks. */
function locateRegister({ table, start, setting, stride = 0, first = 0, bitmap }, offset = 0, settings) {
    if (setting && settings[setting] === undefined) {
        return null;
    }
    const index = setting ? settings[setting] - first : 0;
    return bitmap
        ? { table, address: start + Math.floor(index / BITS_PER_WORD), bits: [index % BITS_PER_WORD] }
        : { table, address: start + offset + index * stride };
}

/** Returns `field` with its encoding and wire addresses, or null when it does not apply to the unit. */
function resolveField(profile, settings, field) {
    const register = locateRegister(profile.blocks[field.block], field.offset, settings);
    if (!register || !isConditionMet(field.when, settings)) {
        return null;
    }
    const encoding = profile.encodings[field.encoding]?.find(({ when }) => isConditionMet(when, settings));
    const { block = field.block, offset = field.offset, sync_offsets: syncOffsets = [] } = field.write ?? {};
    const locateWriteRegister = (writeOffset) => locateRegister(profile.blocks[block], writeOffset, settings);
    return {
        words: 1,
        ...encoding,
        ...field,
        ...register,
        write: {
            ...field.write,
            ...locateWriteRegister(offset),
            syncAddresses: syncOffsets.map((syncOffset) => locateWriteRegister(syncOffset).address),
        },
    };
}

/**
 * Applies a unit's settings to its profile, and returns the fields that the unit has. Where a profile lists
 * alternatives for one status value, parameter code or mirrored register, the first that applies is taken.
 */
export function createUnitMap(profile, settings) {
    function resolveFields(fields) {
        return fields.map((field) => resolveField(profile, settings, field)).filter(Boolean);
    }

    const statusFields = Object.entries(profile.status).flatMap(([code, alternatives]) =>
        resolveFields(alternatives.map((field) => ({ ...field, code, type: STATUS_TYPES[code] }))).slice(
            0,
            1,
        ),
    );
    const detectionFields = Object.entries(profile.detected_settings).map(([code, field]) => ({
        ...field,
        code,
    }));
    return {
        settings,
        statusFields,
        detectionFields: resolveFields(detectionFields),
        unreachableConditions: resolveFields(profile.unreachable_when),
        parameters: resolveFields(profile.parameters).filter(
            (field, index, fields) => fields.findIndex(({ code }) => code === field.code) === index,
        ),
        mirrors: resolveFields(profile.mirrors).map((mirror) => ({
            ...mirror,
            from: resolveField(profile, settings, mirror.from),
        })),
    };
}
