import sumBy from 'lodash/sumBy';
import { formatDateRange, formatLongMonth } from '../../utils/calendarDate';
import { html } from '../../utils/html';
import { formatNumber } from '../../utils/numbers';
import { formatTemperature } from '../../utils/temperature';
import { formatDateTime } from '../../utils/time';
import { formatCoverage, formatHours } from '../statistics/usageFormatting';
import { renderAlertSection, renderPolicySection } from './activitySections';
import { REPORT_STYLES } from './reportStyles';
import { formatChange, formatPreviousPeriod, renderAllUnits, renderUsageSections } from './usageSections';

function renderTile(label, value, note) {
    return html`<div class="tile">
        ${label}<strong>${value}</strong>
        <p class="note">${note}</p>
    </div>`;
}

function renderTiles(report, temperatureUnit) {
    const { totals } = report.usage;
    const previousTotals = report.previous_usage.totals;
    const previousPeriod = formatPreviousPeriod(report);
    const comparePrevious = (text) =>
        previousTotals.operating_hours === null
            ? `No data for ${previousPeriod}`
            : `${previousPeriod}: ${text}`;
    const change = formatChange(totals.operating_hours, previousTotals.operating_hours);
    const raisedCount = sumBy(report.alert_summaries, 'raised_count');
    const openCount = raisedCount - sumBy(report.alert_summaries, 'cleared_count');

    return html`<div class="tiles">
        ${renderTile(
            'Operating hours',
            formatHours(totals.operating_hours),
            change
                ? `${change} against ${formatHours(previousTotals.operating_hours)} in ${previousPeriod}`
                : comparePrevious(formatHours(previousTotals.operating_hours)),
        )}
        ${renderTile(
            'Average setpoint',
            formatTemperature(totals.avg_setpoint, temperatureUnit),
            comparePrevious(formatTemperature(previousTotals.avg_setpoint, temperatureUnit)),
        )}
        ${renderTile('Data coverage', formatCoverage(totals.coverage), comparePrevious(formatCoverage(previousTotals.coverage)))}
        ${renderTile('Alerts raised', formatNumber(raisedCount), `${openCount > 0 ? formatNumber(openCount) : 'None'} still open`)}
    </div>`;
}

/** Returns the printable HTML document of a `GET /sites/{siteId}/report` response. */
export function renderMonthlyReport(report, temperatureUnit) {
    const month = formatLongMonth(report.usage.from);
    const period = report.is_complete ? month : `${month}, so far (${formatDateRange(report.usage)})`;

    return html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${report.site_name}: ${month}</title>
                ${REPORT_STYLES}
            </head>
            <body>
                <header>
                    <p class="kicker">Monthly HVAC report</p>
                    <h1>${report.site_name}</h1>
                    <p>${period} · Prepared by ${report.org_name}</p>
                </header>
                ${renderTiles(report, temperatureUnit)} ${renderUsageSections(report, temperatureUnit)}
                ${renderPolicySection(report)} ${renderAlertSection(report)}
                <section>
                    <h2>About these figures</h2>
                    <p class="note">
                        Operating hours are the time that units were switched on. Coverage is the share of the
                        time for which readings arrived; time without readings is left out, not estimated. The
                        average setpoint is weighted by operating time. Dates and times are local to the site.
                        Created with Plenum on ${formatDateTime(report.created_at, report.timezone)}.
                    </p>
                </section>
                ${renderAllUnits(report, temperatureUnit)}
            </body>
        </html>`.markup;
}
