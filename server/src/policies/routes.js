import { Router } from 'express';
import { requirePermission, requireReadPermission } from '../access/authorisation.js';
import { getAccessibleSite, getOrganisationSite } from '../sites/siteQueries.js';
import { requirePermissionOnUnits } from '../units/authoriseUnits.js';
import { describePolicies } from './describePolicies.js';
import { createPolicy, deletePolicy, updatePolicy } from './policies.js';
import { pickPolicyFields } from './policyInput.js';
import { getAccessiblePolicy, getOrganisationPolicy, listPolicies } from './policyQueries.js';
import { previewPolicy } from './previewPolicy.js';
import { createScheduleExceptionRouter } from './scheduleExceptionRoutes.js';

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
        const attempt = {
            action: 'policy.create',
            site_id: site.id,
            policy_name: body.name,
            after: pickPolicyFields(body),
        };
        await requirePermissionOnUnits(context, 'policy.write', attempt, body.unit_ids);
        response.status(201).json(await describePolicy(context, await createPolicy(context, site.id, body)));
    });

    router.put('/policies', async ({ context, body }, response) => {
        response.json(await editPolicy(context, body.id, body));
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
        response.json(await editPolicy(context, params.policyId, body));
    });

    router.delete('/policies/:policyId', async ({ context, params }, response) => {
        const policy = await getOrganisationPolicy(context, params.policyId);
        await requirePermission(context, 'policy.write', describeAttempt('policy.delete', policy));
        await deletePolicy(context, policy);
        response.status(204).end();
    });

    router.use(createScheduleExceptionRouter());

    return router;
}

async function editPolicy(context, policyId, input) {
    const policy = await getOrganisationPolicy(context, policyId);
    const attempt = { ...describeAttempt('policy.update', policy), after: pickPolicyFields(input) };
    await requirePermissionOnUnits(context, 'policy.write', attempt, input.unit_ids);
    return describePolicy(context, await updatePolicy(context, policy, input));
}

function describeAttempt(action, policy) {
    return { action, site_id: policy.site_id, policy_name: policy.name, before: pickPolicyFields(policy) };
}

async function describePolicy(context, policy) {
    const [describedPolicy] = await describePolicies(context, [policy]);
    return describedPolicy;
}
