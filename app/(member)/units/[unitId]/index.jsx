import { useLocalSearchParams } from 'expo-router';
import { UnitDetailScreen } from '../../../../features/units/UnitDetailScreen';

export default function UnitDetailRoute() {
    const { unitId } = useLocalSearchParams();
    return <UnitDetailScreen unitId={unitId} />;
}
