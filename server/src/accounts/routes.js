import { Router } from 'express';
import { getProfile, signIn, signUp } from './accounts.js';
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

    return router;
}
