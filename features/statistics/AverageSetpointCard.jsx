import { ChartCard } from '../../components/charts/ChartCard';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/Text';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperature, formatTemperatureValue, getTemperatureSymbol } from '../../utils/temperature';
import { createPeriodPoints } from './intervals';
import { convertChartTemperature, getTemperatureChartProps } from './usageFormatting';

const TITLE = 'Average setpoint';

export function AverageSetpointCard({ usage: { totals, periods }, interval }) {
    const temperatureUnit = useTemperatureUnit();

    if (totals.avg_setpoint === null) {
        return (
            <ChartCard title={TITLE}>
                <Text variant="caption">Nothing ran with a setpoint in this period.</Text>
            </ChartCard>
        );
    }
    return (
        <ChartCard
            title={TITLE}
            value={formatTemperatureValue(totals.avg_setpoint, temperatureUnit)}
            suffix={getTemperatureSymbol(temperatureUnit)}
        >
            <LineChart
                {...getTemperatureChartProps(temperatureUnit)}
                points={createPeriodPoints(periods, interval, (period) =>
                    convertChartTemperature(period.avg_setpoint, temperatureUnit),
                )}
                height={110}
                summary={`${TITLE} by ${interval}: ${formatTemperature(totals.avg_setpoint, temperatureUnit)} overall.`}
            />
        </ChartCard>
    );
}
