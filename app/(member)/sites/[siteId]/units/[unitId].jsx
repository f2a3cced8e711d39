import { useLocalSearchParams } from 'expo-router';
import { EditUnitScreen } from '../../../../../features/commissioning/EditUnitScreen';

export default function EditUnitRoute() {
    const { siteId, unitId, commissioning } = useLocalSearchParams();
    return <EditUnitScreen siteId={siteId} unitId={unitId} isCommissioning={Boolean(commissioning)} />;
}
