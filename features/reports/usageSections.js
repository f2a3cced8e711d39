import keyBy from 'lodash/keyBy';
import { formatDateRange, formatLongMonth } from '../../utils/calendarDate';
import { html } from '../../utils/html';
import { formatTemperature } from '../../utils/temperature';
import { describeUnit, formatCoverage, formatHours } from '../statistics/usageFormatting';
import { renderDailyChart } from './renderDailyChart';
import { renderTable } from './renderTable';

const MOST_USED_UNIT_COUNT = 10;

/** "November 2026", or "1–10 Nov" when the report's month is in progress. */
export function formatPreviousPeriod({ is_complete, previous_usage }) {
    return is_complete ? formatLongMonth(previous_usage.from) : formatDateRange(previous_usage);
}

/** "+12%", or null when there is nothing to compare. */
export function formatChange(hours, previousHours) {
    if (hours === null || !previousHours) {
        return null;
    }
    const percent = Math.round((hours / previousHours - 1) * 100);
    return percent === 0 ? '0%' : `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`;
}

function renderUnitTable(report, units, temperatureUnit) {
    const previousUnits = keyBy(report.previous_usage.units, 'unit_id');
    const getPreviousHours = (unit) => previousUnits[unit.unit_id]?.operating_hours ?? null;
    const figureColumns = [
        { title: 'Hours', getCell: (unit) => formatHours(unit.operating_hours) },
        {
            title: report.is_complete ? 'Month before' : formatPreviousPeriod(report),
            getCell: (unit) => formatHours(getPreviousHours(unit)),
        },
        {
            title: 'Change',
            getCell: (unit) => formatChange(unit.operating_hours, getPreviousHours(unit)) ?? '–',
        },
        { title: 'Avg. setpoint', getCell: (unit) => formatTemperature(unit.avg_setpoint, temperatureUnit) },
        { title: 'Coverage', getCell: (unit) => formatCoverage(unit.coverage) },
    ];
    return renderTable(
        [
            { title: 'Unit', getCell: (unit) => unit.name },
            { title: 'Zone', getCell: describeUnit },
            ...figureColumns.map((column) => ({ ...column, className: 'numeric' })),
        ],
        units,
    );
}

export function renderUsageSections(report, temperatureUnit) {
    const { totals, periods, units } = report.usage;
    if (totals.operating_hours === null) {
        return html`<h2>Operating hours</h2>
            <p>No data for this period.</p>`;
    }
    const hasGap = periods.some((period) => period.operating_hours === null);
    return html`<section>
            <h2>Operating hours per day</h2>
            <p class="note">
                All units added together.${hasGap && ' A dashed outline is a day without data.'}
            </p>
            ${renderDailyChart(periods)}
        </section>
        <section>
            <h2>Most used units</h2>
            ${renderUnitTable(report, units.slice(0, MOST_USED_UNIT_COUNT), temperatureUnit)}
        </section>`;
}

/** The appendix of a site that has more units than the list of the most used ones holds. */
export function renderAllUnits(report, temperatureUnit) {
    const { totals, units } = report.usage;
    if (totals.operating_hours === null || units.length <= MOST_USED_UNIT_COUNT) {
        return false;
    }
    return html`<h2 class="appendix">All ${units.length} units</h2>
        ${renderUnitTable(report, units, temperatureUnit)}`;
}
