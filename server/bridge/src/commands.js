import { setTimeout as sleep } from 'node:timers/promises';
import {
    describeMismatch,
    getCommandTarget,
    getReadingValue,
    isValueApplied,
    validateCommandValue,
} from './commandValues.js';
import { runDeviceTask } from './deviceQueue.js';
import { CommandError, DeviceError, NO_UNIT_REPLY_REASON } from './drivers/errors.js';
import { sendInventory } from './inventory.js';
import { getSynchronizedSession, sendMessage } from './messages.js';
import { publishParameters } from './parameterPolling.js';
import { createReport } from './reports.js';
import { storeReading } from './units.js';

const FIRST_RETRY_DELAY_MS = 25;
const MAX_RETRY_DELAY_MS = 1000;
// Read-back ends this long before the deadline, so that the result arrives before the command expires.
const RESULT_DELIVERY_MARGIN_MS = 1000;

function getFailureReason(bridge, error) {
    if (bridge.abortController.signal.aborted) {
        return 'the gateway stopped before the unit confirmed';
    }
    if (error instanceof CommandError) {
        return error.message;
    }
    bridge.logger.warn({ err: error }, 'command failed');
    return error instanceof DeviceError
        ? 'no valid reply from the equipment'
        : 'internal error in the gateway';
}

async function readCommandValue(bridge, unit, command) {
    const reading = await bridge.driver.readUnit(unit.address);
    storeReading(bridge, reading);
    if (!reading.reachable) {
        throw new CommandError(NO_UNIT_REPLY_REASON);
    }
    if (command.kind !== 'parameter') {
        return getReadingValue(reading, command.kind);
    }
    const values = await bridge.driver.readParameters(unit.address);
    publishParameters(bridge, unit, values);
    return values[command.param_code] ?? null;
}

/** A failed read-back is repeated like a mismatch, because the write may have succeeded. */
async function readBack(bridge, unit, command, target) {
    try {
        const value = await readCommandValue(bridge, unit, command);
        return isValueApplied(target, command.value, value)
            ? { outcome: 'applied', value }
            : { outcome: 'failed', reason: describeMismatch(target, value), value };
    } catch (error) {
        return { outcome: 'failed', reason: getFailureReason(bridge, error) };
    }
}

async function writeCommand(driver, { address, kind, param_code, value }, deadline) {
    // Connecting can take seconds, so the deadline is checked after it.
    await driver.connect();
    if (performance.now() > deadline) {
        throw new CommandError('the command expired before it could be sent');
    }
    if (kind === 'parameter') {
        await driver.writeParameter(address, param_code, value);
    } else {
        await driver.writeControl(address, kind, value);
    }
}

async function executeCommand(bridge, command, deadline) {
    const unit = bridge.units.get(command.address);
    if (!unit?.definition) {
        throw new CommandError(NO_UNIT_REPLY_REASON);
    }
    const target = getCommandTarget(unit.definition, command);
    validateCommandValue(target, command.value);

    let result = await runDeviceTask(bridge, async () => {
        await writeCommand(bridge.driver, command, deadline);
        return readBack(bridge, unit, command, target);
    });

    // The device queue is free between attempts, so a slow unit delays no other.
    const endTime = Math.min(
        performance.now() + bridge.driver.readBackTimeoutMs,
        deadline - RESULT_DELIVERY_MARGIN_MS,
    );
    let delayMs = FIRST_RETRY_DELAY_MS;
    while (result.outcome !== 'applied' && performance.now() < endTime) {
        await sleep(Math.min(delayMs, endTime - performance.now()), null, {
            signal: bridge.abortController.signal,
        });
        result = await runDeviceTask(bridge, () => readBack(bridge, unit, command, target));
        delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
    }
    return result;
}

function publishResult(bridge, command, result) {
    bridge.commandJournal.recordResult(result);
    const session = getSynchronizedSession(bridge);
    if (!session) {
        return;
    }
    const hasReadBack = 'value' in result;
    const report = hasReadBack ? createReport(bridge, [bridge.units.get(command.address)]) : undefined;
    sendInventory(bridge, session);
    sendMessage(session, { type: 'command_result', ...result, report });
}

async function processCommand(bridge, command, deadline) {
    const result = await executeCommand(bridge, command, deadline).catch((error) => ({
        outcome: 'failed',
        reason: getFailureReason(bridge, error),
    }));
    bridge.logger.info({ command, result }, 'command ended');
    publishResult(bridge, command, { id: command.id, ...result });
}

/**
 * Commands to one unit run in order, and a repeated id is ignored.
 * @param {number} deadline On the clock of `performance.now()`.
 */
export function enqueueCommand(bridge, command, deadline) {
    if (bridge.commandJournal.has(command.id)) {
        return;
    }
    bridge.commandJournal.recordStart(command.id);
    const previousCommand = bridge.commandQueues.get(command.address) ?? bridge.firstPoll;
    bridge.commandQueues.set(
        command.address,
        previousCommand
            .then(() => processCommand(bridge, command, deadline))
            .catch((error) => bridge.logger.error({ err: error }, 'publishing a command result failed')),
    );
}
