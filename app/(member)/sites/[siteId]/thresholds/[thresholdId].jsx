import { useLocalSearchParams } from 'expo-router';
import { ThresholdEditorScreen } from '../../../../../features/thresholds/ThresholdEditorScreen';

export default function EditThresholdRoute() {
    const { siteId, thresholdId } = useLocalSearchParams();
    return <ThresholdEditorScreen siteId={siteId} thresholdId={thresholdId} />;
}
