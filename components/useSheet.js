import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * The state of one sheet; spread `props` on it. iOS cannot present a modal while another is on screen,
 * so `closeThen(callback)` defers opening the next sheet, or navigating, until this one has gone.
 */
export function useSheet() {
    const navigation = useNavigation();
    const [visible, setVisible] = useState(false);
    // True from `open` until the closing animation has ended.
    const isPresentedRef = useRef(false);
    const closedCallbackRef = useRef(null);

    const open = useCallback(() => {
        Keyboard.dismiss();
        isPresentedRef.current = true;
        closedCallbackRef.current = null;
        setVisible(true);
    }, []);

    const close = useCallback(() => setVisible(false), []);

    const closeThen = useCallback((callback) => {
        // The user can dismiss the sheet before the request whose success calls this has finished.
        if (!isPresentedRef.current) {
            callback();
            return;
        }
        closedCallbackRef.current = callback;
        setVisible(false);
    }, []);

    const onClosed = useCallback(() => {
        const callback = closedCallbackRef.current;
        closedCallbackRef.current = null;
        isPresentedRef.current = false;
        callback?.();
    }, []);

    // A native modal would otherwise cover the screen that a tapped notification opens.
    useEffect(() => navigation.addListener('blur', close), [navigation, close]);

    return { open, close, closeThen, props: { visible, onClose: close, onClosed } };
}
