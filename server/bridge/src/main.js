import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { createBridge, startBridge, stopBridge } from './bridge.js';
import { checkInstallation } from './check.js';
import { loadConfiguration } from './configuration.js';
import { createDriver } from './drivers/createDriver.js';
import { DEFAULT_TIMING } from './timing.js';
import { ConfigurationError } from './yamlFiles.js';

const USAGE = 'Usage: node bridge/src/main.js --config FILE [--check]';
const USAGE_EXIT_CODE = 2;

async function runBridge(configurationFile, configuration, connectionOptions) {
    const logger = pino({ level: configuration.log_level ?? 'info' });
    const bridge = createBridge({
        ...connectionOptions,
        dataDirectory: configuration.data_directory,
        maxBufferBytes: configuration.buffer_size_mb && configuration.buffer_size_mb * 1024 ** 2,
        timing: { pollIntervalMs: configuration.poll_interval_ms ?? DEFAULT_TIMING.pollIntervalMs },
        logger,
    });
    await startBridge(bridge).catch((error) => {
        throw error.syscall
            ? new ConfigurationError(configurationFile, [`data_directory is not usable: ${error.message}`])
            : error;
    });
    logger.info({ serial: bridge.serial, model: bridge.driver.model }, 'bridge started');

    for (const signalName of ['SIGINT', 'SIGTERM']) {
        process.once(signalName, () => stopBridge(bridge));
    }
}

async function main() {
    const { values } = parseArgs({ options: { config: { type: 'string' }, check: { type: 'boolean' } } });
    if (!values.config) {
        console.error(USAGE);
        return USAGE_EXIT_CODE;
    }
    const configuration = loadConfiguration(values.config);
    const { server_url: serverUrl, serial, secret } = configuration;
    const connectionOptions = {
        driver: createDriver(configuration, values.config),
        serverUrl,
        serial,
        secret,
    };

    if (values.check) {
        return (await checkInstallation({ ...connectionOptions, printLine: console.log })) ? 0 : 1;
    }
    await runBridge(values.config, configuration, connectionOptions);
    return 0;
}

try {
    process.exitCode = await main();
} catch (error) {
    const isUsageError = error.code?.startsWith('ERR_PARSE_ARGS');
    if (!isUsageError && !(error instanceof ConfigurationError)) {
        throw error;
    }
    console.error(isUsageError ? `${error.message}\n${USAGE}` : error.message);
    process.exitCode = USAGE_EXIT_CODE;
}
