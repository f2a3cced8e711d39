import { makeValidator, port, str } from 'envalid';
import { readEnvironment, validateVariables } from '../src/config.js';

// A reset drops this database, so the prefix keeps it away from any other.
const devDatabaseName = makeValidator((name) => {
    if (!/^plenum_dev\w{0,50}$/.test(name)) {
        throw new Error(`"${name}" must start with plenum_dev and hold only letters, digits and underscores`);
    }
    return name;
});

const DEV_VARIABLES = {
    DEV_API_PORT: port({ default: 4000 }),
    DEV_CONTROL_PORT: port({ default: undefined }),
    DEV_METRO_PORT: port({ default: 8081 }),
    DEV_DATABASE_NAME: devDatabaseName({ default: 'plenum_dev' }),
    LOG_LEVEL: str({ default: 'warn' }),
};

export function loadDevSettings() {
    const variables = validateVariables(readEnvironment(), DEV_VARIABLES);
    return {
        apiPort: variables.DEV_API_PORT,
        controlPort: variables.DEV_CONTROL_PORT ?? variables.DEV_API_PORT + 1,
        metroPort: variables.DEV_METRO_PORT,
        databaseName: variables.DEV_DATABASE_NAME,
        logLevel: variables.LOG_LEVEL,
    };
}
