import { Router } from 'express';
import { requirePermission, requireReadPermission } from '../access/authorisation.js';
import { createSinglePage } from '../database/pagination.js';
import { getAccessibleSite, getOrganisationSite } from '../sites/siteQueries.js';
import { describePolicies } from './describePolicies.js';
import { createPolicy, deletePolicy, updatePolicy } from './policies.js';
import { pickPolicyFields } from './policyInput.js';
import { getAccessiblePolicy, getOrganisationPolicy, listPolicies } from './policyQueries.js';
import { previewPolicy } from './previewPolicy.js';
import {
    createScheduleException,
    deleteScheduleException,
    getOrganisationException,
    listScheduleExceptions,
    pickExceptionFields,
} from './scheduleExceptions.js';

export function createPolicyRouter() {
    const router = Router();

    router.get('/policies', async ({ context, query }, response) => {
        if (query.site_id) {
            await getAccessibleSite(context, query.site_id);
        }
        const page = await listPolicies(context, query);
        response.json({ ...page, items: await describePolicies(context, page.items) });
    });

    router.post('/policies', async ({ context, body }, response) => {
        const site = await getOrganisationSite(context, body.site_id);
        await requirePermission(context, 'policy.write', {
            action: 'policy.create',
            site_id: site.id,
            policy_name: body.name,
            after: pickPolicyFields(body),
        });
        response.status(201).json(await describePolicy(context, await createPolicy(context, site.id, body)));
    });

    router.post('/policies/preview', async ({ context, body }, response) => {
        const site = await getAccessibleSite(context, body.site_id);
        requireReadPermission(context, 'policy.write');
        response.json(await previewPolicy(context, site, body));
    });

    router.get('/policies/:policyId', async ({ context, params }, response) => {
        response.json(await describePolicy(context, await getAccessiblePolicy(context, params.policyId)));
    });

    router.put('/policies/:policyId', async ({ context, params, body }, response) => {
        const policy = await getOrganisationPolicy(context, params.policyId);
        await requirePermission(context, 'policy.write', {
            ...describeAttempt('policy.update', policy),
            after: pickPolicyFields(body),
        });
        response.json(await describePolicy(context, await updatePolicy(context, policy, body)));
    });

    router.delete('/policies/:policyId', async ({ context, params }, response) => {
        const policy = await getOrganisationPolicy(context, params.policyId);
        await requirePermission(context, 'policy.write', describeAttempt('policy.delete', policy));
        await deletePolicy(context, policy);
        response.status(204).end();
    });

    router.get('/sites/:siteId/schedule-exceptions', async ({ context, params }, response) => {
        const site = await getAccessibleSite(context, params.siteId);
        response.json(createSinglePage(await listScheduleExceptions(context, site.id)));
    });

    router.post('/sites/:siteId/schedule-exceptions', async ({ context, params, body }, response) => {
        const site = await getOrganisationSite(context, params.siteId);
        await requirePermission(context, 'policy.write', {
            action: 'schedule_exception.create',
            site_id: site.id,
            after: pickExceptionFields(body),
        });
        response.status(201).json(await createScheduleException(context, site, body));
    });

    router.delete('/schedule-exceptions/:exceptionId', async ({ context, params }, response) => {
        const exception = await getOrganisationException(context, params.exceptionId);
        await requirePermission(context, 'policy.write', {
            action: 'schedule_exception.delete',
            site_id: exception.site_id,
            before: pickExceptionFields(exception),
        });
        await deleteScheduleException(context, exception.id);
        response.status(204).end();
    });

    return router;
}

function describeAttempt(action, policy) {
    return { action, site_id: policy.site_id, policy_name: policy.name, before: pickPolicyFields(policy) };
}

async function describePolicy(context, policy) {
    const [describedPolicy] = await describePolicies(context, [policy]);
    return describedPolicy;
}
