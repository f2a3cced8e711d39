/** Calls `run` now, and again `intervalMs` after each call ends. Calls never overlap. */
export function startPeriodicTask({ run, intervalMs, onError }) {
    let timer;
    let activeRun = null;
    let isRerunRequested = false;
    let isStopped = false;

    function scheduleNextRun() {
        activeRun = null;
        if (!isStopped) {
            timer = setTimeout(runNow, isRerunRequested ? 0 : intervalMs);
        }
        isRerunRequested = false;
    }

    function runNow() {
        if (activeRun || isStopped) {
            isRerunRequested = true;
            return;
        }
        clearTimeout(timer);
        activeRun = run().catch(onError).finally(scheduleNextRun);
    }

    async function stop() {
        isStopped = true;
        clearTimeout(timer);
        await activeRun;
    }

    runNow();
    return { runNow, stop };
}
