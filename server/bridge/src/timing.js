export const DEFAULT_TIMING = {
    pollIntervalMs: 2000,
    fullReportIntervalMs: 30_000,
    subscribedParameterIntervalMs: 1000,
    allParameterIntervalMs: 300_000,
    heartbeatIntervalMs: 30_000,
    pingIntervalMs: 15_000,
    handshakeTimeoutMs: 15_000,
    reconnectMinDelayMs: 500,
    reconnectMaxDelayMs: 25_000,
    // Parameter reports (50 a second) and the backlog (100 a second) stay below the server's frame rate limit.
    parameterReportGapMs: 20,
    backlogIntervalMs: 80,
};
