import { Router } from 'express';
import { requirePermission, requireReadPermission } from '../access/authorisation.js';
import { createSinglePage } from '../database/pagination.js';
import { acceptInvite, inviteMember, resendInvite } from './invites.js';
import { getMember, listMembers } from './memberQueries.js';
import { getRemovalAction, leaveOrganisation, removeMember, updateMember } from './members.js';

/** Needs a user, but no membership. */
export function createInviteRouter() {
    const router = Router();

    router.post('/invites/accept', async (request, response) => {
        response.json({ org_id: await acceptInvite(request.context, request.body.code, request.ip) });
    });

    return router;
}

export function createMemberRouter() {
    const router = Router();

    router.get('/users', async ({ context }, response) => {
        requireReadPermission(context, 'member.read');
        response.json(createSinglePage(await listMembers(context.database, context.member.org_id)));
    });

    router.post('/users', async ({ context, body }, response) => {
        await requirePermission(context, 'member.write', {
            action: 'member.invite',
            after: { role: body.role },
        });
        response.status(201).json(await inviteMember(context, body));
    });

    router.put('/users/:memberId', async ({ context, params, body }, response) => {
        const member = await getMember(context.database, context.member.org_id, params.memberId);
        await requirePermission(context, 'member.write', {
            action: 'member.update',
            before: { member_id: member.id, role: member.role },
            after: { member_id: member.id, role: body.role ?? member.role },
        });
        response.json(await updateMember(context, member.id, body));
    });

    router.delete('/users/:memberId', async ({ context, params }, response) => {
        const member = await getMember(context.database, context.member.org_id, params.memberId);
        await requirePermission(context, 'member.write', {
            action: getRemovalAction(member),
            before: { member_id: member.id, role: member.role },
        });
        await removeMember(context, member.id);
        response.status(204).end();
    });

    router.post('/organisation/leave', async ({ context }, response) => {
        await leaveOrganisation(context);
        response.status(204).end();
    });

    router.post('/users/:memberId/resend', async ({ context, params }, response) => {
        const member = await getMember(context.database, context.member.org_id, params.memberId);
        await requirePermission(context, 'member.write', {
            action: 'member.resend_invite',
            after: { member_id: member.id, role: member.role },
        });
        response.json(await resendInvite(context, member));
    });

    return router;
}
