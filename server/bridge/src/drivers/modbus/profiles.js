import { readdirSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ConfigurationError, readYamlFile, validateYamlValue } from '../../yamlFiles.js';
import { listProfileProblems } from './profileRules.js';

const SCHEMA_URL = new URL('../../../profile.schema.yaml', import.meta.url);
const BUILT_IN_DIRECTORY = fileURLToPath(new URL('../../profiles', import.meta.url));

const PROFILE_DEFAULTS = {
    max_read_count: 32,
    write_function: 6,
    write_interval_ms: 0,
    read_back_timeout_ms: 10_000,
    settings: {},
    detected_settings: {},
    encodings: {},
    unreachable_when: [],
    mirrors: [],
    parameters: [],
};

export function listBuiltInProfiles() {
    return readdirSync(BUILT_IN_DIRECTORY).map((fileName) => basename(fileName, '.yaml'));
}

/** `reference` is the name of a built-in profile, or the path of a file relative to `baseDirectory`. */
export function loadProfile(reference, baseDirectory = '.') {
    const file = listBuiltInProfiles().includes(reference)
        ? join(BUILT_IN_DIRECTORY, `${reference}.yaml`)
        : resolve(baseDirectory, reference);
    // Profiles repeat field definitions through YAML aliases, far beyond the parser's default limit.
    const value = readYamlFile(file, { maxAliasCount: -1 });
    validateYamlValue({ file, value, schemaUrl: SCHEMA_URL, definitionName: 'Profile' });

    const profile = { ...PROFILE_DEFAULTS, ...value };
    const problems = listProfileProblems(profile);
    if (problems.length > 0) {
        throw new ConfigurationError(file, problems);
    }
    return profile;
}
