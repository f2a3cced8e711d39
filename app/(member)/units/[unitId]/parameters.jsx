import { useLocalSearchParams } from 'expo-router';
import { ParametersScreen } from '../../../../features/parameters/ParametersScreen';

export default function ParametersRoute() {
    const { unitId } = useLocalSearchParams();
    return <ParametersScreen unitId={unitId} />;
}
