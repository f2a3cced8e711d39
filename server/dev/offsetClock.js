/** Runs like the system clock, plus an offset that `advance` increases. */
export function createOffsetClock(initialOffsetMs = 0) {
    let offsetMs = initialOffsetMs;
    return {
        getCurrentTime: () => new Date(Date.now() + offsetMs),
        advance: (milliseconds) => (offsetMs += milliseconds),
    };
}
