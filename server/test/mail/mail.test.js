import { expect, onTestFinished, test } from 'vitest';
import { DEV_MAIL_FROM, startMailServer } from '../../dev/mailServer.js';
import { renderMail } from '../../src/mail/renderMail.js';
import { createSmtpMailer, getTransportOptions } from '../../src/mail/smtpMailer.js';

const CONTENT = { subject: 'Subject', heading: 'Heading', paragraphs: ['Büro'], footer: 'Footer' };

async function createMailer() {
    const mailServer = await startMailServer();
    onTestFinished(mailServer.stop);
    return { mailServer, mailer: createSmtpMailer({ smtpUrl: mailServer.url, mailFrom: DEV_MAIL_FROM }) };
}

test('delivers text and HTML over SMTP', async () => {
    const { mailServer, mailer } = await createMailer();

    await mailer.sendMail({ to: 'user@example.com', ...renderMail(CONTENT) });

    expect(mailServer.messages).toEqual([
        {
            to: 'user@example.com',
            subject: 'Subject',
            text: expect.stringContaining('Büro'),
            html: expect.stringContaining('Büro</p>'),
        },
    ]);
});

test("keeps the recipient's address out of a delivery error", async () => {
    const { mailServer, mailer } = await createMailer();
    mailServer.failNext(1);

    await expect(mailer.sendMail({ to: 'user@example.com', ...renderMail(CONTENT) })).rejects.toThrow(
        /^SMTP delivery failed \(EENVELOPE, RCPT TO\): 451$/,
    );
});

test('escapes every value in the HTML', () => {
    const markup = '<img src=x>';

    const { html } = renderMail({
        subject: markup,
        heading: markup,
        paragraphs: [markup],
        code: markup,
        details: [{ label: markup, value: markup }],
        footer: markup,
    });

    expect(html).not.toContain('<img');
});

test.each([
    ['smtp://mail.example.com', true],
    ['smtp://mail.example.com?requireTLS=false', true],
    ['smtp://127.0.0.1.example.com', true],
    ['smtp://localhost:2525', false],
    ['smtp://[::1]:2525', false],
])('for %s, requireTLS is %s', (smtpUrl, expected) => {
    expect(getTransportOptions(smtpUrl).requireTLS).toBe(expected);
});

test('decodes the credentials of the URL', () => {
    expect(getTransportOptions('smtps://a%40example.com:p%2Fw@mail.example.com')).toMatchObject({
        port: 465,
        secure: true,
        auth: { user: 'a@example.com', pass: 'p/w' },
    });
});
