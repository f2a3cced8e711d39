import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useToast as useToastContainer } from 'react-native-toast-notifications';

const DURATION_MS = 5_000;
const RETRY_DURATION_MS = 10_000;

/** One toast shows at a time. `hideToast` hides it only if this component showed it. */
export function useToast() {
    const container = useToastContainer();
    const toastIdRef = useRef(null);

    const showToast = useCallback(
        ({ message, tone, onRetry }) => {
            container.hideAll();
            toastIdRef.current = container.show(message, {
                placement: Keyboard.isVisible() ? 'top' : 'bottom',
                duration: onRetry ? RETRY_DURATION_MS : DURATION_MS,
                // On iOS the swipe handler takes over a touch at its first movement, which cancels a tap on Retry.
                swipeEnabled: !onRetry,
                data: { tone, onRetry },
            });
        },
        [container],
    );

    const hideToast = useCallback(() => {
        if (toastIdRef.current) {
            container.hide(toastIdRef.current);
            toastIdRef.current = null;
        }
    }, [container]);

    return { showToast, hideToast };
}
