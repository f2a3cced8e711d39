import { useLocalSearchParams } from 'expo-router';
import { EditPolicyScreen } from '../../../features/policies/EditPolicyScreen';

export default function EditPolicyRoute() {
    const { policyId } = useLocalSearchParams();
    return <EditPolicyScreen policyId={policyId} />;
}
