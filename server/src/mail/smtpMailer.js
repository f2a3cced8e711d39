import nodemailer from 'nodemailer';
import { isLoopbackUrl } from '../loopback.js';
import { SECOND_MS } from '../time.js';

const TIMEOUT_MS = 15 * SECOND_MS;

/** `smtps:` connects with TLS. `smtp:` must upgrade by STARTTLS, except on loopback. */
export function getTransportOptions(smtpUrl) {
    const url = new URL(smtpUrl);
    const host = url.hostname.replace(/^\[|\]$/g, '');
    const secure = url.protocol === 'smtps:';
    const isLoopback = isLoopbackUrl(smtpUrl);
    return {
        host,
        port: Number(url.port) || (secure ? 465 : 587),
        secure,
        requireTLS: !isLoopback,
        ignoreTLS: isLoopback,
        auth: url.username
            ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
            : undefined,
        dnsTimeout: TIMEOUT_MS,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
    };
}

export function createSmtpMailer({ smtpUrl, mailFrom }) {
    const transport = nodemailer.createTransport(getTransportOptions(smtpUrl));

    /** Sends one message to one address. Rejects when the SMTP server does not accept it. */
    async function sendMail({ to, subject, text, html }) {
        try {
            await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text, html });
        } catch (error) {
            // A job stores this message, and the SMTP server's reply may quote the recipient's address.
            const reason = error.responseCode ?? error.message.replace(/\S+@\S+/g, '[address]');
            throw new Error(`SMTP delivery failed (${error.code}, ${error.command}): ${reason}`);
        }
    }

    return { sendMail };
}
