import { Router } from 'express';
import { requireReadPermission } from '../access/authorisation.js';
import { sendCsv } from '../http/csv.js';
import { limitExports } from '../http/exportLimits.js';
import { ACTION_TYPE_LABELS } from './actionTypes.js';
import { createAuditTable } from './auditCsv.js';
import { listAuditedUsers, resolveAuditFilter } from './auditFilter.js';
import { iterateAuditEntries, listAuditEntries } from './listAuditEntries.js';

export function createAuditRouter() {
    const router = Router();

    router.get('/audit', async ({ context, query }, response) => {
        const filter = await resolveAuditFilter(context, query);
        response.json(await listAuditEntries(context, filter));
    });

    router.get('/audit.csv', limitExports, async ({ context, query }, response) => {
        const filter = await resolveAuditFilter(context, query);
        await sendCsv(response, {
            fileName: 'audit-trail.csv',
            ...createAuditTable(iterateAuditEntries(context, filter), filter.timezone),
        });
    });

    router.get('/audit/filters', async ({ context }, response) => {
        requireReadPermission(context, 'audit.read');
        response.json({
            users: await listAuditedUsers(context),
            action_types: Object.entries(ACTION_TYPE_LABELS).map(([value, label]) => ({ value, label })),
        });
    });

    return router;
}
