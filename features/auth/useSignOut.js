import { useState } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useRuntime } from '../../hooks/useRuntime';
import { requireApiError } from '../../services/api/ApiError';

/** Ends the session on this device, also when the server cannot be told. */
export function useSignOut() {
    const { api, endSession } = useRuntime();
    const isOffline = useIsOffline();
    const [isPending, setIsPending] = useState(false);

    async function signOut() {
        setIsPending(true);
        if (!isOffline) {
            await api.POST('/auth/signout').catch(requireApiError);
        }
        endSession('signed_out');
    }

    return { signOut, isPending };
}
