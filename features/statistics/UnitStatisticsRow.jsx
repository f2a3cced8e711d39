import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ListRow } from '../../components/ListRow';

export function UnitStatisticsRow({ unit }) {
    const params = { siteId: unit.site_id, unitId: unit.id };
    return (
        <ListRow
            icon={ChartColumn}
            title="Statistics"
            onPress={() => router.push({ pathname: '/site/statistics', params })}
        />
    );
}
