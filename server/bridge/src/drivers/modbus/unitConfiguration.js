import { dirname } from 'node:path';
import { ConfigurationError } from '../../yamlFiles.js';
import { listBuiltInProfiles, loadProfile } from './profiles.js';

function normaliseOption(value) {
    return String(value).trim().toLowerCase();
}

/** Returns `{ value }` or `{ problem }`. An option matches whatever its case. */
function resolveSetting({ options, min = 0, max = 65535, optional }, value) {
    if (value === undefined) {
        return optional ? {} : { problem: 'is required' };
    }
    if (options) {
        const option = options.find((candidate) => normaliseOption(candidate) === normaliseOption(value));
        return option === undefined ? { problem: `must be one of ${options.join(', ')}` } : { value: option };
    }
    return Number.isInteger(value) && value >= min && value <= max
        ? { value }
        : { problem: `must be an integer from ${min} to ${max}` };
}

/**
 * Returns the units of a validated `driver: modbus` configuration, each with its profile and settings.
 * A unit's keys override the top-level keys of the same name.
 */
export function resolveUnits(configuration, file) {
    const profiles = new Map();

    function throwConfigurationError(problem) {
        throw new ConfigurationError(file, [problem]);
    }

    function getProfile(key, reference) {
        if (!listBuiltInProfiles().includes(reference) && !/\.ya?ml$/.test(reference)) {
            throwConfigurationError(
                `${key} must be one of ${listBuiltInProfiles().join(', ')}, or the path of a .yaml file`,
            );
        }
        if (!profiles.has(reference)) {
            profiles.set(reference, loadProfile(reference, dirname(file)));
        }
        return profiles.get(reference);
    }

    function resolveSettings(key, profile, unitSettings = {}) {
        for (const name of Object.keys(unitSettings).filter((candidate) => !profile.settings[candidate])) {
            throwConfigurationError(
                `${key}.settings.${name} is not a setting of the profile ${profile.model}`,
            );
        }
        const entries = Object.entries(profile.settings).map(([name, setting]) => {
            const configuredValue = unitSettings[name] ?? configuration.settings?.[name] ?? setting.default;
            const { value, problem } = resolveSetting(setting, configuredValue);
            return problem ? throwConfigurationError(`${key}.settings.${name} ${problem}`) : [name, value];
        });
        return Object.fromEntries(entries);
    }

    const units = configuration.units.map((unit, index) => {
        const key = `units.${index}`;
        const profile = getProfile(
            unit.profile ? `${key}.profile` : 'profile',
            unit.profile ?? configuration.profile,
        );
        const slaveId =
            unit.slave_id ?? configuration.slave_id ?? throwConfigurationError(`${key}.slave_id is required`);
        const settings = resolveSettings(key, profile, unit.settings);
        const address = unit.address ?? [slaveId, settings[profile.address_setting] ?? []].flat().join('.');
        const setpointStep = unit.setpoint_step ?? configuration.setpoint_step;
        return { address, name: unit.name, slaveId, profile, settings, setpointStep };
    });

    for (const name of Object.keys(configuration.settings ?? {})) {
        if (!units.some((unit) => unit.profile.settings[name])) {
            throwConfigurationError(`settings.${name} is not a setting of any unit's profile`);
        }
    }
    units.forEach(({ address }, index) => {
        if (units.findIndex((unit) => unit.address === address) < index) {
            throwConfigurationError(`units.${index}.address ${address} is already used by another unit`);
        }
    });
    return units;
}
