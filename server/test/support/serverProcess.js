import { DEV_MAIL_FROM } from '../../dev/mailServer.js';
import { spawnProcess } from './childProcess.js';
import { findFreePort } from './ports.js';

/** Runs the production entry on a free loopback port. The caller ends it with `kill`. */
export async function spawnServerProcess(environment) {
    const port = environment.PORT ?? (await findFreePort());
    const serverProcess = spawnProcess(process.execPath, ['src/main.js'], {
        HOST: '127.0.0.1',
        LOG_LEVEL: 'info',
        MAIL_FROM: DEV_MAIL_FROM,
        ...environment,
        PORT: port,
    });
    const url = `${environment.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`;
    return { ...serverProcess, port, url };
}
