import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

// Expo's CLI then needs no account and no internet. The caller's environment overrides each of these.
const DEFAULT_ENVIRONMENT = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Otherwise it finds the `typescript` that the API type generator needs, and writes a tsconfig.json.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
};

export function spawnExpo(args, { cwd = REPOSITORY_DIRECTORY, env, stdio = 'inherit' } = {}) {
    const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
    return spawn(process.execPath, [cliPath, ...args], {
        cwd,
        stdio,
        env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...env },
    });
}

/** Runs `expo export`, and prints only its errors. */
export async function runExpoExport(args, options) {
    const child = spawnExpo(['export', ...args], { ...options, stdio: ['ignore', 'ignore', 'inherit'] });
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
        throw new Error(`expo export ${args.join(' ')} exited with code ${exitCode}`);
    }
}
