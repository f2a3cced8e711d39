import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Badge } from '../../components/Badge';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getSeverity } from '../alerts/alertAppearance';

function getStatus(site) {
    const offlineUnitCount = site.unit_count - site.online_unit_count;
    const hasOfflineGateway = site.online_gateway_count < site.gateway_count;
    const severity = getSeverity(site.worst_alert_severity);
    if (severity) {
        return { label: severity.label, tone: severity.value, icon: severity.icon };
    }
    if (site.gateway_count === 0) {
        return { label: 'No gateway' };
    }
    if (site.online_gateway_count === 0) {
        return { label: 'Offline', tone: 'critical', icon: CloudOff };
    }
    if (offlineUnitCount > 0) {
        return {
            label: `${offlineUnitCount} offline`,
            tone: hasOfflineGateway ? 'critical' : 'warning',
            icon: CloudOff,
        };
    }
    return { label: 'No alerts', tone: 'success', icon: Check };
}

export function SiteStatusBadge({ site }) {
    const isOffline = useIsOffline();
    const status = getStatus(site);
    return <Badge {...status} tone={isOffline ? 'neutral' : status.tone} />;
}
