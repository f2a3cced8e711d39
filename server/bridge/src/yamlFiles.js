import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import { parse as parseYaml } from 'yaml';

/** A fault in a file that the installer wrote. The message names the file and the key. */
export class ConfigurationError extends Error {
    constructor(file, problems) {
        super(problems.map((problem) => `${file}: ${problem}`).join('\n'));
    }
}

function describeValidationError({ instancePath, keyword, params, message, parentSchema }) {
    const path = instancePath.split('/').slice(1);
    const childKey = params.missingProperty ?? params.additionalProperty ?? params.propertyName;
    const key = [...path, childKey].filter(Boolean).join('.') || 'the file';
    const problems = {
        required: 'is required',
        additionalProperties: 'is not a known key',
        propertyNames: 'is not a valid key',
        enum: `must be one of ${params.allowedValues?.join(', ')}`,
        pattern: `must be ${parentSchema.description}`,
    };
    return `${key} ${problems[keyword] ?? message}`;
}

/** Throws ConfigurationError unless `value` conforms to `$defs[definitionName]` of the YAML schema at `schemaUrl`. */
export function validateYamlValue({ file, value, schemaUrl, definitionName }) {
    const { $defs } = parseYaml(readFileSync(schemaUrl, 'utf8'), { merge: true });
    const ajv = new Ajv({ allErrors: true, verbose: true, allowUnionTypes: true });
    if (!ajv.validate({ $defs, $ref: `#/$defs/${definitionName}` }, value)) {
        const errors = ajv.errors.filter(
            (error) => error.keyword !== 'if' && error.propertyName === undefined,
        );
        throw new ConfigurationError(file, [...new Set(errors.map(describeValidationError))]);
    }
}

export function readYamlFile(file, options = {}) {
    try {
        return parseYaml(readFileSync(file, 'utf8'), { merge: true, ...options });
    } catch (error) {
        // The lines after the first quote the file, which may hold the secret.
        throw new ConfigurationError(file, [error.message.split('\n')[0].replace(/:$/, '')]);
    }
}
