import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { UnitAlerts } from '../alerts/UnitAlerts';
import { DecommissionUnitSection } from '../gateways/DecommissionUnitSection';
import { MaintenanceNotice } from '../maintenance/MaintenanceNotice';
import { ParametersButton } from '../parameters/ParametersButton';
import { UnitHistoryCard } from '../statistics/UnitHistoryCard';
import { UnitActions } from './UnitActions';
import { UnitControls } from './UnitControls';
import { UnitDetailSkeleton } from './UnitDetailSkeleton';
import { UnitInformation } from './UnitInformation';
import { UnitLinks } from './UnitLinks';
import { useUnitDetail } from './useUnitDetail';

export function UnitDetailScreen({ unitId }) {
    const { resource, unit } = useUnitDetail(unitId);
    const location = [resource.data?.site.name, unit?.zone].filter(Boolean).join(' · ');

    return (
        <ConnectedScreen
            resource={resource}
            subject="unit"
            header={
                <BackHeader
                    title={unit?.name ?? 'Unit'}
                    subtitle={location}
                    actions={resource.data && <ParametersButton unitId={unitId} />}
                />
            }
            skeleton={<UnitDetailSkeleton />}
        >
            {() => (
                <>
                    <UnitAlerts unit={unit} />
                    <MaintenanceNotice unit={unit} timeZone={resource.data.site.timezone} />
                    <UnitControls key={unit.id} unit={unit} policies={resource.data.policies} />
                    <UnitHistoryCard unitId={unit.id} timeZone={resource.data.site.timezone} />
                    <UnitLinks
                        unit={unit}
                        nextAction={resource.data.policies.next_action}
                        timeZone={resource.data.site.timezone}
                    />
                    <UnitActions unit={unit} timeZone={resource.data.site.timezone} />
                    <UnitInformation unit={unit} />
                    <DecommissionUnitSection unit={unit} />
                </>
            )}
        </ConnectedScreen>
    );
}
