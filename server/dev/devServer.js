import { createServer } from '../src/createServer.js';
import { startMailFake } from './fakes/mail.js';
import { startPushRelayFake } from './fakes/pushRelay.js';

/**
 * Each function starts the fake of one external service. It takes `{ printsMessages }` and resolves to
 * `{ name, config?, services?, stop }`, plus whatever tests read from it as `server.fakes[name]`.
 */
const FAKE_STARTERS = [startMailFake, startPushRelayFake];

/** Starts the real server on plain HTTP, with fakes in place of its external services. */
export async function startDevServer({
    databaseUrl,
    host = '127.0.0.1',
    port = 0,
    clock,
    logger,
    printsMessages = false,
}) {
    const fakes = await Promise.all(FAKE_STARTERS.map((startFake) => startFake({ printsMessages })));
    const config = {
        databaseUrl,
        host,
        port,
        commandTimeoutMs: 30_000,
        corsOrigin: true,
        validateResponses: true,
        ...Object.assign({}, ...fakes.map((fake) => fake.config)),
    };
    const services = Object.assign({ config, clock, logger }, ...fakes.map((fake) => fake.services));
    const server = await createServer(services);
    const listeningPort = await server.start();

    async function stop() {
        await server.stop();
        await Promise.all(fakes.map((fake) => fake.stop()));
    }

    return {
        ...server.runtime,
        port: listeningPort,
        url: `http://127.0.0.1:${listeningPort}`,
        fakes: Object.fromEntries(fakes.map((fake) => [fake.name, fake])),
        runSweeps: server.runSweeps,
        stop,
    };
}
