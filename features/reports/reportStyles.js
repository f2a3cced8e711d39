import { printColors } from '../../constants/printTheme';
import { html } from '../../utils/html';

export const REPORT_STYLES = html`<style>
    @page {
        size: A4;
        margin: 16mm 14mm;
        @bottom-right {
            content: counter(page) ' / ' counter(pages);
            color: ${printColors.textSecondary};
            font: 10px sans-serif;
        }
    }
    * {
        box-sizing: border-box;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
    }
    body {
        margin: 0;
        color: ${printColors.text};
        font:
            12px/1.4 -apple-system,
            Roboto,
            Helvetica,
            Arial,
            sans-serif;
        overflow-wrap: anywhere;
    }
    header {
        padding-bottom: 12px;
        border-bottom: 2px solid ${printColors.accent};
    }
    h1 {
        margin: 2px 0;
        font-size: 28px;
        line-height: 1.2;
    }
    h2 {
        margin: 22px 0 6px;
        font-size: 15px;
        break-after: avoid;
    }
    p {
        margin: 0;
    }
    section {
        break-inside: avoid;
    }
    .appendix {
        margin-top: 0;
        break-before: page;
    }
    .kicker {
        color: ${printColors.accent};
        font-weight: 600;
        letter-spacing: 1px;
        text-transform: uppercase;
    }
    .note,
    th {
        color: ${printColors.textSecondary};
        font-size: 11px;
    }
    h2 + .note {
        margin-bottom: 6px;
        break-after: avoid;
    }
    .tiles {
        display: flex;
        gap: 8px;
        margin-top: 16px;
    }
    .tile {
        flex: 1;
        padding: 10px 12px;
        border-radius: 8px;
        background: ${printColors.surface};
    }
    .tile strong {
        display: block;
        font-size: 21px;
    }
    svg {
        display: block;
        width: 100%;
        font-size: 10px;
    }
    table {
        width: 100%;
        border-collapse: collapse;
    }
    tr {
        break-inside: avoid;
    }
    th,
    td {
        padding: 3px 0 3px 10px;
        border-bottom: 1px solid ${printColors.border};
        text-align: left;
        vertical-align: top;
    }
    th:first-child,
    td:first-child {
        padding-left: 0;
    }
    th {
        font-weight: 600;
        white-space: nowrap;
    }
    .numeric {
        text-align: right;
        white-space: nowrap;
        font-variant-numeric: tabular-nums;
    }
    .label {
        white-space: nowrap;
    }
    .critical {
        color: ${printColors.critical};
        font-weight: 600;
    }
    .warning {
        color: ${printColors.warning};
        font-weight: 600;
    }
    .info {
        color: ${printColors.info};
        font-weight: 600;
    }
</style>`;
