import { ChartCard } from '../../components/charts/ChartCard';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperature, formatTemperatureDifference } from '../../utils/temperature';
import { createTemperaturePoint, ROOM_SERIES, SETPOINT_SERIES } from '../statistics/temperatureChart';
import { getTemperatureChartProps } from '../statistics/usageFormatting';
import { describeCondition } from '../thresholds/thresholdDescriptions';

const THRESHOLD_SERIES = { label: 'Threshold', color: colors.warning, dashed: true };

function describeEvidence(evidence, temperatureUnit) {
    const { room_temp: roomTemperature, setpoint } = evidence.points.at(-1);
    const room = `The room was at ${formatTemperature(roomTemperature, temperatureUnit)}`;
    if (evidence.direction) {
        return `${describeCondition(evidence, temperatureUnit)}. ${room}.`;
    }
    const difference = formatTemperatureDifference(Math.abs(roomTemperature - setpoint), temperatureUnit);
    return `${room}, ${difference} ${roomTemperature > setpoint ? 'above' : 'below'} its setpoint.`;
}

/** The room temperature before the alert, against its threshold or its setpoint. Other kinds have no chart. */
export function AlertEvidence({ alert: { evidence, timezone: timeZone } }) {
    const temperatureUnit = useTemperatureUnit();
    if (!evidence.points) {
        return null;
    }
    const series = [ROOM_SERIES, evidence.direction ? THRESHOLD_SERIES : SETPOINT_SERIES];
    const points = evidence.points.map(({ time, room_temp, setpoint }) =>
        createTemperaturePoint(time, [room_temp, evidence.temperature ?? setpoint], {
            timeZone,
            temperatureUnit,
        }),
    );
    const description = describeEvidence(evidence, temperatureUnit);

    return (
        <ChartCard title="Before the alert" trailing={<ChartLegend series={series} />}>
            <LineChart
                {...getTemperatureChartProps(temperatureUnit)}
                points={points}
                series={series}
                summary="Room temperature in the hours before the alert"
            />
            <Text variant="caption">{description}</Text>
        </ChartCard>
    );
}
