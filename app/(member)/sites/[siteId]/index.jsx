import { useLocalSearchParams } from 'expo-router';
import { SiteDetailScreen } from '../../../../features/sites/SiteDetailScreen';

export default function SiteDetailRoute() {
    const { siteId } = useLocalSearchParams();
    return <SiteDetailScreen siteId={siteId} />;
}
