import { useState } from 'react';

import { useMutation } from './useMutation';

/**
 * `useMutation` for a write that starts in a sheet, which covers toasts. While `isSheetVisible`, a failure is returned
 * as `errorMessage` for the sheet to show, until it closes. A failure after that gets the usual toast.
 */
export function useSheetMutation(isSheetVisible, sendRequest, options) {
    const mutation = useMutation(sendRequest, { ...options, onError: () => isSheetVisible });
    const [dismissedError, setDismissedError] = useState(null);
    if (!isSheetVisible && mutation.error !== dismissedError) {
        setDismissedError(mutation.error);
    }
    return { ...mutation, errorMessage: mutation.error === dismissedError ? null : mutation.error?.message };
}
