import { Redirect, router, Stack, useGlobalSearchParams, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { useMembership } from '../../hooks/useMembership';
import { useSession } from '../../hooks/useSession';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { usePushNavigation } from '../notifications/usePushNavigation';

// From iOS 26 a swipe anywhere goes back by default, which competes with dragging a slider or a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function SignInRedirect() {
    const keepIntendedRoute = useSession((session) => session.keepIntendedRoute);
    const segments = useSegments();
    const params = useGlobalSearchParams();
    // Only the first render sees the intended route. The later ones see the redirect.
    const [intendedRoute] = useState(
        segments[0] === '(member)' ? { pathname: `/${segments.join('/')}`, params } : null,
    );

    useEffect(() => {
        keepIntendedRoute(intendedRoute);
    }, [keepIntendedRoute, intendedRoute]);

    return <Redirect href="/sign-in" />;
}

/** Opens the intended route above the tabs, so that Back has somewhere to go. */
function MemberStack() {
    const intendedRoute = useSession((session) => session.intendedRoute);
    const clearIntendedRoute = useSession((session) => session.clearIntendedRoute);

    useEffect(() => {
        if (intendedRoute) {
            clearIntendedRoute();
            router.navigate(intendedRoute);
        }
    }, [intendedRoute, clearIntendedRoute]);

    return <Stack screenOptions={SCREEN_OPTIONS} />;
}

export function MemberLayout() {
    const isSignedIn = useSession(selectIsSignedIn);
    const membership = useMembership();
    usePushNavigation({ enabled: Boolean(membership) });

    if (!isSignedIn) {
        return <SignInRedirect />;
    }
    if (!membership) {
        return <Redirect href="/create-organisation" />;
    }
    // The key discards each screen's filters and drafts on a switch of organisation.
    return <MemberStack key={membership.id} />;
}
