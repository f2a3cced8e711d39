import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * The props of react-native-modal that call `onClosed` once the modal is gone. `onModalHide` runs before iOS has
 * dismissed the view controller, and iOS refuses to present another until then. Android has no `onDismiss`.
 */
export function useModalDismissal(onClosed) {
    const isAwaitingDismissalRef = useRef(false);
    return {
        onShow() {
            isAwaitingDismissalRef.current = Platform.OS === 'ios';
        },
        onModalHide() {
            if (!isAwaitingDismissalRef.current) {
                onClosed?.();
            }
        },
        onDismiss() {
            if (isAwaitingDismissalRef.current) {
                isAwaitingDismissalRef.current = false;
                onClosed?.();
            }
        },
    };
}
