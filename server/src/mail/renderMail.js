import { escape } from 'lodash-es';

const COLORS = {
    page: '#F3F2F8',
    card: '#FFFFFF',
    text: '#16162B',
    secondary: '#5C5C72',
    accent: '#6B21D8',
    codeBackground: '#F1EAFD',
};
const FONT_FAMILY = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/**
 * Renders one message as text and HTML. Every value is plain text, and is escaped here.
 * @param {object} content
 * @param {string} content.subject
 * @param {string} content.heading
 * @param {string[]} content.paragraphs
 * @param {string} [content.code] Shown large, after the paragraphs.
 * @param {{ label: string, value: string }[]} [content.details] Shown as a two-column table.
 * @param {string} content.footer Why the reader got the message.
 */
export function renderMail(content) {
    return {
        subject: content.subject.replace(/\s+/g, ' '),
        text: renderText(content),
        html: renderHtml(content),
    };
}

function renderText({ heading, paragraphs, code, details = [], footer }) {
    const detailLines = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
    const blocks = [heading, ...paragraphs, code && `    ${code}`, detailLines, footer, 'Plenum'];
    return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

// Mail clients drop style sheets, so every style is inline.
function renderHtml({ subject, heading, paragraphs, code, details = [], footer }) {
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:${COLORS.page};color:${COLORS.text};font:16px/1.5 ${FONT_FAMILY}">
<div style="max-width:520px;margin:0 auto;overflow-wrap:anywhere">
<p style="margin:0 0 16px;font-size:20px;font-weight:700;color:${COLORS.accent}">Plenum</p>
<div style="padding:28px 28px 12px;border-radius:16px;background:${COLORS.card}">
<h1 style="margin:0 0 16px;font-size:22px;line-height:1.3">${escape(heading)}</h1>
${paragraphs.map((paragraph) => `<p style="margin:0 0 16px">${escape(paragraph)}</p>`).join('\n')}
${code ? renderCode(code) : ''}
${details.length > 0 ? renderDetails(details) : ''}
</div>
<p style="margin:16px 0 0;font-size:13px;color:${COLORS.secondary}">${escape(footer)}</p>
</div>
</body>
</html>
`;
}

function renderCode(code) {
    return `<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:${COLORS.codeBackground};text-align:center;font:700 28px/1.2 Menlo,Consolas,monospace;letter-spacing:3px">${escape(code)}</p>`;
}

function renderDetails(details) {
    const rows = details.map(
        ({ label, value }) => `<tr>
<th scope="row" style="padding:6px 16px 6px 0;text-align:left;vertical-align:top;font-weight:400;color:${COLORS.secondary}">${escape(label)}</th>
<td style="padding:6px 0;vertical-align:top">${escape(value)}</td>
</tr>`,
    );
    return `<table style="margin:0 0 16px;border-collapse:collapse">${rows.join('\n')}</table>`;
}
