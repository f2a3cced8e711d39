import throttle from 'lodash/throttle';

const MIN_RELOAD_INTERVAL_MS = 1_000;

/**
 * Calls `load` now, on each `requestReload`, and `getPollIntervalMs()` after the previous call unless that is null.
 * Calls never overlap: a request made during one causes another afterwards.
 */
export function startReloader({ load, getPollIntervalMs }) {
    const requestReload = throttle(runLoad, MIN_RELOAD_INTERVAL_MS);
    let isLoading = false;
    let isReloadPending = false;
    let isStopped = false;
    let pollTimer;

    async function runLoad() {
        isReloadPending = isLoading;
        if (isLoading) {
            return;
        }
        clearTimeout(pollTimer);
        isLoading = true;
        await load();
        isLoading = false;
        scheduleNextLoad();
    }

    function scheduleNextLoad() {
        if (isStopped) {
            return;
        }
        const pollIntervalMs = getPollIntervalMs();
        if (isReloadPending) {
            requestReload();
        } else if (pollIntervalMs !== null) {
            pollTimer = setTimeout(runLoad, pollIntervalMs);
        }
    }

    function stop() {
        isStopped = true;
        requestReload.cancel();
        clearTimeout(pollTimer);
    }

    runLoad();
    return { requestReload, stop };
}
