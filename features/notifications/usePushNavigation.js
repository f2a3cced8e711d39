import { router } from 'expo-router';
import { useEffect } from 'react';
import { Alert } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';

/** A system dialog, because the input can be in a sheet, and iOS presents no second sheet above one. */
function confirmDiscard(unsavedInputRegistry, onConfirm) {
    function discardInput() {
        unsavedInputRegistry.discardAll();
        onConfirm();
    }
    Alert.alert('Discard changes?', 'What you entered hasn’t been saved. Opening the alert discards it.', [
        { text: 'Keep editing', style: 'cancel' },
        { text: 'Discard', style: 'destructive', onPress: discardInput },
    ]);
}

function openNotification({ sessionStore, unsavedInputRegistry }, data) {
    const { org_id: organisationId, site_id: siteId, alert_id: alertId } = data;
    const session = sessionStore.getState();
    if (!session.profile.memberships.some((membership) => membership.org_id === organisationId)) {
        return;
    }
    const isOtherOrganisation = organisationId !== session.organisationId;
    // Screens of another organisation must not stay behind the alert, and the list is one of the tabs.
    const dismissesScreens = (isOtherOrganisation || !alertId) && router.canDismiss();

    function navigateToAlert() {
        if (dismissesScreens) {
            router.dismissAll();
        }
        session.selectOrganisation(organisationId);
        // The member stack opens the intended route once it has mounted for that organisation.
        session.keepIntendedRoute(
            alertId ? `/alerts/${alertId}` : { pathname: '/alerts', params: { siteId } },
        );
    }

    if ((isOtherOrganisation || dismissesScreens) && unsavedInputRegistry.hasUnsavedInput()) {
        confirmDiscard(unsavedInputRegistry, navigateToAlert);
    } else {
        navigateToAlert();
    }
}

/** Opens the alert of a tapped push. A tap made before `enabled`, such as the one that launched the app, waits. */
export function usePushNavigation({ enabled }) {
    const runtime = useRuntime();

    useEffect(() => {
        if (!enabled) {
            return undefined;
        }
        return runtime.pushService.onNotification(({ data, isTapped }) => {
            runtime.invalidationBus.publish({ topic: 'alerts' });
            if (isTapped) {
                openNotification(runtime, data);
            }
        });
    }, [enabled, runtime]);
}
