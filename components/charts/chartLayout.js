import { scaleLinear } from 'd3-scale';
import clamp from 'lodash/clamp';

export const AXIS_FONT_SIZE = 11;

const CHARACTER_WIDTH = 6.2;
const LABEL_GAP = 14;
const TOP_MARGIN = 12;
const BOTTOM_MARGIN = 24;
const TICK_COUNT = 3;
// A single label gives no scale.
const MIN_TICK_COUNT = 2;
const MIN_TICK_DISTANCE = 18;

/** An estimate: SVG text cannot be measured before it is drawn. */
export function estimateLabelWidth(label) {
    return label.length * CHARACTER_WIDTH;
}

function selectTicks(getY) {
    // Rounding in `formatTick` would otherwise repeat a label, or put "1" at 0.5.
    const wholeTicks = getY.ticks(TICK_COUNT).filter(Number.isInteger);
    const ticks = wholeTicks.length >= MIN_TICK_COUNT ? wholeTicks : getY.ticks(TICK_COUNT);
    const isCrowded = ticks.length > MIN_TICK_COUNT && getY(ticks[0]) - getY(ticks[1]) < MIN_TICK_DISTANCE;
    return isCrowded ? ticks.filter((_tick, index) => index % 2 === 0) : ticks;
}

/** Places `pointCount` equal columns and a value axis that covers `domain` within `width` and `height`. */
export function createChartLayout({ width, height, pointCount, domain, formatTick }) {
    const bottom = height - BOTTOM_MARGIN;
    const getY = scaleLinear(domain, [bottom, TOP_MARGIN]).nice();
    const ticks = selectTicks(getY);
    const left = Math.max(...ticks.map((tick) => estimateLabelWidth(formatTick(tick)))) + 10;
    const columnWidth = (width - left) / Math.max(pointCount, 1);

    return {
        left,
        right: width,
        top: TOP_MARGIN,
        bottom,
        ticks,
        columnWidth,
        getY,
        getX: (index) => left + (index + 0.5) * columnWidth,
        getIndex: (x) => clamp(Math.floor((x - left) / columnWidth), 0, pointCount - 1),
    };
}

/** The indexes of evenly spaced labelled points whose labels do not overlap. The last one is always included. */
export function selectLabelIndexes(points, columnWidth) {
    const labelledIndexes = points.flatMap((point, index) => (point.label ? [index] : []));
    const labelWidth = Math.max(
        0,
        ...labelledIndexes.map((index) => estimateLabelWidth(points[index].label)),
    );
    // The last label is shifted left by up to half its width to stay inside the chart.
    const minDistance = labelWidth + LABEL_GAP + Math.max(0, (labelWidth - columnWidth) / 2);
    const selectedIndexes = [];
    for (const index of labelledIndexes.reverse()) {
        if (selectedIndexes.length === 0 || (selectedIndexes[0] - index) * columnWidth >= minDistance) {
            selectedIndexes.unshift(index);
        }
    }
    return selectedIndexes;
}
