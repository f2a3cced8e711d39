import { Badge } from '../../components/Badge';
import { ROLE_LABELS } from '../organisations/roleLabels';
import { ROLE_OPTIONS } from './roleOptions';

export function RoleBadge({ role }) {
    return <Badge label={ROLE_LABELS[role]} tone={ROLE_OPTIONS[role].tone} />;
}
