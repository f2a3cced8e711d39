import { once } from 'node:events';
import express from 'express';
import { collectDefaultMetrics } from 'prom-client';

/**
 * Serves GET /metrics without authentication, on a listener apart from the API's. A scrape reads only the process's
 * memory, so it also works during a database outage.
 */
export async function startMetricsServer({ registry }, { host, port }) {
    collectDefaultMetrics({ register: registry });
    const app = express().get('/metrics', async (request, response) => {
        response.type(registry.contentType).send(await registry.metrics());
    });
    const server = app.listen({ host, port });
    await once(server, 'listening');

    async function stop() {
        server.close().closeAllConnections();
        await once(server, 'close');
    }

    return { stop };
}
