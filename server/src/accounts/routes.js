import { Router } from 'express';
import { createSinglePage } from '../database/pagination.js';
import { getProfile, signIn, signUp, updateProfile } from './accounts.js';
import { deleteAccount, listSoleAdminOrganisations } from './deleteAccount.js';
import { confirmEmailWithCode, requestEmailConfirmation } from './emailConfirmation.js';
import { requestPasswordReset, resetPassword } from './passwordReset.js';
import { changePassword } from './passwords.js';
import { deleteSession, refreshSession } from './sessions.js';

/** The routes that need no token. */
export function createAuthRouter() {
    const router = Router();

    router.post('/auth/signup', async (request, response) => {
        response.status(201).json(await signUp(request.context, request.body, request.ip));
    });

    router.post('/auth/signin', async (request, response) => {
        response.json(await signIn(request.context, request.body, request.ip));
    });

    router.post('/auth/refresh', async (request, response) => {
        response.json(await refreshSession(request.context, request.body.refresh_token));
    });

    router.post('/auth/forgot-password', async ({ context, body, ip }, response) => {
        response.status(202).json({ reset_id: await requestPasswordReset(context, body, ip) });
    });

    router.post('/auth/reset-password', async ({ context, body, ip }, response) => {
        response.json(await resetPassword(context, body, ip));
    });

    return router;
}

export function createAccountRouter() {
    const router = Router();

    router.post('/auth/signout', async (request, response) => {
        await deleteSession(request.context);
        response.status(204).end();
    });

    router.get('/me', async (request, response) => {
        response.json(await getProfile(request.context));
    });

    router.patch('/me', async ({ context, body }, response) => {
        response.json(await updateProfile(context, body));
    });

    router.delete('/me', async ({ context, body }, response) => {
        await deleteAccount(context, body?.organisations ?? []);
        response.status(204).end();
    });

    router.put('/me/password', async ({ context, body }, response) => {
        await changePassword(context, body);
        response.status(204).end();
    });

    router.post('/me/email/send-code', async ({ context }, response) => {
        await requestEmailConfirmation(context);
        response.status(204).end();
    });

    router.post('/me/email/confirm', async ({ context, body, ip }, response) => {
        await confirmEmailWithCode(context, { purpose: 'email_confirmation', code: body.code }, ip);
        response.status(204).end();
    });

    router.get('/me/sole-admin-organisations', async ({ context }, response) => {
        response.json(createSinglePage(await listSoleAdminOrganisations(context.database, context.user.id)));
    });

    return router;
}
