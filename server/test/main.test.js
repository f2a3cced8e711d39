import { once } from 'node:events';
import http from 'node:http';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startMailServer } from '../dev/mailServer.js';
import { startProcess } from './support/childProcess.js';
import { openGatewaySocket } from './support/fakeBridge.js';
import { createEmail, PASSWORD } from './support/fixtures.js';
import { findFreePort } from './support/ports.js';
import { spawnServerProcess } from './support/serverProcess.js';
import { writeCertificate } from './support/temporaryFiles.js';
import { createTestDatabase } from './support/testDatabase.js';

vi.setConfig({ testTimeout: 90_000 });

let testDatabase;
let mailServer;

beforeAll(async () => {
    [testDatabase, mailServer] = await Promise.all([createTestDatabase(), startMailServer()]);
});

afterAll(() => Promise.all([testDatabase.drop(), mailServer.stop()]));

async function spawnServer(environment) {
    const server = await spawnServerProcess({
        DATABASE_URL: testDatabase.databaseUrl,
        SMTP_URL: mailServer.url,
        ...environment,
    });
    onTestFinished(server.kill);
    return server;
}

async function startServer(environment = { TRUST_PROXY: 'loopback' }) {
    const server = await spawnServer(environment);
    await server.waitForOutput(/server started/);
    return server;
}

async function provisionGateway() {
    const { exit } = startProcess('npm', ['run', '--silent', 'provision:gateway', '--', '--json'], {
        DATABASE_URL: testDatabase.databaseUrl,
    });
    return JSON.parse((await exit).stdout);
}

test('serves HTTPS with a certificate', async () => {
    const { cert, environment } = await writeCertificate();
    const server = await startServer(environment);

    const response = await supertest(server.url).get('/health').ca(cert);

    expect(response.body).toEqual({ status: 'ok' });
});

test('refuses to start with neither a certificate nor a proxy', async () => {
    const server = await spawnServer({});

    expect(await server.exit).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/^Set TLS_CERT_FILE/),
    });
});

test('names DATABASE_URL in one line when PostgreSQL is unreachable', async () => {
    const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/plenum`;

    const server = await spawnServer({ DATABASE_URL, TRUST_PROXY: 'loopback' });

    expect(await server.exit).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/^Cannot connect to PostgreSQL .*DATABASE_URL.*\n$/),
    });
});

test('provision:gateway --json prints a serial, a claim code and a secret', async () => {
    expect(await provisionGateway()).toEqual({
        serial: expect.stringMatching(/^[A-Z0-9]{8,20}$/),
        claim_code: expect.stringMatching(/^\d{6}$/),
        secret: expect.any(String),
    });
});

test("closes a provisioned gateway's connection on SIGTERM", async () => {
    const [server, credentials] = await Promise.all([startServer(), provisionGateway()]);
    const connection = await openGatewaySocket(server, credentials);

    server.child.kill('SIGTERM');

    expect(await connection.closed).toMatchObject({ code: 1001 });
});

test('exits with 0 on SIGTERM while a gateway is connected', async () => {
    const [server, credentials] = await Promise.all([startServer(), provisionGateway()]);
    await openGatewaySocket(server, credentials);

    server.child.kill('SIGTERM');

    expect(await server.exit).toMatchObject({ exitCode: 0 });
});

test('finishes a request in progress on SIGTERM', async () => {
    const server = await startServer();
    const request = http.request(`${server.url}/auth/signup`, {
        method: 'POST',
        agent: false,
        headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    server.child.kill('SIGTERM');
    request.end(JSON.stringify({ email: createEmail(), password: PASSWORD }));

    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await server.exit).toMatchObject({ exitCode: 0 });
});
