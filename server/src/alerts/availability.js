import sql from 'sql-template-tag';
import { addMilliseconds, SECOND_MS } from '../time.js';

const MAX_HEARTBEAT_GAP_MS = 30 * SECOND_MS;

/**
 * Tracks since when gateways have been able to report. All processes write to one row, so only a period in which
 * none of them ran, or none could write to the database, counts as downtime.
 */
export function createAvailabilityMonitor({ database, clock }) {
    // On the system clock, so that a jump of the injected clock under a running process is not downtime.
    let lastHeartbeatMs = -Infinity;

    /** Resolves to the time at which the last downtime ended, and the time of this heartbeat. */
    async function recordHeartbeat() {
        const currentTime = clock.getCurrentTime();
        const heartbeatMs = Date.now();
        const isUninterrupted = heartbeatMs - lastHeartbeatMs <= MAX_HEARTBEAT_GAP_MS;
        try {
            const row = await database.queryOne(sql`
                INSERT INTO server_availability AS previous (available_since, heartbeat_at)
                VALUES (${currentTime}, ${currentTime})
                ON CONFLICT (is_only_row) DO UPDATE
                SET heartbeat_at = excluded.heartbeat_at,
                    available_since = CASE
                        WHEN ${isUninterrupted}
                            OR previous.heartbeat_at >= ${addMilliseconds(currentTime, -MAX_HEARTBEAT_GAP_MS)}
                        THEN previous.available_since ELSE excluded.available_since
                    END
                RETURNING available_since`);
            lastHeartbeatMs = heartbeatMs;
            return { availableSince: row.available_since, currentTime };
        } catch (error) {
            lastHeartbeatMs = -Infinity;
            throw error;
        }
    }

    return { recordHeartbeat };
}
