import { Badge } from '../../components/Badge';

const TONES_BY_RESULT = { ok: 'success', failed: 'critical', denied: 'warning' };

export function ResultBadge({ entry }) {
    return <Badge label={entry.text.result} tone={TONES_BY_RESULT[entry.result]} />;
}
