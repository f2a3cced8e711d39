import has from 'lodash/has';
import { useEffect, useRef, useState } from 'react';

import { createConnectionError, requireApiError } from '../services/api/ApiError';
import { selectIsOffline } from '../stores/connectivityStore';
import { useIsOffline } from './useIsOffline';
import { useLatestRef } from './useLatestRef';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** Puts `error` under the fields of `form` that it concerns, and returns whether there were any. */
function setFieldErrors(error, { form, errorFields = {} }) {
    const fieldErrors = errorFields[error.code]
        ? [{ field: errorFields[error.code], message: error.message }]
        : (error.problem.errors ?? []);
    const formErrors = fieldErrors.filter(({ field }) => has(form?.getValues(), field));
    formErrors.forEach(({ field, message }, index) =>
        form.setError(field, { type: 'server', message }, { shouldFocus: index === 0 }),
    );
    return formErrors.length > 0;
}

/**
 * A write. It is refused while offline and never queued. A success reloads the resources on screen. A failure goes
 * to `onError`, then to the fields of `form`, and otherwise to a toast, which offers a retry where one can help.
 * Once the component has unmounted, neither callback is called.
 *
 * @param {(
 *     api: import('../services/api/createApiClient').ApiClient,
 *     variables: *,
 *     attempt: { idempotencyKey: string },
 * ) => Promise<*>} sendRequest A retry from the toast gets the same `idempotencyKey`.
 * @param {object} [options]
 * @param {import('react-hook-form').UseFormReturn} [options.form]
 * @param {Record<string, string>} [options.errorFields] For a problem `code`, the field that shows its message.
 * @param {(data: *, variables: *) => void} [options.onSuccess]
 * @param {(error: import('../services/api/ApiError').ApiError, variables: *) => boolean | void} [options.onError]
 *     Returns true if it has shown the error itself.
 */
export function useMutation(sendRequest, options = {}) {
    const { api, connectivityStore, invalidationBus, services } = useRuntime();
    const { showToast, hideToast } = useToast();
    const isDisabled = useIsOffline();
    const optionsRef = useLatestRef(options);
    const isMountedRef = useRef(false);
    const resultRef = useRef(null);
    const [pendingCount, setPendingCount] = useState(0);
    const [lastError, setLastError] = useState(null);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
            hideToast();
        };
    }, [hideToast]);

    function reportError(error, variables, attempt) {
        // The sign-in screen explains an ended session.
        if (error.code === 'session_ended') {
            return;
        }
        if (!isMountedRef.current) {
            showToast({ message: error.message, tone: 'critical' });
        } else if (
            !optionsRef.current.onError?.(error, variables) &&
            !setFieldErrors(error, optionsRef.current)
        ) {
            const message = error.problem.errors?.[0]?.message ?? error.message;
            const onRetry = error.isRetryable ? () => runAttempt(variables, attempt) : undefined;
            showToast({ message, tone: 'critical', onRetry });
        }
    }

    async function sendWhenOnline(variables, attempt) {
        if (selectIsOffline(connectivityStore.getState())) {
            throw createConnectionError('offline');
        }
        return sendRequest(api, variables, attempt);
    }

    async function runAttempt(variables, attempt) {
        hideToast();
        setLastError(null);
        setPendingCount((count) => count + 1);
        const result = await sendWhenOnline(variables, attempt)
            .then(
                (data) => ({ data }),
                (error) => ({ error: requireApiError(error) }),
            )
            .finally(() => setPendingCount((count) => count - 1));

        if (result.error) {
            setLastError(result.error);
            reportError(result.error, variables, attempt);
            return result;
        }
        if (isMountedRef.current) {
            optionsRef.current.onSuccess?.(result.data, variables);
        }
        invalidationBus.publish();
        return result;
    }

    /** Resolves to `{ data }` or `{ error }`. */
    function mutate(variables) {
        // The keyboard's return key can submit a form again while its button is disabled.
        const isRepeatedSubmission = options.form && pendingCount > 0;
        if (!isRepeatedSubmission) {
            resultRef.current = runAttempt(variables, { idempotencyKey: services.createUuid() });
        }
        return resultRef.current;
    }

    return {
        mutate,
        isPending: pendingCount > 0,
        isDisabled,
        error: lastError,
    };
}
