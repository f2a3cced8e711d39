import HardHat from 'lucide-react-native/icons/hard-hat';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { formatEndTime, ISOLATION_WARNING } from './maintenanceTexts';

export function MaintenanceNotice({ unit, timeZone }) {
    const canUpdate = usePermission('unit.update');
    const currentTime = useCurrentTime();
    const end = useMutation((api) =>
        api.DELETE('/units/{unitId}/maintenance', { params: { path: { unitId: unit.id } } }),
    );
    if (!unit.maintenance_until) {
        return null;
    }
    const author = unit.maintenance_by_name ?? 'a deleted user';

    return (
        <Notice
            icon={HardHat}
            title={`Maintenance until ${formatEndTime(unit.maintenance_until, currentTime, timeZone)}`}
            message={`Set by ${author}`}
            detail={`Automation and notifications are paused. ${ISOLATION_WARNING}`}
            action={
                canUpdate && (
                    <TextButton
                        label="End"
                        aria-label="End maintenance"
                        disabled={end.isDisabled || end.isPending}
                        onPress={() => end.mutate()}
                    />
                )
            }
        />
    );
}
