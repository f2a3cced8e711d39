import { router } from 'expo-router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { ListRow } from '../../components/ListRow';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatCount } from '../../utils/numbers';
import { describeCondition } from './thresholdDescriptions';
import { useThresholds } from './useThresholds';

function summariseThresholds(thresholds, temperatureUnit) {
    if (thresholds.length === 0) {
        return 'Alerts for a room that is too warm or cold';
    }
    return thresholds.length === 1
        ? describeCondition(thresholds[0], temperatureUnit)
        : `${formatCount(thresholds.length, 'threshold')} enabled`;
}

/** Leads to the thresholds of a site, or with `unitId` to those of one unit. */
export function ThresholdsRow({ siteId, unitId }) {
    const thresholds = useThresholds(siteId, unitId).data?.items ?? [];
    const enabledThresholds = thresholds.filter((threshold) => threshold.enabled);
    return (
        <ListRow
            icon={Thermometer}
            title="Temperature thresholds"
            subtitle={summariseThresholds(enabledThresholds, useTemperatureUnit())}
            onPress={() =>
                router.push({ pathname: `/sites/${siteId}/thresholds`, params: unitId && { unitId } })
            }
        />
    );
}
