import { router } from 'expo-router';

/** A screen opened from a link or a notification has no history, and returns to the first tab. */
export function navigateBack() {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}
