import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useUnsavedInput } from '../hooks/useUnsavedInput';
import { useSheet } from './useSheet';

/**
 * While `hasChanges`, asks before the screen is left by a button, a swipe or Android's back key.
 * Spread `sheetProps` on a ConfirmationSheet, and call `allowLeaving` before navigating after a save.
 */
export function useDiscardGuard(hasChanges) {
    const navigation = useNavigation();
    const sheet = useSheet();
    const isLeavingAllowedRef = useRef(false);
    const blockedActionRef = useRef(null);
    const allowLeaving = useCallback(() => {
        isLeavingAllowedRef.current = true;
    }, []);

    useUnsavedInput(hasChanges, allowLeaving);
    usePreventRemove(hasChanges, ({ data: { action } }) => {
        if (isLeavingAllowedRef.current) {
            navigation.dispatch(action);
        } else {
            blockedActionRef.current = action;
            sheet.open();
        }
    });

    return {
        allowLeaving,
        sheetProps: {
            ...sheet.props,
            title: 'Discard changes?',
            message: 'What you entered hasn’t been saved.',
            cancelLabel: 'Keep editing',
            confirmLabel: 'Discard',
            danger: true,
            onConfirm: () => sheet.closeThen(() => navigation.dispatch(blockedActionRef.current)),
        },
    };
}
