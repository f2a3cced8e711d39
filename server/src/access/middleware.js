import { findSessions } from '../accounts/sessions.js';
import { Problem } from '../http/problems.js';
import { hashToken } from '../secrets.js';

export async function authenticateUser(request, response, next) {
    const [, accessToken = ''] = request.get('Authorization')?.split(' ') ?? [];
    const [session] = await findSessions(request.context, [hashToken(accessToken)]);
    if (!session) {
        throw new Problem('unauthenticated');
    }
    Object.assign(request.context, { user: session.user, sessionId: session.id, members: session.members });
    next();
}

export function selectMembership(request, response, next) {
    const { members } = request.context;
    const orgId = request.get('Organisation-Id');
    const member = findMember(members, orgId);
    if (!member) {
        throw new Problem(
            orgId === undefined && members.length > 1 ? 'organisation_required' : 'not_a_member',
        );
    }
    request.context.member = member;
    next();
}

/** Finds the membership in `orgId`. Without an id, it finds the user's only membership. */
export function findMember(members, orgId) {
    if (orgId === undefined) {
        return members.length === 1 ? members[0] : undefined;
    }
    return members.find((member) => member.org_id === orgId.toLowerCase());
}
