import { afterAll, beforeAll } from 'vitest';
import { DEV_MAIL_FROM, startMailServer } from '../../dev/mailServer.js';
import { createServer } from '../../src/createServer.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { addMilliseconds } from '../../src/time.js';
import { createTestDatabase } from './testDatabase.js';

/** A clock that stands still until a test moves it. */
function createManualClock() {
    let currentTime = new Date('2026-03-02T09:00:00Z');
    return {
        getCurrentTime: () => currentTime,
        setTime: (time) => (currentTime = new Date(time)),
        advance: (milliseconds) => (currentTime = addMilliseconds(currentTime, milliseconds)),
    };
}

/** Starts a server on a free loopback port. A second one takes the first's `clock` and `config`. */
export async function startTestServer({ config, clock = createManualClock(), ...services }) {
    const mailServer = await startMailServer();
    const fullConfig = {
        host: '127.0.0.1',
        port: 0,
        trustedProxies: ['loopback'],
        commandTimeoutMs: 30_000,
        validateResponses: true,
        smtpUrl: mailServer.url,
        mailFrom: DEV_MAIL_FROM,
        ...config,
    };
    const logger = createLogger(process.env.LOG_LEVEL ?? 'error');
    const mailer = createSmtpMailer(fullConfig);
    const server = await createServer({ config: fullConfig, clock, logger, mailer, ...services });
    const port = await server.start();

    /** Moves the clock, then runs what has become due. */
    async function advanceTime(milliseconds) {
        clock.advance(milliseconds);
        await server.runSweeps();
    }

    async function stop() {
        await server.stop();
        await mailServer.stop();
    }

    return { ...server, ...server.runtime, mailServer, stop, url: `http://127.0.0.1:${port}`, advanceTime };
}

/** Gives a test file one server with its own database. The returned object is filled in before the first test. */
export function setUpTestServer({ config, ...services } = {}) {
    const server = {};
    let testDatabase;

    beforeAll(async () => {
        testDatabase = await createTestDatabase();
        const { databaseUrl } = testDatabase;
        Object.assign(server, await startTestServer({ config: { databaseUrl, ...config }, ...services }));
    });

    afterAll(async () => {
        await server.stop?.();
        await testDatabase?.drop();
    });

    return server;
}
