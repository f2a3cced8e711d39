import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { spacing } from '../../constants/theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { FADE_IN } from '../animations';
import { ChartAxes } from './ChartAxes';
import { createChartLayout } from './chartLayout';
import { ChartTooltip } from './ChartTooltip';

const INITIAL_WIDTH = 280;

function describePoint(point, series, formatValue) {
    const parts = series.flatMap(({ label }, index) => {
        const value = point.values?.[index];
        if (!Number.isFinite(value)) {
            return [];
        }
        return series.length > 1 ? `${label} ${formatValue(value)}` : formatValue(value);
    });
    return [point.title ?? point.label, ...(parts.length > 0 ? parts : ['No data'])].join(' · ');
}

/**
 * The axes, touch handling and text summary that all charts share.
 * `renderMarks(layout, selectedIndex)` returns the SVG elements of the data.
 */
export function ChartFrame({
    points,
    series,
    domain,
    formatValue,
    formatTick,
    summary,
    height,
    renderMarks,
}) {
    const [width, setWidth] = useState(INITIAL_WIDTH);
    const [selectedIndex, setSelectedIndex] = useState(null);
    const layout = createChartLayout({ width, height, pointCount: points.length, domain, formatTick });
    const selectedPoint = points[selectedIndex];

    function togglePoint(event) {
        const index = layout.getIndex(event.nativeEvent.locationX);
        playSelectionHaptic();
        setSelectedIndex(index === selectedIndex ? null : index);
    }

    return (
        <Animated.View
            entering={FADE_IN}
            accessible
            role="img"
            aria-label={summary}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width || INITIAL_WIDTH)}
            style={[styles.frame, { height }]}
        >
            <Svg width={width} height={height} style={styles.canvas}>
                <ChartAxes layout={layout} points={points} formatTick={formatTick} />
                {renderMarks(layout, selectedPoint ? selectedIndex : null)}
            </Svg>
            {selectedPoint && (
                <ChartTooltip
                    text={describePoint(selectedPoint, series, formatValue)}
                    x={layout.getX(selectedIndex)}
                    chartWidth={width}
                />
            )}
            {/* A childless view, so that `locationX` is relative to the chart. A vertical scroll takes over. */}
            <View
                style={StyleSheet.absoluteFill}
                onStartShouldSetResponder={() => true}
                onResponderStart={togglePoint}
                onResponderMove={(event) => setSelectedIndex(layout.getIndex(event.nativeEvent.locationX))}
                onResponderTerminate={() => setSelectedIndex(null)}
            />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    frame: { marginTop: spacing.md },
    canvas: { position: 'absolute' },
});
