/**
 * Runs `task` when every earlier task has ended. A task stores what it read before it returns, so stored
 * readings always follow the order in which the device gave them. Each polling loop queues one short task at a
 * time, which bounds the wait of a command.
 */
export function runDeviceTask(bridge, task) {
    const result = bridge.deviceQueue.then(() => {
        bridge.abortController.signal.throwIfAborted();
        return task();
    });
    bridge.deviceQueue = Promise.allSettled([result]);
    return result;
}
