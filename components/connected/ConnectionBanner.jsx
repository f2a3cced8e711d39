import { useConnectivity } from '../../hooks/useConnectivity';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatAge } from '../../utils/time';
import { OfflineBanner } from '../OfflineBanner';

/** The offline banner, or nothing while online. `updatedAt` is when the data on screen was loaded. */
export function ConnectionBanner({ updatedAt }) {
    const isOffline = useIsOffline();
    const hasNetwork = useConnectivity((connectivity) => connectivity.hasNetwork);
    const currentTime = useCurrentTime();

    if (!isOffline) {
        return null;
    }
    const details = [
        hasNetwork && 'Can’t reach the server',
        updatedAt && `Updated ${formatAge(updatedAt, currentTime)}`,
    ];
    return <OfflineBanner detail={details.filter(Boolean).join(' · ')} />;
}
