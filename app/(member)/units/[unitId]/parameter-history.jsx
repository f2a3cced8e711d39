import { useLocalSearchParams } from 'expo-router';
import { ParameterHistoryScreen } from '../../../../features/parameters/ParameterHistoryScreen';

export default function ParameterHistoryRoute() {
    const { unitId, code } = useLocalSearchParams();
    return <ParameterHistoryScreen unitId={unitId} code={code} />;
}
