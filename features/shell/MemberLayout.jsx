import { Redirect, Stack, useGlobalSearchParams, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { useMembership } from '../../hooks/useMembership';
import { useSession } from '../../hooks/useSession';
import { selectIsSignedIn } from '../../stores/sessionStore';

function SignInRedirect() {
    const keepIntendedRoute = useSession((session) => session.keepIntendedRoute);
    const pathname = `/${useSegments().join('/')}`;
    const params = useGlobalSearchParams();
    // Only the first render sees the intended route. The later ones see the redirect.
    const [intendedRoute] = useState({ pathname, params });

    useEffect(() => {
        keepIntendedRoute(intendedRoute);
    }, [keepIntendedRoute, intendedRoute]);

    return <Redirect href="/sign-in" />;
}

export function MemberLayout() {
    const isSignedIn = useSession(selectIsSignedIn);
    const clearIntendedRoute = useSession((session) => session.clearIntendedRoute);
    const membership = useMembership();

    useEffect(() => {
        if (isSignedIn) {
            clearIntendedRoute();
        }
    }, [isSignedIn, clearIntendedRoute]);

    if (!isSignedIn) {
        return <SignInRedirect />;
    }
    if (!membership) {
        return <Redirect href="/create-organisation" />;
    }
    // The key discards each screen's filters and drafts on a switch of organisation.
    return <Stack key={membership.id} screenOptions={{ headerShown: false }} />;
}
