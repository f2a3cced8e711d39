import { Redirect, Stack } from 'expo-router';

import { useSession } from '../../hooks/useSession';
import { selectIsSignedIn } from '../../stores/sessionStore';

export function AuthLayout() {
    const isSignedIn = useSession(selectIsSignedIn);
    return isSignedIn ? <Redirect href="/" /> : <Stack screenOptions={{ headerShown: false }} />;
}
