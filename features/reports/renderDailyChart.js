import { createChartLayout } from '../../components/charts/chartLayout';
import { printColors } from '../../constants/printTheme';
import { html } from '../../utils/html';
import { formatNumber } from '../../utils/numbers';

const WIDTH = 688;
const HEIGHT = 160;
const COLUMN_COUNT = 31;
const BAR_WIDTH = 14;

function formatTick(hours) {
    return `${formatNumber(hours)} h`;
}

function renderTick(layout, tick) {
    const y = layout.getY(tick);
    return html`<line
            x1="${layout.left}"
            x2="${layout.right}"
            y1="${y}"
            y2="${y}"
            stroke="${printColors.border}"
        />
        <text x="0" y="${y + 3}">${formatTick(tick)}</text>`;
}

function renderDay(layout, hours, index) {
    const x = layout.getX(index);
    const isMissing = hours === null;
    const top = isMissing ? layout.top : layout.getY(hours);
    return html`<rect
            x="${x - BAR_WIDTH / 2}"
            y="${top}"
            width="${BAR_WIDTH}"
            height="${layout.bottom - top}"
            rx="2"
            fill="${isMissing ? 'none' : printColors.accent}"
            stroke="${isMissing ? printColors.textSecondary : 'none'}"
            stroke-width="0.5"
            stroke-dasharray="3 3"
        />
        <text x="${x}" y="${layout.bottom + 15}" text-anchor="middle">${index + 1}</text>`;
}

/** `periods` are the days of one month, from the first. A day without data is a dashed outline. */
export function renderDailyChart(periods) {
    const dailyHours = periods.map((period) => period.operating_hours);
    const layout = createChartLayout({
        width: WIDTH,
        height: HEIGHT,
        pointCount: COLUMN_COUNT,
        domain: [0, Math.max(1, ...dailyHours)],
        formatTick,
    });
    return html`<svg
        viewBox="0 0 ${WIDTH} ${HEIGHT}"
        fill="${printColors.textSecondary}"
        role="img"
        aria-label="Operating hours per day"
    >
        ${layout.ticks.map((tick) => renderTick(layout, tick))}
        ${dailyHours.map((hours, index) => renderDay(layout, hours, index))}
    </svg>`;
}
