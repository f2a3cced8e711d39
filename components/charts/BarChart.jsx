import sum from 'lodash/sum';
import { useId } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, gradients, opacities } from '../../constants/theme';
import { formatNumber } from '../../utils/numbers';
import { ChartFrame } from './ChartFrame';

const MAX_BAR_WIDTH = 28;
const MIN_SEGMENT_HEIGHT = 2;
const SEGMENT_GAP = 1.5;

function Bar({ layout, index, values, fills, opacity }) {
    const width = Math.min(layout.columnWidth * 0.66, MAX_BAR_WIDTH);
    const shape = { x: layout.getX(index) - width / 2, width, rx: Math.min(width / 3, 5) };

    if (!values?.some(Number.isFinite)) {
        return (
            <Rect
                {...shape}
                y={layout.top}
                height={layout.bottom - layout.top}
                fill="none"
                stroke={colors.inactive}
                strokeOpacity={Math.min(width / 10, 1)}
                strokeDasharray="3 3"
            />
        );
    }

    return values.map((value, seriesIndex) => {
        if (!value) {
            return null;
        }
        const base = sum(values.slice(0, seriesIndex)) ?? 0;
        const bottom = layout.getY(base) - (base > 0 ? SEGMENT_GAP : 0);
        const height = Math.max(bottom - layout.getY(base + value), MIN_SEGMENT_HEIGHT);
        return (
            <Rect
                key={seriesIndex}
                {...shape}
                y={bottom - height}
                height={height}
                fill={fills[seriesIndex]}
                opacity={opacity}
            />
        );
    });
}

/**
 * Each of `points` is `{ label, title, values }`: its axis label, its name on touch, and one value for each of
 * `series` (`{ label, color }`), stacked from the bottom. Null values draw a dashed gap marker, unlike zero.
 * `summary` is what a screen reader announces.
 */
export function BarChart({
    points,
    series = [{ label: 'Value' }],
    formatValue = formatNumber,
    formatTick = formatNumber,
    height = 150,
    summary,
}) {
    const gradientId = useId();
    const maxTotal = Math.max(1, ...points.map((point) => sum(point.values) || 0));

    function renderBars(layout, selectedIndex) {
        return (
            <G>
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset={0} stopColor={gradients.bar[0]} />
                        <Stop offset={1} stopColor={gradients.bar[1]} />
                    </LinearGradient>
                </Defs>
                {points.map((point, index) => {
                    const defaultFill = index === selectedIndex ? colors.cool : `url(#${gradientId})`;
                    const isDimmed = series.length > 1 && selectedIndex !== null && index !== selectedIndex;
                    return (
                        <Bar
                            key={index}
                            layout={layout}
                            index={index}
                            values={point.values}
                            fills={series.map(({ color }) => color ?? defaultFill)}
                            opacity={isDimmed ? opacities.disabled : 1}
                        />
                    );
                })}
            </G>
        );
    }

    return (
        <ChartFrame
            {...{ points, series, formatValue, formatTick, height, summary }}
            domain={[0, maxTotal]}
            renderMarks={renderBars}
        />
    );
}
