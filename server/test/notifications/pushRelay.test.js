import { once } from 'node:events';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { createPushRelay } from '../../src/notifications/pushRelay.js';

const IPHONE = { token: 'abc123', platform: 'ios' };
const ANDROID_PHONE = { token: 'def:456', platform: 'android' };
const MESSAGE = { title: 'Fault U4', body: 'Lobby', severity: 'critical', data: { alert_id: '1' } };

/** Starts a relay that gives one fixed reply. The replies follow gorush's router/server.go. */
async function startRelay({ status = 200, counts = 1, error, accessToken } = {}) {
    const requests = [];
    const server = express()
        .post('/api/push', express.json(), (request, response) => {
            requests.push(request);
            const logs = error ? [{ type: 'failed-push', token: '****', error }] : [];
            response.status(status).json({ success: 'ok', counts, logs });
        })
        .listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => server.close());
    const url = `http://127.0.0.1:${server.address().port}`;
    return { requests, ...createPushRelay({ url, accessToken, iosBundleId: 'app.plenum.mobile' }) };
}

test('addresses an iPhone by bundle id', async () => {
    const { sendPush, requests } = await startRelay();

    await sendPush(IPHONE, MESSAGE);

    expect(requests[0].body.notifications).toMatchObject([
        { tokens: ['abc123'], platform: 1, topic: 'app.plenum.mobile', data: { body: { alert_id: '1' } } },
    ]);
});

test("addresses an Android phone by the severity's channel, with no topic", async () => {
    const { sendPush, requests } = await startRelay();

    await sendPush(ANDROID_PHONE, MESSAGE);

    const [notification] = requests[0].body.notifications;
    expect(notification).toMatchObject({
        platform: 2,
        android: { notification: { channel_id: 'critical' } },
    });
    expect(notification).not.toHaveProperty('topic');
});

test('authenticates with the access token', async () => {
    const { sendPush, requests } = await startRelay({ accessToken: 'secret' });

    await sendPush(IPHONE, MESSAGE);

    expect(requests[0].get('Authorization')).toBe('Bearer secret');
});

test.each(['Unregistered', 'BadDeviceToken', 'NotRegistered', 'Requested entity was not found.'])(
    'reports a dead token for "%s"',
    async (error) => {
        const { sendPush } = await startRelay({ error });

        expect(await sendPush(IPHONE, MESSAGE)).toEqual({ isTokenDead: true });
    },
);

test.each([
    [{ status: 401 }, 'status 401'],
    [{ counts: 0 }, 'platform ios disabled'],
    [{ error: 'InvalidProviderToken' }, 'InvalidProviderToken'],
    [{ error: 'Post "/3/device/abc123": timeout' }, '/3/device/[token]'],
])('rejects for the reply %o', async (reply, expectedMessage) => {
    const { sendPush } = await startRelay(reply);

    await expect(sendPush(IPHONE, MESSAGE)).rejects.toThrow(expectedMessage);
});
