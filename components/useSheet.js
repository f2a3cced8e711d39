import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * The state of one sheet; spread `props` on it. iOS cannot present a modal while another is on screen,
 * so `closeThen(callback)` defers opening the next sheet, or navigating, until this one has gone.
 */
export function useSheet() {
    const [visible, setVisible] = useState(false);
    const closedCallbackRef = useRef(null);

    const open = useCallback(() => {
        Keyboard.dismiss();
        setVisible(true);
    }, []);

    const close = useCallback(() => setVisible(false), []);

    const closeThen = useCallback((callback) => {
        closedCallbackRef.current = callback;
        setVisible(false);
    }, []);

    const onClosed = useCallback(() => {
        const callback = closedCallbackRef.current;
        closedCallbackRef.current = null;
        callback?.();
    }, []);

    return { open, close, closeThen, props: { visible, onClose: close, onClosed } };
}
