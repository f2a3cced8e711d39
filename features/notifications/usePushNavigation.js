import { router } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '../../hooks/useRuntime';

function openNotification(sessionStore, { org_id: organisationId, site_id: siteId, alert_id: alertId }) {
    const session = sessionStore.getState();
    if (!session.profile.memberships.some((membership) => membership.org_id === organisationId)) {
        return;
    }
    // Screens of another organisation must not stay behind the alert, and the list is one of the tabs.
    if ((organisationId !== session.organisationId || !alertId) && router.canDismiss()) {
        router.dismissAll();
    }
    session.selectOrganisation(organisationId);
    // The member stack opens the intended route once it has mounted for that organisation.
    session.keepIntendedRoute(alertId ? `/alerts/${alertId}` : { pathname: '/alerts', params: { siteId } });
}

/** Opens the alert of a tapped push. A tap made before `enabled`, such as the one that launched the app, waits. */
export function usePushNavigation({ enabled }) {
    const { pushService, sessionStore, invalidationBus } = useRuntime();

    useEffect(() => {
        if (!enabled) {
            return undefined;
        }
        return pushService.onNotification(({ data, isTapped }) => {
            invalidationBus.publish({ topic: 'alerts' });
            if (isTapped) {
                openNotification(sessionStore, data);
            }
        });
    }, [enabled, pushService, sessionStore, invalidationBus]);
}
