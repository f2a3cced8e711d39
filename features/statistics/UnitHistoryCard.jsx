import { useMemo } from 'react';
import { ChartCard } from '../../components/charts/ChartCard';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { ResourcePlaceholder } from '../../components/connected/ResourcePlaceholder';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperature } from '../../utils/temperature';
import { createTemperaturePoint, ROOM_SERIES, SETPOINT_SERIES } from './temperatureChart';
import { getTemperatureChartProps } from './usageFormatting';

const TITLE = 'Last 24 hours';
const SERIES = [ROOM_SERIES, SETPOINT_SERIES];

function summariseHistory(buckets, temperatureUnit) {
    const temperatures = buckets.map((bucket) => bucket.avg_room_temp).filter(Number.isFinite);
    if (temperatures.length === 0) {
        return 'Setpoint in the last 24 hours. The unit reported no room temperature.';
    }
    const [lowest, highest] = [Math.min(...temperatures), Math.max(...temperatures)].map((celsius) =>
        formatTemperature(celsius, temperatureUnit),
    );
    return `Room temperature in the last 24 hours: between ${lowest} and ${highest}.`;
}

/** The setpoint is drawn only for the time in which the unit was on. */
export function UnitHistoryCard({ unitId, timeZone }) {
    const temperatureUnit = useTemperatureUnit();
    const history = useResource('/units/{unitId}/history', { params: { path: { unitId } } });
    const buckets = history.data?.items;
    // Formatting 97 local times is slow on Hermes, and each live reading renders this card's screen.
    const points = useMemo(
        () =>
            buckets?.map(({ time, avg_room_temp, avg_setpoint }) =>
                createTemperaturePoint(time, [avg_room_temp, avg_setpoint], { timeZone, temperatureUnit }),
            ),
        [buckets, timeZone, temperatureUnit],
    );

    if (!points) {
        return (
            <ChartCard title={TITLE}>
                <ResourcePlaceholder resource={history} skeleton={<Skeleton height={142} />} compact />
            </ChartCard>
        );
    }
    if (!points.some((point) => point.values.some(Number.isFinite))) {
        return (
            <ChartCard title={TITLE}>
                <Text variant="caption">No temperatures yet. The chart fills as the unit reports.</Text>
            </ChartCard>
        );
    }
    return (
        <ChartCard title={TITLE} trailing={<ChartLegend series={SERIES} />}>
            <LineChart
                {...getTemperatureChartProps(temperatureUnit)}
                points={points}
                series={SERIES}
                summary={summariseHistory(buckets, temperatureUnit)}
            />
        </ChartCard>
    );
}
