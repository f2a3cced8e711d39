import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { noop } from 'lodash-es';
import nodemailer from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { getTransportOptions } from '../../src/mail/smtpMailer.js';
import { writeCertificate } from '../support/temporaryFiles.js';

const MESSAGE = { from: 'plenum@example.com', to: 'user@example.com', text: 'Text' };

/** `logins` collects each login, and whether it arrived encrypted. */
async function startSmtpServer(options) {
    const { cert, environment } = await writeCertificate();
    const logins = [];
    const server = new SMTPServer({
        cert,
        key: readFileSync(environment.TLS_KEY_FILE),
        allowInsecureAuth: true,
        disableReverseLookup: true,
        closeTimeout: 100,
        onAuth({ username, password }, { secure }, callback) {
            logins.push({ username, password, secure });
            callback(null, { user: username });
        },
        onData: (stream, session, callback) => stream.on('end', callback).resume(),
        ...options,
    });
    // A client that refuses the certificate makes the server emit an error, which the tests assert on the client.
    server.on('error', noop);
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => new Promise((resolve) => server.close(resolve)));
    return { port: listener.address().port, cert, logins };
}

/** Loopback is exempt from TLS, so this takes the options of a remote host and connects to loopback with them. */
function sendMessage(scheme, { port }, trustedCertificate) {
    const options = getTransportOptions(`${scheme}://plenum:secret@mail.example.com:${port}`);
    return nodemailer
        .createTransport({ ...options, host: '127.0.0.1', tls: { ...options.tls, ca: trustedCertificate } })
        .sendMail(MESSAGE);
}

test.each(['smtps', 'smtp'])('%s:// logs in and delivers over TLS', async (scheme) => {
    const server = await startSmtpServer({ secure: scheme === 'smtps' });

    const { accepted } = await sendMessage(scheme, server, server.cert);

    expect(accepted).toEqual([MESSAGE.to]);
    expect(server.logins).toEqual([{ username: 'plenum', password: 'secret', secure: true }]);
});

test.each(['smtps', 'smtp'])(
    '%s:// sends no password to a server with an untrusted certificate',
    async (scheme) => {
        const server = await startSmtpServer({ secure: scheme === 'smtps' });

        await expect(sendMessage(scheme, server)).rejects.toThrow('self-signed certificate');

        expect(server.logins).toEqual([]);
    },
);

test('smtp:// sends no password to a server without STARTTLS', async () => {
    const server = await startSmtpServer({ disabledCommands: ['STARTTLS'] });

    await expect(sendMessage('smtp', server, server.cert)).rejects.toMatchObject({ code: 'ETLS' });

    expect(server.logins).toEqual([]);
});
