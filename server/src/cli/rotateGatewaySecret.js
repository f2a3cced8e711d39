import { parseArgs } from 'node:util';
import { rotateGatewaySecret } from '../gateways/rotateSecret.js';
import { StartupError } from '../startup.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (database) => {
    const { values: options } = parseArgs({
        options: { serial: { type: 'string' }, json: { type: 'boolean' } },
    });
    if (!options.serial) {
        throw new StartupError('Usage: npm run rotate:gateway-secret -- --serial SERIAL [--json]');
    }
    const credentials = await rotateGatewaySecret(database, options.serial, new Date());
    if (!credentials) {
        throw new StartupError(`No gateway has the serial ${options.serial}.`);
    }

    if (options.json) {
        console.log(JSON.stringify(credentials));
    } else {
        console.log(`Serial  ${credentials.serial}\nSecret  ${credentials.secret}`);
        console.log('\nThe bridge is disconnected until its configuration file has this secret.');
    }
});
