import sql from 'sql-template-tag';
import { afterAll, beforeAll, test } from 'vitest';
import { startPushRelayServer } from '../../dev/pushRelayServer.js';
import { createUser } from '../support/fixtures.js';
import { registerDevice } from '../support/notifications.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { pollUntilRecovered, setUpDeployment } from './deployment.js';

const deployment = setUpDeployment();
let relay;
let relayProxy;
let smtpProxy;
let server;

beforeAll(async () => {
    relay = await startPushRelayServer();
    relayProxy = await startTcpProxy(relay.url);
    smtpProxy = await startTcpProxy(deployment.mailServer.url);
    server = await deployment.startServer({ SMTP_URL: smtpProxy.url, PUSH_RELAY_URL: relayProxy.url });
});

afterAll(async () => {
    [relayProxy, smtpProxy].forEach((proxy) => proxy.refuseConnections());
    await relay.stop();
});

async function waitForFailedJob(taskName) {
    const listFailedJobs = () =>
        server.database.query(sql`
            SELECT FROM graphile_worker.jobs WHERE task_identifier = ${taskName} AND last_error IS NOT NULL`);
    await pollUntilRecovered(listFailedJobs).toHaveLength(1);
}

test.concurrent('sends a mail that was requested while SMTP was down', async () => {
    const { user, post } = await createUser(server);
    smtpProxy.refuseConnections();

    await post('/auth/forgot-password', { email: user.email });
    await waitForFailedJob('sendPasswordResetMail');
    await smtpProxy.restore();

    await pollUntilRecovered(() => server.mailServer.messages).toMatchObject([{ to: user.email }]);
});

test.concurrent('sends a push that was requested while the relay was down', async () => {
    // An unconfirmed address gets no test mail.
    const member = await createUser(server, { isEmailConfirmed: false });
    const token = await registerDevice(member);
    relayProxy.refuseConnections();

    await member.post('/me/notifications/test');
    await waitForFailedJob('sendTestPush');
    await relayProxy.restore();

    await pollUntilRecovered(() => relay.takeNotifications(token)).toHaveLength(1);
});
