import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read each new `message`. Only Android implements `aria-live`. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
