import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartCard } from '../../components/charts/ChartCard';
import { LineChart } from '../../components/charts/LineChart';
import { EmptyState } from '../../components/EmptyState';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRow } from '../../hooks/useRow';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { createParameterChart } from './parameterChart';
import { formatParameterValue, getParameterSymbol } from './parameterValues';

const PERIOD_NOTES = {
    day: 'One reading every 15 minutes, in site time.',
    week: 'Hourly averages, in site time.',
};

/** The live value of a numeric parameter above its `history`. */
export function ParameterHistory({ parameterId, history, period, timeZone, isUnitOnline }) {
    const parameter = useRow(parameterId);
    const temperatureUnit = useTemperatureUnit();
    const isOffline = useIsOffline();
    const { quantity, unit } = parameter ?? {};
    // Formatting the local times is slow on Hermes, and each live value renders this component.
    const chart = useMemo(
        () =>
            history.average === null
                ? null
                : createParameterChart({ quantity, unit }, history, { period, timeZone, temperatureUnit }),
        [quantity, unit, history, period, timeZone, temperatureUnit],
    );
    if (!parameter) {
        return null;
    }

    return (
        <>
            <ChartCard
                title={isUnitOnline && !isOffline ? 'Now' : 'Last known'}
                value={formatParameterValue(parameter, parameter.value, temperatureUnit)}
                suffix={getParameterSymbol(parameter, temperatureUnit)}
            >
                {chart ? (
                    <>
                        <LineChart {...chart.chartProps} height={220} />
                        <Text variant="caption">{PERIOD_NOTES[period]}</Text>
                    </>
                ) : (
                    <EmptyState
                        compact
                        icon={ChartLine}
                        tone="neutral"
                        title="No data for this period"
                        message="A reading is kept every 15 minutes while the unit is online."
                    />
                )}
            </ChartCard>
            {chart && (
                <View style={styles.figures}>
                    <StatTile label="Lowest" value={chart.figures.lowest} />
                    <StatTile label="Average" value={chart.figures.average} />
                    <StatTile label="Highest" value={chart.figures.highest} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', gap: spacing.sm },
});
