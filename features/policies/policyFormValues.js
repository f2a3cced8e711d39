import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import set from 'lodash/set';
import { MAX_AUTO_OFF_MINUTES } from './policyTypes';

// The form keeps the settings of all four types, so that trying another type loses nothing.
const DEFAULT_CONFIG = { min: 20, max: 26, modes: [], entries: [], minutes: 120 };

/** `policy` is undefined for a new one. `config.minutes` is the text of its field. */
export function createFormValues(policy) {
    const config = { ...DEFAULT_CONFIG, ...policy?.config };
    return {
        name: policy?.name ?? '',
        type: policy?.type ?? 'setpoint_limits',
        scope: policy?.scope ?? 'site',
        unit_ids: policy?.unit_ids ?? [],
        zones: policy?.zones ?? [],
        enabled: policy?.enabled ?? true,
        version: policy?.version ?? null,
        config: { ...config, minutes: String(config.minutes) },
    };
}

/** Returns the API's `PolicyRule`: everything that decides what the policy does. */
export function createPolicyRule({ type, scope, unit_ids, zones, enabled, config }) {
    const configs = {
        setpoint_limits: { min: config.min, max: config.max },
        mode_lock: { modes: config.modes },
        schedule: { entries: config.entries },
        auto_off: { minutes: parseMinutes(config.minutes) },
    };
    return {
        type,
        scope,
        unit_ids: scope === 'units' ? unit_ids : [],
        zones: scope === 'zones' ? zones : [],
        enabled,
        config: configs[type],
    };
}

/** Returns null unless `text` is a whole number of minutes that an auto-off can have. */
export function parseMinutes(text) {
    const minutes = /^\d+$/.test(text.trim()) ? Number(text) : 0;
    return minutes >= 1 && minutes <= MAX_AUTO_OFF_MINUTES ? minutes : null;
}

export function findNameError(name) {
    return name.trim().length < 2 ? 'Enter a name of 2 to 60 characters.' : undefined;
}

/** Returns a message by field path for each fault of a `PolicyRule`. */
export function findRuleErrors({ scope, unit_ids, zones, enabled, config }) {
    return pickBy({
        'config.min': config.min >= config.max && 'The minimum must be below the maximum.',
        'config.modes': config.modes?.length === 0 && 'Allow at least one mode.',
        'config.entries': config.entries?.length === 0 && 'Add at least one entry.',
        'config.minutes': config.minutes === null && `Enter whole minutes from 1 to ${MAX_AUTO_OFF_MINUTES}.`,
        unit_ids: enabled && scope === 'units' && unit_ids.length === 0 && 'Choose at least one unit.',
        zones: scope === 'zones' && zones.length === 0 && 'Choose at least one zone.',
    });
}

/** A react-hook-form resolver. */
export function resolvePolicyForm(values) {
    const messages = pickBy({
        name: findNameError(values.name),
        ...findRuleErrors(createPolicyRule(values)),
    });
    const errors = {};
    Object.entries(messages).forEach(([path, message]) => set(errors, path, { type: 'validate', message }));
    return { values: isEmpty(errors) ? values : {}, errors };
}
