import { useEffect, useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRuntime } from '../../hooks/useRuntime';

const DEBOUNCE_MS = 400;

/**
 * Asks the server what saving `request` would do, once it has stopped changing. A null `request` asks nothing.
 * Returns `{ preview }`, `{ error }` or, before the first answer, neither. An answer stays until the next arrives.
 */
export function usePolicyPreview(request) {
    const { api } = useRuntime();
    const isOffline = useIsOffline();
    const requestText = useDebouncedValue(JSON.stringify(request), DEBOUNCE_MS);
    const [result, setResult] = useState({});

    useEffect(() => {
        const body = JSON.parse(requestText);
        let isCurrent = true;
        if (body !== null && !isOffline) {
            api.POST('/policies/preview', { body }).then(
                (preview) => isCurrent && setResult({ preview, type: body.type }),
                (error) => isCurrent && setResult({ error, type: body.type }),
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [api, requestText, isOffline]);

    return request !== null && result.type === request.type && !isOffline ? result : {};
}
