import { useCallback, useEffect, useRef, useState } from 'react';
import { useLatestRef } from '../../hooks/useLatestRef';

const COMMIT_DELAY_MS = 700;

/**
 * The setpoint being chosen, or null. `onCommit` gets it after a pause in `scheduleValue` calls, so that quick taps
 * make one command. `previewValue` only shows a value, during a drag. Leaving the screen commits at once.
 */
export function useSetpointDraft(onCommit) {
    const [value, setValue] = useState(null);
    const scheduledCommitRef = useRef(null);
    const onCommitRef = useLatestRef(onCommit);

    const commitNow = useCallback(() => {
        const scheduledCommit = scheduledCommitRef.current;
        if (scheduledCommit) {
            clearTimeout(scheduledCommit.timer);
            scheduledCommitRef.current = null;
            setValue(null);
            onCommitRef.current(scheduledCommit.value);
        }
    }, [onCommitRef]);

    function previewValue(newValue) {
        clearTimeout(scheduledCommitRef.current?.timer);
        scheduledCommitRef.current = null;
        setValue(newValue);
    }

    function scheduleValue(newValue) {
        previewValue(newValue);
        scheduledCommitRef.current = { value: newValue, timer: setTimeout(commitNow, COMMIT_DELAY_MS) };
    }

    useEffect(() => commitNow, [commitNow]);

    return { value, previewValue, scheduleValue, commitNow };
}
