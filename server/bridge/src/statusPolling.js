import { runDeviceTask } from './deviceQueue.js';
import { publishReadings } from './reports.js';
import { saveAddresses, storeReading } from './units.js';

// A long poll, such as one over a serial bus, publishes its changes as it goes.
const PARTIAL_PUBLISH_INTERVAL_MS = 1000;

function logDeviceState(bridge, error) {
    if (error?.message !== bridge.deviceErrorMessage && !bridge.abortController.signal.aborted) {
        if (error) {
            bridge.logger.warn(`polling the device failed: ${error.message}`);
        } else {
            bridge.logger.info('the device answers again');
        }
    }
    bridge.deviceErrorMessage = error?.message;
}

/** Stores a reading for every unit. A unit that the poll did not return is unreachable. */
async function readAllUnits(bridge) {
    const previousReadings = new Set([...bridge.units.values()].map((unit) => unit.reading));
    const batches = bridge.driver.pollUnits();
    let publishTime = performance.now();

    async function storeNextBatch() {
        const { done, value: readings } = await batches.next();
        readings?.forEach((reading) => storeReading(bridge, reading));
        return !done;
    }

    try {
        while (await runDeviceTask(bridge, storeNextBatch)) {
            if (performance.now() - publishTime >= PARTIAL_PUBLISH_INTERVAL_MS) {
                publishReadings(bridge);
                publishTime = performance.now();
            }
        }
        logDeviceState(bridge, null);
    } catch (error) {
        logDeviceState(bridge, error);
    }

    bridge.abortController.signal.throwIfAborted();
    for (const { address, reading } of bridge.units.values()) {
        if (previousReadings.has(reading)) {
            storeReading(bridge, { address, reachable: false });
        }
    }
}

/** Stops at the first failure, and tries that unit last on the next poll, so that it delays no other for long. */
async function describeNewUnits(bridge) {
    const newUnits = [...bridge.units.values()]
        .filter((unit) => unit.reading.reachable && !unit.definition)
        .sort((first, second) => (first.describeFailureTime ?? 0) - (second.describeFailureTime ?? 0));

    for (const unit of newUnits) {
        try {
            unit.definition = await runDeviceTask(bridge, () => bridge.driver.describeUnit(unit.address));
        } catch (error) {
            bridge.abortController.signal.throwIfAborted();
            bridge.logger.warn({ address: unit.address }, `describing the unit failed: ${error.message}`);
            unit.describeFailureTime = performance.now();
            return;
        }
    }
}

export async function pollStatus(bridge) {
    const previousUnitCount = bridge.units.size;
    await readAllUnits(bridge);
    if (bridge.units.size !== previousUnitCount) {
        saveAddresses(bridge);
    }
    await describeNewUnits(bridge);
    bridge.hasPolled = true;
    bridge.resolveFirstPoll();
    publishReadings(bridge);
}
