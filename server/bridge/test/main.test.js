import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { startEmulator, writeYamlFile } from './support/fixtures.js';
import { CREDENTIALS, startScriptedServer } from './support/scriptedServer.js';

const MAIN_FILE = fileURLToPath(new URL('../src/main.js', import.meta.url));

async function startProcess({ changes, options = [] } = {}) {
    const server = await startScriptedServer();
    const { host, port } = await startEmulator({ units: [{ address: 'L1.100', name: 'Lobby' }] });
    const configuration = {
        ...CREDENTIALS,
        server_url: server.url,
        data_directory: 'data',
        driver: 'coolmaster',
    };
    const file = writeYamlFile({ ...configuration, host, port, ...changes });

    const child = spawn(process.execPath, [MAIN_FILE, '--config', file, ...options]);
    onTestFinished(() => void child.kill('SIGKILL'));
    const chunks = [];
    [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => chunks.push(chunk)));
    const exit = once(child, 'close').then(([exitCode]) => ({
        exitCode,
        output: Buffer.concat(chunks).toString(),
    }));
    return { server, child, exit };
}

test('reports units and exits cleanly on SIGTERM', async () => {
    const { server, child, exit } = await startProcess();
    await server.waitForReading('L1.100', { reachable: true });

    child.kill('SIGTERM');

    expect(await exit).toMatchObject({ exitCode: 0 });
});

test('exits with one line for a faulty configuration', async () => {
    const { exit } = await startProcess({ changes: { port: 'high' } });

    expect(await exit).toEqual({
        exitCode: 2,
        output: expect.stringMatching(/^\S+: port must be integer\n$/),
    });
});

test('--check prints the units found', async () => {
    const { exit } = await startProcess({ options: ['--check'] });

    const { exitCode, output } = await exit;

    expect(exitCode).toBe(0);
    expect(output).toMatch(/L1\.100 +Lobby +on +cool +22\.0 °C +24\.0 °C/);
});

test('--check sends no handshake, which would replace a running bridge', async () => {
    const { server, exit } = await startProcess({ options: ['--check'] });

    await exit;

    expect(server.messages).toEqual([]);
});

test('--check fails for a wrong secret', async () => {
    const { exit } = await startProcess({ changes: { secret: 'wrong' }, options: ['--check'] });

    expect(await exit).toEqual({ exitCode: 1, output: expect.stringContaining('check serial and secret') });
});

test('--check fails for a device that is down', async () => {
    const { host, port, setOnline } = await startEmulator();
    setOnline(false);

    const { exit } = await startProcess({ changes: { host, port }, options: ['--check'] });

    expect(await exit).toEqual({ exitCode: 1, output: expect.stringContaining('Device: FAILED') });
});
