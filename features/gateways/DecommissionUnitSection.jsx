import Archive from 'lucide-react-native/icons/archive';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListGroup } from '../../components/ListGroup';
import { usePermission } from '../../hooks/usePermission';
import { RemovalRow } from './RemovalRow';

const CONSEQUENCES = [
    { icon: ShieldCheck, text: 'It leaves the site and its policies, and its open alerts are cleared.' },
    { icon: ChartColumn, text: 'Its past usage and alerts stay with the site.' },
    { icon: RotateCcw, text: 'If it answers again, it comes back as a new unit.' },
];

/** Offered to admins, and only while `unit` is not answering. */
export function DecommissionUnitSection({ unit }) {
    const canDecommission = usePermission('unit.decommission');
    if (!canDecommission || unit.online) {
        return null;
    }
    return (
        <ListGroup>
            <RemovalRow
                icon={Archive}
                title="Retire unit"
                subtitle="For a unit that has been taken out"
                question={`Retire ${unit.name}?`}
                consequences={CONSEQUENCES}
                confirmLabel="Retire"
                siteId={unit.site_id}
                sendRequest={(api) =>
                    api.POST('/units/{unitId}/decommission', { params: { path: { unitId: unit.id } } })
                }
            />
        </ListGroup>
    );
}
