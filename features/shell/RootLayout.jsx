import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '../../constants/theme';
import { useRuntimeSync } from '../../hooks/useRuntimeSync';
import { useSession } from '../../hooks/useSession';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { usePushRegistration } from '../notifications/usePushRegistration';
import { ToastHost } from './ToastHost';
import { useAppStartup } from './useAppStartup';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** (auth) is for signed-out users, (account) needs a session, and (member) also needs a membership. */
function RootStack() {
    const isSignedIn = useSession(selectIsSignedIn);
    useRuntimeSync();
    usePushRegistration();

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(member)" options={{ animation: 'fade' }} />
            <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
            <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(account)" />
            </Stack.Protected>
        </Stack>
    );
}

export function RootLayout() {
    const isReady = useAppStartup();

    return (
        <GestureHandlerRootView>
            <ThemeProvider value={NAVIGATION_THEME}>
                <StatusBar style="light" />
                <ToastHost>{isReady && <RootStack />}</ToastHost>
            </ThemeProvider>
        </GestureHandlerRootView>
    );
}
