import maxBy from 'lodash/maxBy';
import { Badge } from '../../components/Badge';
import { BarChart } from '../../components/charts/BarChart';
import { ChartCard } from '../../components/charts/ChartCard';
import { Text } from '../../components/Text';
import { formatCount, formatNumber } from '../../utils/numbers';
import { createPeriodPoints, INTERVALS } from './intervals';
import { formatCoverage, formatHours } from './usageFormatting';

export function OperatingHoursCard({ usage: { totals, periods }, interval, isSingleUnit }) {
    // The coverage of a period before the first reading is null, and that period is not missing.
    const missingCount = periods.filter(
        (period) => period.operating_hours === null && period.coverage === 0,
    ).length;
    const peakPeriod = maxBy(periods, 'operating_hours');
    const summary =
        `Operating hours by ${interval}: ${formatHours(totals.operating_hours)} in total. ` +
        `Highest: ${INTERVALS[interval].formatTitle(peakPeriod)}, ${formatHours(peakPeriod.operating_hours)}.`;

    return (
        <ChartCard
            title={isSingleUnit ? 'Operating hours' : 'Operating hours, all units'}
            value={formatNumber(totals.operating_hours, 1)}
            suffix="h"
            trailing={
                missingCount > 0 && <Badge label={`${formatCount(missingCount, interval)} without data`} />
            }
        >
            <BarChart
                points={createPeriodPoints(periods, interval, (period) => period.operating_hours)}
                formatValue={formatHours}
                summary={summary}
            />
            <Text variant="caption">Readings cover {formatCoverage(totals.coverage)} of the time.</Text>
        </ChartCard>
    );
}
