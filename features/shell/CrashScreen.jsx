import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';

/** expo-router's error boundary. */
export function CrashScreen({ retry }) {
    const { cacheStore } = useRuntime();

    useEffect(() => {
        hideSplashScreen();
    }, []);

    // A response cached by an earlier version of the app would cause the same error again.
    function restartApp() {
        cacheStore.getState().clear();
        retry();
    }

    return (
        <Screen contentStyle={styles.content}>
            <ErrorState
                title="Something went wrong"
                message="Plenum couldn’t show this screen. Your units keep running as they are."
                onRetry={restartApp}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
});
