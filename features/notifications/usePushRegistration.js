import { useEffect } from 'react';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import { selectCanSync } from '../../stores/connectivityStore';
import { usePushState } from './usePushState';

/**
 * Registers the device at launch, on sign-in, on a change of severity and on each return to the foreground, which
 * also retries a failure and notices a permission changed in the system's settings. The root layout mounts it once.
 */
export function usePushRegistration() {
    const { pushService } = useRuntime();
    const syncRegistration = usePushState((push) => push.syncRegistration);
    const userId = useSession((session) => session.profile?.id);
    const minSeverity = useSettings((settings) => settings.pushMinSeverity);
    const canSync = useConnectivity(selectCanSync);

    useEffect(() => {
        syncRegistration();
    }, [syncRegistration, userId, minSeverity, canSync]);

    useEffect(() => pushService.onTokenChange(syncRegistration), [pushService, syncRegistration]);
}
