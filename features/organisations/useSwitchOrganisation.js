import { router } from 'expo-router';

import { useSession } from '../../hooks/useSession';

/** Returns a function that selects the organisation with the given id and opens its sites. */
export function useSwitchOrganisation() {
    const selectOrganisation = useSession((session) => session.selectOrganisation);

    return function switchOrganisation(organisationId) {
        selectOrganisation(organisationId);
        if (router.canDismiss()) {
            router.dismissAll();
        }
        router.navigate('/');
    };
}
