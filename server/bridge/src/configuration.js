import { isIPv4 } from 'node:net';
import { dirname, resolve } from 'node:path';
import { ConfigurationError, readYamlFile, validateYamlValue } from './yamlFiles.js';

const SCHEMA_URL = new URL('../configuration.schema.yaml', import.meta.url);
// YAML would read a serial such as 00123456 or 12E45678 as a number.
const TEXT_KEYS = ['serial', 'secret'];

function isLoopback(hostname) {
    return (
        hostname === 'localhost' || hostname === '[::1]' || (isIPv4(hostname) && hostname.startsWith('127.'))
    );
}

function isSecureServerUrl(text) {
    const url = URL.canParse(text) ? new URL(text) : null;
    return !url?.hash && (url?.protocol === 'wss:' || (url?.protocol === 'ws:' && isLoopback(url.hostname)));
}

/** Returns the validated content of `file`, with paths resolved against its directory. */
export function loadConfiguration(file) {
    const value = readYamlFile(file);
    validateYamlValue({ file, value, schemaUrl: SCHEMA_URL, definitionName: 'Driver' });

    const untypedValue = readYamlFile(file, { schema: 'failsafe' });
    for (const key of TEXT_KEYS.filter((textKey) => typeof value[textKey] === 'number')) {
        value[key] = untypedValue[key];
    }
    validateYamlValue({ file, value, schemaUrl: SCHEMA_URL, definitionName: value.driver });

    if (!isSecureServerUrl(value.server_url)) {
        throw new ConfigurationError(file, [
            'server_url must have the form wss://host/gateway; ws:// is accepted only for a loopback address',
        ]);
    }
    if (Boolean(value.host) === Boolean(value.serial_port)) {
        throw new ConfigurationError(file, ['host or serial_port is required, and not both']);
    }
    return {
        ...value,
        serial: value.serial.toUpperCase(),
        data_directory: resolve(dirname(file), value.data_directory),
    };
}
