import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { stringify } from 'yaml';
import { startCoolMasterEmulator } from '../../dev/emulators/coolMasterEmulator.js';
import { provisionGateway } from '../../src/gateways/credentials.js';
import { startProcess } from '../support/childProcess.js';
import { createTemporaryDirectory, writeCertificate } from '../support/temporaryFiles.js';
import { setUpDeployment } from './deployment.js';

const deployment = setUpDeployment();

async function startBridgeProcess(server, environment) {
    const { serial, secret } = await provisionGateway(server.database);
    const { host, port, stop } = await startCoolMasterEmulator({ units: [{ address: 'L1.100' }] });
    onTestFinished(stop);
    const file = path.join(createTemporaryDirectory(), 'bridge.yaml');
    const server_url = `${server.url.replace('https', 'wss')}/gateway`;
    writeFileSync(
        file,
        stringify({ server_url, serial, secret, data_directory: 'data', driver: 'coolmaster', host, port }),
    );
    return startProcess(process.execPath, ['bridge/src/main.js', '--config', file], environment);
}

test('the bridge connects over wss only when it trusts the certificate', async () => {
    const { environment } = await writeCertificate();
    const server = await deployment.startServer(environment);

    const trustingBridge = await startBridgeProcess(server, {
        NODE_EXTRA_CA_CERTS: environment.TLS_CERT_FILE,
    });
    const otherBridge = await startBridgeProcess(server);

    await trustingBridge.waitForOutput(/connected to the server/);
    await otherBridge.waitForOutput(/self-signed certificate/);
    expect(await server.getMetric('plenum_connections{path="/gateway"}')).toBe(1);
});
