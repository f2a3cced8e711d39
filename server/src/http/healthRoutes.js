import { Router } from 'express';
import sql from 'sql-template-tag';
import { Problem } from './problems.js';

export function createHealthRouter() {
    const router = Router();

    router.get('/health', async (request, response) => {
        try {
            await request.context.database.query(sql`SELECT 1`);
        } catch (error) {
            request.log.warn({ reason: error.message }, 'health check failed');
            throw new Problem('database_unavailable');
        }
        response.json({ status: 'ok' });
    });

    return router;
}
