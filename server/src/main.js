import { loadConfig, readEnvironment } from './config.js';
import { createServer } from './createServer.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createPushRelay } from './notifications/pushRelay.js';
import { runEntryPoint } from './startup.js';
import { systemClock } from './time.js';

await runEntryPoint(async () => {
    const config = loadConfig(readEnvironment());
    const logger = createLogger(config.logLevel);
    const server = await createServer({
        config,
        logger,
        clock: systemClock,
        mailer: createSmtpMailer(config),
        pushRelay: config.pushRelay && createPushRelay(config.pushRelay),
    });
    await server.start();

    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => server.stop());
    }
});
