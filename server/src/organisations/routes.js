import { Router } from 'express';
import { createOrganisation } from './organisations.js';

/** Needs a user, but no membership. */
export function createOrganisationCreationRouter() {
    const router = Router();

    router.post('/organisations', async (request, response) => {
        response.status(201).json(await createOrganisation(request.context, request.body));
    });

    return router;
}
