import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import { html } from '../../utils/html';
import { formatCount, formatNumber } from '../../utils/numbers';
import { formatLongDuration, formatShortDateTime } from '../../utils/time';
import { renderTable } from './renderTable';

const POLICY_ACTIONS = {
    setpoint_limits: 'Corrects setpoints outside its limits',
    mode_lock: 'Corrects modes that are not allowed',
    schedule: 'Runs a schedule',
    auto_off: 'Switches off units left on',
};

function formatElapsedTime(minutes) {
    return minutes === null ? '–' : formatLongDuration(minutes);
}

function createNumberColumn(title, field, formatValue = formatNumber) {
    return { title, className: 'numeric', getCell: (row) => formatValue(row[field]) };
}

const SEVERITY_COLUMN = {
    title: 'Severity',
    className: 'label',
    getCell: ({ severity }) => html`<span class="${severity}">${upperFirst(severity)}</span>`,
};

const SUMMARY_COLUMNS = [
    SEVERITY_COLUMN,
    createNumberColumn('Raised', 'raised_count'),
    createNumberColumn('Acknowledged', 'acknowledged_count'),
    createNumberColumn('Cleared', 'cleared_count'),
    createNumberColumn('Median time to acknowledge', 'median_minutes_to_acknowledge', formatElapsedTime),
    createNumberColumn('Median time to clear', 'median_minutes_to_clear', formatElapsedTime),
];

const POLICY_COLUMNS = [
    { title: 'Policy', getCell: (policy) => policy.name },
    { title: 'What it does', getCell: (policy) => POLICY_ACTIONS[policy.type] ?? 'Since removed or renamed' },
    createNumberColumn('Changes made', 'applied_count'),
    createNumberColumn('Requests refused', 'refused_count'),
];

function createAlertColumns(timeZone) {
    return [
        SEVERITY_COLUMN,
        {
            title: 'Raised',
            className: 'label',
            getCell: (alert) => formatShortDateTime(alert.raised_at, timeZone),
        },
        { title: 'Where', getCell: (alert) => alert.source_name },
        { title: 'Alert', getCell: (alert) => alert.title },
        createNumberColumn('Acknowledged in', 'minutes_to_acknowledge', formatElapsedTime),
        createNumberColumn('Cleared in', 'minutes_to_clear', (minutes) =>
            minutes === null ? 'Still open' : formatElapsedTime(minutes),
        ),
    ];
}

export function renderAlertSection({ alert_summaries, alerts, timezone }) {
    const raisedCount = sumBy(alert_summaries, 'raised_count');
    if (raisedCount === 0) {
        return html`<section>
            <h2>Alerts</h2>
            <p>No alerts were raised.</p>
        </section>`;
    }
    const listTitle =
        raisedCount > alerts.length
            ? `The ${alerts.length} most severe of ${formatCount(raisedCount, 'alert')}`
            : 'Each alert';
    return html`<section>
            <h2>Alerts</h2>
            ${renderTable(SUMMARY_COLUMNS, alert_summaries)}
        </section>
        <h2>${listTitle}</h2>
        ${renderTable(createAlertColumns(timezone), alerts)}`;
}

export function renderPolicySection({ policies }) {
    return html`<section>
        <h2>Policy corrections and automation</h2>
        ${policies.length > 0 ? renderTable(POLICY_COLUMNS, policies) : html`<p>No policy had to act.</p>`}
    </section>`;
}
