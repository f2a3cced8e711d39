/**
 * Wraps an async task so that it never overlaps itself. Calls made during a run share the next run, so a burst of
 * triggers costs two runs. The returned promise settles after a run that began after the call.
 */
export function createSerialTask(task, onError) {
    let lastRun = Promise.resolve();
    let isNextRunQueued = false;

    function run() {
        if (!isNextRunQueued) {
            isNextRunQueued = true;
            lastRun = lastRun
                .then(() => {
                    isNextRunQueued = false;
                    return task();
                })
                .catch(onError);
        }
        return lastRun;
    }

    return { run, waitUntilIdle: () => lastRun };
}
