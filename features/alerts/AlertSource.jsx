import { router } from 'expo-router';
import AirVent from 'lucide-react-native/icons/air-vent';
import Building2 from 'lucide-react-native/icons/building-2';
import Router from 'lucide-react-native/icons/router';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatDateTime } from '../../utils/time';

function describeSource({ unit_id: unitId, has_unit: hasUnit, evidence, state, timezone }) {
    if (unitId && !hasUnit) {
        return 'Unit · no longer at this site';
    }
    const noun = unitId ? 'Unit' : 'Gateway';
    return evidence.last_seen && state !== 'cleared'
        ? `${noun} · last seen ${formatDateTime(evidence.last_seen, timezone)}`
        : noun;
}

/** The alert's unit or gateway, and its site. */
export function AlertSource({ alert }) {
    return (
        <ListGroup>
            <ListRow
                icon={alert.unit_id ? AirVent : Router}
                title={alert.source_name}
                subtitle={describeSource(alert)}
                onPress={alert.has_unit ? () => router.push(`/units/${alert.unit_id}`) : undefined}
            />
            <ListRow
                icon={Building2}
                title={alert.site_name}
                subtitle="Site"
                onPress={() => router.push(`/sites/${alert.site_id}`)}
            />
        </ListGroup>
    );
}
