import maxBy from 'lodash/maxBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { BarChart } from '../../components/charts/BarChart';
import { ChartCard } from '../../components/charts/ChartCard';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors, radii } from '../../constants/theme';
import { formatDateRange, formatShortDate, formatWeekday } from '../../utils/calendarDate';
import { formatCount, formatNumber } from '../../utils/numbers';
import { SEVERITIES } from './alertAppearance';

const CHART_HEIGHT = 100;
const SERIES = SEVERITIES.map(({ value, label }) => ({ label, color: colors[value] }));

const formatWholeNumber = (value) => formatNumber(value, 0);

function TrendChart({ days }) {
    const points = days.map((day) => ({
        label: formatShortDate(day.date),
        title: `${formatWeekday(day.date)} ${formatShortDate(day.date)}`,
        values: SEVERITIES.map(({ value }) => day[value]),
    }));
    const getTotal = (point) => sum(point.values);
    const totalCount = sumBy(points, getTotal);
    const period = formatDateRange({ from: days[0].date, to: days.at(-1).date });
    if (totalCount === 0) {
        return <Text variant="caption">None raised, {period}.</Text>;
    }
    const peak = maxBy(points, getTotal);
    const peakSummary = `The most on one day was ${getTotal(peak)}, on ${peak.label}.`;

    return (
        <BarChart
            points={points}
            series={SERIES}
            height={CHART_HEIGHT}
            formatValue={formatWholeNumber}
            formatTick={formatWholeNumber}
            summary={`${formatCount(totalCount, 'alert')} raised, ${period}. ${peakSummary}`}
        />
    );
}

export function AlertTrendCard({ trend }) {
    const hasAlerts = trend.data?.days.some((day) => SEVERITIES.some(({ value }) => day[value] > 0));
    return (
        <ChartCard title="Alerts per day" trailing={hasAlerts && <ChartLegend series={SERIES} />}>
            {trend.data && <TrendChart days={trend.data.days} />}
            {trend.isLoading && <Skeleton height={CHART_HEIGHT} radius={radii.tile} />}
            {!trend.data && !trend.isLoading && (
                <Text variant="caption">The chart isn’t available right now.</Text>
            )}
        </ChartCard>
    );
}
