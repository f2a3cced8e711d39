import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const DEV_MAIL_FROM = 'Plenum <plenum@example.com>';

/**
 * Starts an SMTP server on loopback that delivers nothing. `messages` collects `{ to, subject, text, html }`, and
 * `failNext(count)` makes it refuse that many recipients with a temporary error.
 */
export async function startMailServer({ port = 0, onMessage } = {}) {
    const messages = [];
    let pendingFailureCount = 0;

    function checkRecipient({ address }, session, callback) {
        if (pendingFailureCount === 0) {
            callback();
            return;
        }
        pendingFailureCount -= 1;
        callback(Object.assign(new Error(`<${address}> is temporarily unavailable`), { responseCode: 451 }));
    }

    async function storeMessage(stream, session) {
        const { subject, text, html } = await simpleParser(stream);
        const message = { to: session.envelope.rcptTo[0].address, subject, text, html };
        messages.push(message);
        onMessage?.(message);
    }

    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo: checkRecipient,
        onData: (stream, session, callback) => storeMessage(stream, session).then(() => callback(), callback),
    });
    const listener = server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    server.on('error', (error) => console.warn(`mail server: ${error.message}`));

    return {
        url: `smtp://127.0.0.1:${listener.address().port}`,
        messages,
        failNext: (count) => (pendingFailureCount = count),
        stop: () => new Promise((resolve) => server.close(resolve)),
    };
}

export function printMessage({ to, subject, text }) {
    const rule = '─'.repeat(72);
    console.log(`\n${rule}\nMail to ${to}: ${subject}\n\n${text.trimEnd()}\n${rule}\n`);
}
