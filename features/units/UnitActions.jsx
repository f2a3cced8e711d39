import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';
import { MaintenanceSheet } from '../maintenance/MaintenanceSheet';
import { ThresholdsRow } from '../thresholds/ThresholdsRow';

/** None of the actions needs the unit to be online. */
export function UnitActions({ unit, timeZone }) {
    const canUpdate = usePermission('unit.update');
    const isDisabled = useIsOffline() || !canUpdate;
    const maintenanceSheet = useSheet();

    return (
        <>
            <ListGroup>
                <ThresholdsRow siteId={unit.site_id} unitId={unit.id} />
                <ListRow
                    icon={HardHat}
                    title="Maintenance mode"
                    value={unit.maintenance_until ? 'On' : 'Off'}
                    disabled={isDisabled}
                    onPress={maintenanceSheet.open}
                />
                <ListRow
                    icon={Pencil}
                    title="Name and zone"
                    disabled={isDisabled}
                    onPress={() => router.push(`/sites/${unit.site_id}/units/${unit.id}`)}
                />
            </ListGroup>
            <MaintenanceSheet {...maintenanceSheet.props} unit={unit} timeZone={timeZone} />
        </>
    );
}
