import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';
import { describeLastSeen } from './unitDescriptions';

/** Why commands to `unit` are disabled, as the props of a Notice, or null when they are enabled. */
export function useControlLock(unit) {
    const canControl = usePermission('unit.control');
    const isOffline = useIsOffline();
    const currentTime = useCurrentTime();

    if (isOffline) {
        return { tone: 'neutral', icon: WifiOff, message: 'Controls return when you’re back online.' };
    }
    if (!unit.online) {
        return {
            tone: 'warning',
            icon: CloudOff,
            title: unit.gateway_online ? 'The unit isn’t answering' : 'Gateway offline',
            message: `${describeLastSeen(unit.last_seen, currentTime)}. Controls are paused.`,
        };
    }
    if (!canControl) {
        return { tone: 'neutral', icon: Eye, message: 'View only. Your role can’t control units.' };
    }
    return null;
}
