import { parseArgs } from 'node:util';
import { provisionGateway } from '../gateways/credentials.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (database) => {
    const { values: options } = parseArgs({ options: { json: { type: 'boolean' } } });
    const { serial, claim_code, secret } = await provisionGateway(database);

    if (options.json) {
        console.log(JSON.stringify({ serial, claim_code, secret }));
    } else {
        console.log(`Serial      ${serial}\nClaim code  ${claim_code}\nSecret      ${secret}`);
        console.log(
            "\nPrint the serial and the code on the device. The secret goes in the bridge's file only.",
        );
    }
});
