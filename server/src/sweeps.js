import { deleteExpiredCodes } from './accounts/mailedCodes.js';
import { deleteExpiredSessions } from './accounts/sessions.js';
import { deleteOldAlerts } from './alerts/alerts.js';
import { updateGatewayAlerts, updateUnreachableUnitAlerts } from './alerts/connectivityAlerts.js';
import { deleteOldCommandGroups } from './commands/commandGroups.js';
import { deleteOldCommands, expireCommands } from './commands/expireCommands.js';
import { updateSetpointAlerts } from './diagnostics/setpointAlerts.js';
import { markGatewaysOffline } from './gateways/connectivity.js';
import { deleteExpiredRateLimits } from './http/rateLimits.js';
import { deleteFailedJobs, unlockAbandonedJobs } from './jobs/jobMaintenance.js';
import { enqueueNotifications } from './notifications/enqueueNotifications.js';
import { maintainParameterHistory, sampleParameters } from './parameters/parameterHistory.js';
import { expireParameterSubscriptions } from './parameters/subscriptions.js';
import { deleteOldCorrections, enforcePolicies } from './policies/enforcePolicies.js';
import { runDueSchedules } from './policies/runSchedules.js';
import { retryScheduleRuns } from './policies/scheduleRuns.js';
import { createSerialTask } from './serialTask.js';
import { maintainUsageTables } from './statistics/maintainUsageTables.js';
import { updateThresholdAlerts } from './thresholds/thresholdAlerts.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';
import { endExpiredMaintenance } from './units/maintenance.js';

// Every process runs every sweep, so each one must be safe to run concurrently with itself.
const SWEEPS = [
    { sweep: markGatewaysOffline, intervalMs: SECOND_MS },
    { sweep: expireCommands, intervalMs: SECOND_MS },
    { sweep: runDueSchedules, intervalMs: SECOND_MS },
    { sweep: retryScheduleRuns, intervalMs: 10 * SECOND_MS },
    { sweep: enforcePolicies, intervalMs: 10 * SECOND_MS },
    { sweep: deleteOldCorrections, intervalMs: HOUR_MS },
    { sweep: updateGatewayAlerts, intervalMs: SECOND_MS },
    { sweep: updateUnreachableUnitAlerts, intervalMs: 10 * SECOND_MS },
    { sweep: updateThresholdAlerts, intervalMs: MINUTE_MS },
    { sweep: updateSetpointAlerts, intervalMs: MINUTE_MS },
    { sweep: enqueueNotifications, intervalMs: SECOND_MS },
    { sweep: deleteOldAlerts, intervalMs: HOUR_MS },
    { sweep: maintainUsageTables, intervalMs: HOUR_MS },
    { sweep: sampleParameters, intervalMs: MINUTE_MS },
    { sweep: maintainParameterHistory, intervalMs: HOUR_MS },
    { sweep: expireParameterSubscriptions, intervalMs: 10 * SECOND_MS },
    { sweep: endExpiredMaintenance, intervalMs: 10 * SECOND_MS },
    { sweep: deleteOldCommandGroups, intervalMs: HOUR_MS },
    { sweep: deleteOldCommands, intervalMs: HOUR_MS },
    { sweep: deleteExpiredRateLimits, intervalMs: HOUR_MS },
    { sweep: deleteExpiredCodes, intervalMs: HOUR_MS },
    { sweep: deleteExpiredSessions, intervalMs: HOUR_MS },
    { sweep: unlockAbandonedJobs, intervalMs: 30 * SECOND_MS },
    { sweep: deleteFailedJobs, intervalMs: HOUR_MS },
];

export function createSweepScheduler(runtime) {
    const { logger, metrics } = runtime;

    async function runSweep(sweep) {
        const stopTimer = metrics.sweepDuration.startTimer({ sweep: sweep.name });
        await sweep(runtime);
        stopTimer();
    }

    function recordFailure(sweep, error) {
        metrics.sweepFailures.inc({ sweep: sweep.name });
        logger.error({ err: error, sweep: sweep.name }, 'sweep failed');
    }

    const tasks = SWEEPS.map(({ sweep, intervalMs }) => ({
        intervalMs,
        ...createSerialTask(
            () => runSweep(sweep),
            (error) => recordFailure(sweep, error),
        ),
    }));
    const timers = [];

    /** Each sweep has its own phase, or those that read every unit would take all of PostgreSQL's cores at once. */
    function start() {
        tasks.forEach(({ run, intervalMs }, index) => {
            function startInterval() {
                timers[index] = setInterval(run, intervalMs);
                run();
            }
            timers[index] = setTimeout(startInterval, (intervalMs * (index + 1)) / tasks.length);
        });
    }

    async function stop() {
        timers.forEach(clearInterval);
        await Promise.all(tasks.map((task) => task.waitUntilIdle()));
    }

    /** Runs each sweep once, in the order listed. */
    async function runAll() {
        for (const task of tasks) {
            await task.run();
        }
    }

    return { start, stop, runAll };
}
