import { once } from 'node:events';
import express, { Router } from 'express';
import { remove } from 'lodash-es';

const MAX_STORED_NOTIFICATION_COUNT = 200;

/**
 * Answers like gorush in sync mode, and keeps each notification instead of sending it. The development app collects
 * its own through `deviceRouter`, which is meant for the API's port because the relay listens only on loopback.
 */
export async function startPushRelayServer({ onNotification } = {}) {
    const notifications = [];
    const errorsByToken = new Map();

    const app = express().post('/api/push', express.json(), ({ body }, response) => {
        const logs = [];
        for (const notification of body.notifications) {
            const error = errorsByToken.get(notification.tokens[0]);
            if (error) {
                logs.push({
                    type: 'failed-push',
                    token: '*'.repeat(10),
                    message: notification.message,
                    error,
                });
            } else {
                notifications.push(notification);
                onNotification?.(notification);
            }
        }
        notifications.splice(0, notifications.length - MAX_STORED_NOTIFICATION_COUNT);
        response.json({ success: 'ok', counts: body.notifications.length, logs });
    });
    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');

    /** Removes and returns the notifications for one device, oldest first. */
    function takeNotifications(token) {
        return remove(notifications, (notification) => notification.tokens.includes(token));
    }

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        takeNotifications,
        /** Reports `error` for each push to `token`. Undefined ends that. */
        setTokenError: (token, error) => errorsByToken.set(token, error),
        deviceRouter: Router().post('/dev/pushes', express.json(), ({ body }, response) => {
            response.json(takeNotifications(body?.token));
        }),
        stop: () => once(server.close(), 'close'),
    };
}
