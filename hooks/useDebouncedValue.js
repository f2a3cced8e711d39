import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

/** `value`, once it has stayed the same for `delayMs`. */
export function useDebouncedValue(value, delayMs = 250) {
    const [debouncedValue, setDebouncedValue] = useState(value);
    const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

    useEffect(() => {
        scheduleUpdate(value);
        return scheduleUpdate.cancel;
    }, [value, scheduleUpdate]);

    return debouncedValue;
}
