import { useLocalSearchParams } from 'expo-router';
import { AddPolicyScreen } from '../../../features/policies/AddPolicyScreen';

export default function AddPolicyRoute() {
    const { siteId } = useLocalSearchParams();
    return <AddPolicyScreen siteId={siteId} />;
}
