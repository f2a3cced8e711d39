import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { CLOSE_CODES } from 'plenum-bridge/protocol';
import { expect, test } from 'vitest';
import { rotateGatewaySecret } from '../../src/gateways/rotateSecret.js';
import { connectFakeBridge, openGatewaySocket } from '../support/fakeBridge.js';
import { createSiteFixture, createUnclaimedGateway, listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const COMMAND_PATH = fileURLToPath(new URL('../../src/cli/rotateGatewaySecret.js', import.meta.url));

const server = setUpTestServer();

function rotateSecret(serial) {
    return rotateGatewaySecret(server.database, serial, server.clock.getCurrentTime());
}

function runCommand(serial) {
    return promisify(execFile)(process.execPath, [COMMAND_PATH, '--serial', serial, '--json'], {
        env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    });
}

test('the command ends the connection', async () => {
    const { gateway, bridge } = await createSiteFixture(server);

    await runCommand(gateway.serial);

    expect((await bridge.closed).code).toBe(CLOSE_CODES.sessionEnded);
});

test('the command prints a secret that connects', async () => {
    const { gateway } = await createSiteFixture(server);

    const { stdout } = await runCommand(gateway.serial.toLowerCase());

    expect((await connectFakeBridge(server, JSON.parse(stdout))).claimed).toBe(true);
});

test('the command fails for an unknown serial', async () => {
    await expect(runCommand('UNKNOWN12345')).rejects.toMatchObject({
        code: 1,
        stderr: 'No gateway has the serial UNKNOWN12345.\n',
    });
});

test('refuses the old secret', async () => {
    const { gateway } = await createUnclaimedGateway(server);

    await rotateSecret(gateway.serial);

    await expect(openGatewaySocket(server, gateway)).rejects.toThrow('401');
});

test("audits the rotation in the owner's organisation, without the secret", async () => {
    const { admin, gateway } = await createSiteFixture(server);

    await rotateSecret(gateway.serial);

    const [entry] = await listAuditEntries(admin, 'gateway.rotate_secret');
    expect(entry.after).toEqual({ serial: gateway.serial, name: gateway.serial });
});
