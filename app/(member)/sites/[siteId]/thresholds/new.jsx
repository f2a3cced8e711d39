import { useLocalSearchParams } from 'expo-router';
import { ThresholdEditorScreen } from '../../../../../features/thresholds/ThresholdEditorScreen';

export default function AddThresholdRoute() {
    const { siteId, unitId } = useLocalSearchParams();
    return <ThresholdEditorScreen siteId={siteId} unitId={unitId} />;
}
