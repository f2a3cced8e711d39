import { Router } from 'express';
import { requirePermission } from '../access/authorisation.js';
import { deleteOrganisation } from './deleteOrganisation.js';
import { createOrganisation, renameOrganisation } from './organisations.js';

/** Needs a user, but no membership. */
export function createOrganisationCreationRouter() {
    const router = Router();

    router.post('/organisations', async (request, response) => {
        response.status(201).json(await createOrganisation(request.context, request.body));
    });

    return router;
}

export function createOrganisationRouter() {
    const router = Router();

    router.put('/organisation', async ({ context, body }, response) => {
        await requirePermission(context, 'organisation.update', { after: { name: body.name } });
        response.json(await renameOrganisation(context, body));
    });

    router.delete('/organisation', async ({ context, body }, response) => {
        await requirePermission(context, 'organisation.delete');
        await deleteOrganisation(context, body.name);
        response.status(204).end();
    });

    return router;
}
