import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { DEV_MAIL_FROM, printMessage, startMailServer } from '../mailServer.js';

export async function startMailFake({ printsMessages }) {
    const mailServer = await startMailServer({ onMessage: printsMessages ? printMessage : undefined });
    const mailer = createSmtpMailer({ smtpUrl: mailServer.url, mailFrom: DEV_MAIL_FROM });
    return { ...mailServer, name: 'mail', services: { mailer } };
}
