import { router } from 'expo-router';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge } from '../../utils/time';
import { UnitFaultNotice } from '../units/UnitFaultNotice';
import { getAlertIcon, getSeverity } from './alertAppearance';
import { useAlertList } from './useAlerts';

function describeStatus(alert, currentTime) {
    const parts = [getSeverity(alert.severity).label, formatAge(alert.raised_at, currentTime)];
    return (alert.state === 'acknowledged' ? [...parts, 'Acknowledged'] : parts).join(' · ');
}

/** A unit's open alerts. Until they have loaded, the fault code comes from the unit's own record. */
export function UnitAlerts({ unit }) {
    const hasAlerts = unit.open_alert_count > 0;
    const { items } = useAlertList({ state: 'active', unit_id: unit.id }, { enabled: hasAlerts });
    const currentTime = useCurrentTime();

    if (!hasAlerts || items.length === 0) {
        return <UnitFaultNotice unit={unit} />;
    }
    return (
        <ListGroup>
            {items.map((alert) => (
                <ListRow
                    key={alert.id}
                    leading={<IconCircle icon={getAlertIcon(alert)} tone={alert.severity} size={36} />}
                    title={alert.title}
                    subtitle={describeStatus(alert, currentTime)}
                    onPress={() => router.push(`/alerts/${alert.id}`)}
                />
            ))}
        </ListGroup>
    );
}
