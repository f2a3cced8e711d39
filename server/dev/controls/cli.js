import { runEntryPoint, StartupError } from '../../src/startup.js';
import { loadDevSettings } from '../settings.js';
import { formatUsage } from './controls.js';
import { CONTROL_HOST } from './controlServer.js';

await runEntryPoint(async () => {
    const args = process.argv.slice(2);
    if (args.length === 0) {
        console.log(formatUsage());
        return;
    }
    const url = `http://${CONTROL_HOST}:${loadDevSettings().controlPort}`;
    const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(args),
    }).catch(() => {
        throw new StartupError(`No fault controls answer at ${url}. Start "npm run dev" first.`);
    });
    console.log(await response.text());
    process.exitCode = response.ok ? 0 : 1;
});
