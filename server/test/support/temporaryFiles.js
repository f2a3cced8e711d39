import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

export function createTemporaryDirectory() {
    const directory = mkdtempSync(path.join(tmpdir(), 'plenum-test-'));
    onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}

/** Resolves to a self-signed certificate for 127.0.0.1, and the server's variables that name its files. */
export async function writeCertificate() {
    const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
        algorithm: 'sha256',
        extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    });
    const directory = createTemporaryDirectory();
    const environment = {
        TLS_CERT_FILE: path.join(directory, 'cert.pem'),
        TLS_KEY_FILE: path.join(directory, 'key.pem'),
    };
    writeFileSync(environment.TLS_CERT_FILE, cert);
    writeFileSync(environment.TLS_KEY_FILE, key);
    return { cert, environment };
}
