import { html } from '../../utils/html';
import { formatCount } from '../../utils/numbers';
import { formatDateTime } from '../../utils/time';
import { renderTable } from '../reports/renderTable';
import { REPORT_STYLES } from '../reports/reportStyles';
import { formatChangeValues } from './changeText';

const CLASS_NAMES_BY_RESULT = { failed: 'critical', denied: 'warning' };

const AUDIT_STYLES = html`<style>
    table {
        margin-top: 12px;
        font-size: 10px;
        table-layout: fixed;
    }
    .note {
        font-size: 10px;
    }
    .time {
        width: 14%;
    }
    .name {
        width: 19%;
    }
    .change {
        width: 24%;
    }
    .result {
        width: 8%;
    }
</style>`;

function renderCell(text, ...notes) {
    return html`${text}${notes.filter(Boolean).map((note) => html`<p class="note">${note}</p>`)}`;
}

function renderChange(change) {
    return html`<p>
        ${change.label && html`<span class="note">${change.label}</span>`} ${formatChangeValues(change)}
    </p>`;
}

function createColumns(timeZone) {
    return [
        { title: 'Time', className: 'time', getCell: ({ at }) => formatDateTime(at, timeZone) },
        {
            title: 'User',
            className: 'name',
            getCell: ({ text, user_email }) =>
                renderCell(text.actor, user_email !== text.actor && user_email),
        },
        { title: 'Site and unit', getCell: (entry) => renderCell(entry.site_name, entry.unit_name) },
        {
            title: 'Action',
            className: 'name',
            getCell: ({ text }) => renderCell(text.title, text.subject, text.reason),
        },
        {
            title: 'Before → after',
            className: 'change',
            getCell: ({ text }) => text.changes.map(renderChange),
        },
        {
            title: 'Result',
            className: 'result',
            getCell: ({ result, text }) =>
                html`<span class="${CLASS_NAMES_BY_RESULT[result]}">${text.result}</span>`,
        },
    ];
}

/** Returns the printable HTML of the result of `fetchPrintableEntries`. */
export function renderAuditDocument({ items, timezone }, { organisationName, filterLabels, currentTime }) {
    return html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${organisationName}: audit trail</title>
                ${REPORT_STYLES} ${AUDIT_STYLES}
            </head>
            <body>
                <header>
                    <p class="kicker">Audit trail</p>
                    <h1>${organisationName}</h1>
                    <p>${filterLabels.join(' · ')}</p>
                    <p class="note">
                        ${formatCount(items.length, 'entry', 'entries')}, newest first. Times are in
                        ${timezone.replaceAll('_', ' ')}. Created with Plenum on
                        ${formatDateTime(currentTime, timezone)}.
                    </p>
                </header>
                ${renderTable(createColumns(timezone), items)}
            </body>
        </html>`.markup;
}
