import { Redirect, Stack } from 'expo-router';

import { useSession } from '../../hooks/useSession';
import { selectIsSignedIn } from '../../stores/sessionStore';

export function AuthLayout() {
    const isSignedIn = useSession(selectIsSignedIn);
    const intendedRoute = useSession((session) => session.intendedRoute);

    if (isSignedIn) {
        // `withAnchor` puts the tabs below a deep route, so that Back has somewhere to go.
        return <Redirect href={intendedRoute ?? '/'} withAnchor />;
    }
    return <Stack screenOptions={{ headerShown: false }} />;
}
