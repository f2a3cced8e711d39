import { STATUS_CODES } from 'node:http';
import { Problem, requireFound } from './problems.js';
import { createTransportCheck } from './transport.js';

/** Routes WebSocket upgrades to `endpoints`, keyed by path. An endpoint refuses one by throwing a Problem. */
export function createUpgradeHandler({ config, logger }, endpoints) {
    const isTransportSecure = createTransportCheck(config);
    const endpointsByPath = new Map(Object.entries(endpoints));

    return async function handleUpgrade(request, socket, head) {
        socket.on('error', (error) => logger.debug({ reason: error.message }, 'socket error'));
        try {
            if (!isTransportSecure(request)) {
                throw new Problem('tls_required');
            }
            await requireFound(endpointsByPath.get(request.url)).handleUpgrade(request, socket, head);
        } catch (error) {
            if (!(error instanceof Problem)) {
                logger.error({ err: error, path: request.url }, 'upgrade failed');
            }
            const status = error.body?.status ?? 503;
            socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
                socket.destroy(),
            );
        }
    };
}
