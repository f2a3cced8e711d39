import Clock from 'lucide-react-native/icons/clock';
import Factory from 'lucide-react-native/icons/factory';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hash from 'lucide-react-native/icons/hash';
import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge } from '../../utils/time';

export function UnitInformation({ unit }) {
    const currentTime = useCurrentTime();
    return (
        <>
            <SectionLabel>Equipment</SectionLabel>
            <ListGroup>
                {unit.filter_dirty ? (
                    <ListRow
                        icon={Grid3x3}
                        title="Filter"
                        trailing={<Badge label="Needs cleaning" tone="info" />}
                    />
                ) : null}
                {unit.brand ? <ListRow icon={Factory} title="Brand" value={unit.brand} /> : null}
                <ListRow icon={Hash} title="Address" value={unit.address} />
                {unit.last_seen ? (
                    <ListRow
                        icon={Clock}
                        title="Last reading"
                        value={formatAge(unit.last_seen, currentTime)}
                    />
                ) : null}
            </ListGroup>
        </>
    );
}
