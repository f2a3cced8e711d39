import { router } from 'expo-router';

import { useReloadProfile } from '../../hooks/useReloadProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { selectMembership } from '../../stores/sessionStore';

/**
 * Returns the function to await once the selected membership has ended. The new profile unmounts the calling screen,
 * so it belongs in the mutation itself and not in `onSuccess`.
 */
export function useExitOrganisation() {
    const { sessionStore } = useRuntime();
    const reloadProfile = useReloadProfile();

    return async function exitOrganisation() {
        await reloadProfile();
        // Without a membership, the layout's guard leads to Create Organisation.
        if (selectMembership(sessionStore.getState())) {
            router.dismissTo('/');
        }
    };
}
