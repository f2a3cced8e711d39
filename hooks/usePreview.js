import { useEffect, useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';
import { useIsOffline } from './useIsOffline';
import { useRuntime } from './useRuntime';

const DEBOUNCE_MS = 400;

/**
 * Asks POST `path` what a write would do, once `request`, its `{ params, body }`, has stopped changing. A null
 * `request` asks nothing. Returns `preview` or `error` with the `body` that it answers, or nothing before the first
 * answer. An answer stays until the next arrives.
 */
export function usePreview(path, request) {
    const { api } = useRuntime();
    const isOffline = useIsOffline();
    const requestText = useDebouncedValue(JSON.stringify(request), DEBOUNCE_MS);
    const [result, setResult] = useState({});

    useEffect(() => {
        const options = JSON.parse(requestText);
        let isCurrent = true;
        if (options !== null && !isOffline) {
            api.POST(path, options).then(
                (preview) => isCurrent && setResult({ preview, body: options.body }),
                (error) => isCurrent && setResult({ error, body: options.body }),
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [api, path, requestText, isOffline]);

    return request !== null && !isOffline ? result : {};
}
