import { Logger } from 'graphile-worker';

const PINO_LEVELS = { error: 'warn', warning: 'warn', info: 'debug', debug: 'trace' };

/** Adapts pino to graphile-worker. Its errors are warnings here, because it retries what failed. */
export function createJobLogger(logger) {
    return new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
