import { Router } from 'express';
import {
    enqueueTestNotification,
    getNotificationSettings,
    registerPushToken,
    updateMailSeverity,
} from './settings.js';

/** These settings are the user's own, across all organisations. */
export function createNotificationRouter() {
    const router = Router();

    router.get('/me/notifications', async ({ context }, response) => {
        response.json(await getNotificationSettings(context));
    });

    router.put('/me/notifications', async ({ context, body }, response) => {
        await updateMailSeverity(context, body.email_min_severity);
        response.json(await getNotificationSettings(context));
    });

    router.post('/me/notifications/test', async ({ context }, response) => {
        response.status(202).json(await enqueueTestNotification(context));
    });

    router.put('/me/push-token', async ({ context, body }, response) => {
        await registerPushToken(context, body);
        response.status(204).end();
    });

    return router;
}
