import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

/** Epoch milliseconds, renewed often enough for ages and clocks that show minutes. */
export function useCurrentTime() {
    const [currentTime, setCurrentTime] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setCurrentTime(Date.now()), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    return currentTime;
}
