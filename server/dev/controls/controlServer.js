import { once } from 'node:events';
import express from 'express';
import { LookupError } from '../demo/startDemo.js';
import { runControl, UsageError } from './controls.js';

export const CONTROL_HOST = '127.0.0.1';

/** Takes a control's name and arguments as a JSON array. It has no authentication, so it listens on loopback only. */
export async function startControlServer(demo, port) {
    const app = express();
    app.post('/', express.json(), async (request, response) => {
        try {
            response.type('text').send(await runControl(demo, request.body ?? []));
        } catch (error) {
            if (!(error instanceof UsageError || error instanceof LookupError)) {
                throw error;
            }
            response.status(400).type('text').send(error.message);
        }
    });

    const httpServer = app.listen(port, CONTROL_HOST);
    await once(httpServer, 'listening');
    return { port: httpServer.address().port, stop: () => once(httpServer.close(), 'close') };
}
