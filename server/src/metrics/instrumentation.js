/** Labels requests by the contract's path template, never by their URL. */
export function createRequestTimer(metrics) {
    return function timeRequest(request, response, next) {
        const stopTimer = metrics.requestDuration.startTimer();
        response.once('finish', () => {
            const route = request.openapi?.openApiRoute ?? 'unknown';
            stopTimer({ method: request.method, route, status: response.statusCode });
        });
        next();
    };
}

/** Returns the queue with a measured `write`. The cost is per message, whatever its number of readings. */
export function instrumentIngestQueue(metrics, ingestQueue) {
    let uncommittedCount = 0;
    metrics.addGauge('ingest_queue_depth', 'Gateway messages that await their commit.', [], () => [
        [{}, uncommittedCount],
    ]);

    async function write(item) {
        const stopTimer = metrics.ingestDuration.startTimer();
        uncommittedCount += 1;
        try {
            await ingestQueue.write(item);
        } finally {
            uncommittedCount -= 1;
        }
        stopTimer();
        metrics.ingestedReadings.inc(item.report?.readings.length ?? 0);
        if (item.result) {
            metrics.commandEvents.inc({ event: item.result.outcome });
        }
    }

    return { ...ingestQueue, write };
}

export function instrumentEndpoints(metrics, endpointsByPath) {
    metrics.addGauge('connections', 'Open WebSocket connections.', ['path'], () =>
        Object.entries(endpointsByPath).map(([path, endpoint]) => [{ path }, endpoint.countSockets()]),
    );
}

export function instrumentPools(metrics, databasesByName) {
    const listSamples = () =>
        Object.entries(databasesByName).flatMap(([name, { pool }]) => [
            [{ pool: name, state: 'busy' }, pool.totalCount - pool.idleCount],
            [{ pool: name, state: 'idle' }, pool.idleCount],
            [{ pool: name, state: 'waiting' }, pool.waitingCount],
        ]);
    metrics.addGauge(
        'pool_clients',
        'Busy and idle database connections, and callers waiting for one.',
        ['pool', 'state'],
        listSamples,
    );
}

export function instrumentChangeBus(metrics, changeBus) {
    metrics.addGauge('change_bus_connected', '1 while this process hears of committed changes.', [], () => [
        [{}, Number(changeBus.isConnected())],
    ]);
}
