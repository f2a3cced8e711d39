import { expect, test } from 'vitest';
import { CLOSE_CODES } from '../src/protocol.js';
import { getReconnectDelay } from '../src/serverConnection.js';
import { DEFAULT_TIMING } from '../src/timing.js';
import {
    createRecordingLogger,
    createTestDriver,
    startEmulator,
    startSystem,
    startTestBridge,
} from './support/fixtures.js';
import { startScriptedServer, waitUntil } from './support/scriptedServer.js';

function listDelays(options) {
    return Array.from({ length: 100 }, () =>
        getReconnectDelay({ closeCode: 1006, timing: DEFAULT_TIMING, ...options }),
    );
}

test.each(['sessionEnded', 'clockChanged'])('reconnects without backoff after %s', async (closeReason) => {
    const { server } = await startSystem({
        timing: { reconnectMinDelayMs: 60_000, reconnectMaxDelayMs: 60_000 },
    });

    server.closeConnection(CLOSE_CODES[closeReason]);

    await server.waitForMessageCount('handshake', 2);
});

test('reconnects when the server stops answering pings', async () => {
    const { server } = await startSystem({
        serverBehavior: { answersPing: false },
        timing: { pingIntervalMs: 100 },
    });

    await server.waitForMessageCount('handshake', 2);
});

test('reconnects when the server does not answer the handshake', async () => {
    const { server } = await startSystem({
        serverBehavior: { answersHandshake: false },
        timing: { handshakeTimeoutMs: 200 },
    });

    await server.waitForMessageCount('handshake', 2);
});

test('logs wrong credentials and keeps trying', async () => {
    const { lines, logger } = createRecordingLogger();
    const driver = createTestDriver(await startEmulator());

    await startTestBridge({ server: await startScriptedServer(), driver, logger, secret: 'wrong' });

    await waitUntil(() => expect(lines.length).toBeGreaterThan(1));
    expect(lines[1]).toContain('check serial and secret');
});

test('skips a message of an unknown type', async () => {
    const { server } = await startSystem();

    server.send({ type: 'firmware_update' });

    const result = await server.executeCommand({ address: 'L1.100', kind: 'power', value: 'off' });
    expect(result.outcome).toBe('applied');
});

test('caps the reconnection delay below 30 s', () => {
    const delays = listDelays({ attemptCount: 2000 });

    expect(Math.max(...delays)).toBeLessThan(30_000);
});

test('adds jitter to the reconnection delay', () => {
    const delays = listDelays({ attemptCount: 2000 });

    expect(new Set(delays).size).toBeGreaterThan(1);
});

test('waits long after another bridge replaced it', () => {
    const delays = listDelays({ attemptCount: 0, closeCode: CLOSE_CODES.replaced });

    expect(Math.min(...delays)).toBeGreaterThan(10_000);
});
