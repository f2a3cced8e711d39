import { useLocalSearchParams } from 'expo-router';
import { MemberScreen } from '../../../features/users/MemberScreen';

export default function MemberRoute() {
    const { memberId } = useLocalSearchParams();
    return <MemberScreen memberId={memberId} />;
}
