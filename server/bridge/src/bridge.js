import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdirSync } from 'node:fs';
import { pino } from 'pino';
import { pollAllParameters, pollSubscribedParameters } from './parameterPolling.js';
import { startPeriodicTask } from './periodicTask.js';
import { replayBacklog } from './reports.js';
import { connectToServer, disconnectFromServer } from './serverConnection.js';
import { pollStatus } from './statusPolling.js';
import { openCommandJournal } from './storage/commandJournal.js';
import { openReportBuffer } from './storage/reportBuffer.js';
import { DEFAULT_TIMING } from './timing.js';
import { loadUnits } from './units.js';

const DEFAULT_MAX_BUFFER_BYTES = 1024 ** 3;

export function createBridge({
    driver,
    serverUrl,
    serial,
    secret,
    dataDirectory,
    maxBufferBytes = DEFAULT_MAX_BUFFER_BYTES,
    logger = pino({ level: 'silent' }),
    timing = {},
    getCurrentTime = Date.now,
}) {
    return {
        driver,
        serverUrl,
        serial,
        secret,
        dataDirectory,
        maxBufferBytes,
        logger,
        timing: { ...DEFAULT_TIMING, ...timing },
        getCurrentTime,
        bootId: randomUUID(),
        abortController: new AbortController(),
        deviceQueue: Promise.resolve(),
        commandQueues: new Map(),
        session: null,
        reconnectAttemptCount: 0,
        // Null until the server tells. Reports are buffered unless it is false.
        isClaimed: null,
        hasPolled: false,
        deviceErrorMessage: undefined,
        lastFullReportTime: -Infinity,
    };
}

/** Opens the data directory and starts polling and connecting. It waits for neither the device nor the server. */
export async function startBridge(bridge) {
    const { dataDirectory, logger, timing } = bridge;
    const { signal } = bridge.abortController;
    setMaxListeners(0, signal);

    mkdirSync(dataDirectory, { recursive: true });
    bridge.reportBuffer = openReportBuffer({ dataDirectory, maxBytes: bridge.maxBufferBytes, logger });
    bridge.commandJournal = openCommandJournal({ dataDirectory, logger });
    bridge.units = loadUnits(bridge);
    bridge.firstPoll = new Promise((resolve) => {
        bridge.resolveFirstPoll = resolve;
    });

    function logTaskError(error) {
        if (!signal.aborted) {
            logger.error({ err: error }, 'periodic task failed');
        }
    }

    function startTask(run, intervalMs) {
        return startPeriodicTask({ run: async () => run(bridge), intervalMs, onError: logTaskError });
    }

    bridge.tasks = {
        status: startTask(pollStatus, timing.pollIntervalMs),
        subscribedParameters: startTask(pollSubscribedParameters, timing.subscribedParameterIntervalMs),
        allParameters: startTask(pollAllParameters, timing.subscribedParameterIntervalMs),
        backlog: startTask(replayBacklog, timing.backlogIntervalMs),
    };
    connectToServer(bridge);
}

export async function stopBridge(bridge) {
    bridge.abortController.abort();
    bridge.resolveFirstPoll();
    await Promise.all([
        ...Object.values(bridge.tasks).map((task) => task.stop()),
        ...bridge.commandQueues.values(),
        bridge.driver.disconnect(),
    ]);
    // A task that was in progress may have reconnected to the device.
    await bridge.driver.disconnect();
    await disconnectFromServer(bridge);
}
