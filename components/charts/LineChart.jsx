import { curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import { Circle, G, Line, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { formatNumber } from '../../utils/numbers';
import { ChartFrame } from './ChartFrame';

const MAX_POINTS_WITH_DOTS = 31;

function getDomain(points, minSpan) {
    const values = points.flatMap((point) => point.values ?? []).filter(Number.isFinite);
    if (values.length === 0) {
        return [0, minSpan];
    }
    const min = Math.min(...values);
    const max = Math.max(...values);
    const padding = Math.max(minSpan - (max - min), 0) / 2;
    return [min - padding, max + padding];
}

function Series({ layout, values, selectedIndex, color = colors.cool, dashed = false, stepped = false }) {
    const createPath = line()
        .defined(Number.isFinite)
        .x((value, index) => layout.getX(index))
        .y((value) => layout.getY(value))
        .curve(stepped ? curveStepAfter : curveMonotoneX);

    function hasDot(index) {
        // A value between two gaps has no line, and would be invisible without its dot.
        const isIsolated = !Number.isFinite(values[index - 1]) && !Number.isFinite(values[index + 1]);
        const isProminent = values.length <= MAX_POINTS_WITH_DOTS || index === values.length - 1;
        return index === selectedIndex || isIsolated || (isProminent && !dashed);
    }

    return (
        <G>
            <Path
                d={createPath(values) ?? ''}
                fill="none"
                stroke={color}
                strokeWidth={dashed ? 1.5 : 2}
                strokeDasharray={dashed ? '4 4' : undefined}
                strokeLinejoin="round"
            />
            {values.map(
                (value, index) =>
                    Number.isFinite(value) &&
                    hasDot(index) && (
                        <Circle
                            key={index}
                            cx={Math.min(layout.getX(index), layout.right - 3)}
                            cy={layout.getY(value)}
                            r={index === selectedIndex ? 5 : 3}
                            fill={color}
                        />
                    ),
            )}
        </G>
    );
}

/**
 * Takes the props of BarChart, with `points` at equal intervals. A null value breaks its line. Each of `series` is
 * `{ label, color, dashed, stepped }`. The value axis covers at least `minSpan`, so that noise looks flat.
 */
export function LineChart({
    points,
    series = [{ label: 'Value' }],
    formatValue = (value) => formatNumber(value, 1),
    formatTick = formatNumber,
    minSpan = 2,
    height = 130,
    summary,
}) {
    function renderLines(layout, selectedIndex) {
        const selectedX = layout.getX(selectedIndex);
        return (
            <G>
                {selectedIndex !== null && (
                    <Line x1={selectedX} x2={selectedX} y1={0} y2={layout.bottom} stroke={colors.inactive} />
                )}
                {series.map((appearance, seriesIndex) => (
                    <Series
                        key={appearance.label}
                        {...appearance}
                        layout={layout}
                        values={points.map((point) => point.values?.[seriesIndex])}
                        selectedIndex={selectedIndex}
                    />
                ))}
            </G>
        );
    }

    return (
        <ChartFrame
            {...{ points, series, formatValue, formatTick, height, summary }}
            domain={getDomain(points, minSpan)}
            renderMarks={renderLines}
        />
    );
}
