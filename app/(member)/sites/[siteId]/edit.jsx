import { useLocalSearchParams } from 'expo-router';
import { EditSiteScreen } from '../../../../features/sites/EditSiteScreen';

export default function EditSiteRoute() {
    const { siteId } = useLocalSearchParams();
    return <EditSiteScreen siteId={siteId} />;
}
