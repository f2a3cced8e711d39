import { html } from '../../utils/html';

/** Each of `columns` is `{ title, className?, getCell(row) }`. The heading row repeats on every page. */
export function renderTable(columns, rows) {
    const renderHeading = ({ title, className }) => html`<th class="${className}">${title}</th>`;
    const renderRow = (row) =>
        html`<tr>
            ${columns.map(({ className, getCell }) => html`<td class="${className}">${getCell(row)}</td>`)}
        </tr>`;

    return html`<table>
        <thead>
            <tr>
                ${columns.map(renderHeading)}
            </tr>
        </thead>
        <tbody>
            ${rows.map(renderRow)}
        </tbody>
    </table>`;
}
