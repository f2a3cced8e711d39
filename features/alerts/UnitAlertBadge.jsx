import { Badge } from '../../components/Badge';
import { formatCount } from '../../utils/numbers';
import { getSeverity } from './alertAppearance';

function getLabel({ error_code: errorCode, filter_dirty: isFilterDirty, open_alert_count: alertCount }) {
    if (errorCode) {
        return alertCount > 1 ? `${errorCode} +${alertCount - 1}` : errorCode;
    }
    return isFilterDirty && alertCount === 1 ? 'Filter' : formatCount(alertCount, 'alert');
}

export function UnitAlertBadge({ unit, style }) {
    const severity = getSeverity(unit.error_code ? 'critical' : unit.worst_alert_severity);
    return severity ? (
        <Badge label={getLabel(unit)} tone={severity.value} icon={severity.icon} style={style} />
    ) : null;
}
