import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command in server/ until it exits or the test ends. */
export function startProcess(command, args, environment) {
    const childProcess = spawnProcess(command, args, environment);
    onTestFinished(childProcess.kill);
    return childProcess;
}

/** Runs a command in server/ until it exits or `kill` is called. `exit` resolves to its exit code and output. */
export function spawnProcess(command, args, environment) {
    const child = spawn(command, args, { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } });
    const output = { stdout: '', stderr: '' };
    for (const name of ['stdout', 'stderr']) {
        child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
    }
    const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

    /** Resolves to the first match of `pattern` in the standard output. */
    function waitForOutput(pattern) {
        return vi.waitFor(
            () => {
                const match = pattern.exec(output.stdout);
                if (!match) {
                    throw new Error(`no match of ${pattern} in:\n${output.stdout}${output.stderr}`);
                }
                return match;
            },
            { timeout: 60_000, interval: 25 },
        );
    }

    async function kill() {
        child.kill('SIGKILL');
        await exit;
    }

    return { child, exit, kill, waitForOutput };
}
