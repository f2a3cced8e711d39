import sql from 'sql-template-tag';
import { PERMISSIONS_BY_ROLE } from '../access/roles.js';
import { createFieldProblem, Problem } from '../http/problems.js';
import { consumeAttempt, limitFailedAttempts } from '../http/rateLimits.js';
import { activateInvites } from '../members/activateInvites.js';
import { hashSecret, verifySecret } from '../secrets.js';
import { requireStrongPassword } from './passwords.js';
import { createSession } from './sessions.js';
import { lockUser, normaliseEmail } from './users.js';

export async function signUp(context, { email, password, name }, ipAddress) {
    await consumeAttempt(context, { signUpPerIp: ipAddress });
    requireStrongPassword(password, 'password');
    const passwordHash = await hashSecret(password);
    const currentTime = context.clock.getCurrentTime();

    return context.database.runTransaction(async (transaction) => {
        const user = await transaction.queryOne(sql`
            INSERT INTO users (email, name, password_hash, created_at)
            VALUES (${normaliseEmail(email)}, ${name || null}, ${passwordHash}, ${currentTime})
            ON CONFLICT (email) DO NOTHING
            RETURNING id`);
        if (!user) {
            throw createFieldProblem('email', 'An account with this e-mail already exists.', 'email_taken');
        }
        return createSession(transaction, user.id, currentTime);
    });
}

export async function signIn(context, credentials, ipAddress) {
    const { database, clock } = context;
    const email = normaliseEmail(credentials.email);
    const user = await database.queryOne(sql`SELECT id, password_hash FROM users WHERE email = ${email}`);

    const isPasswordCorrect = await limitFailedAttempts(
        context,
        { signInPerIpAndEmail: `${ipAddress} ${email}`, signInPerIp: ipAddress },
        () => verifySecret(user?.password_hash, credentials.password),
    );
    if (!isPasswordCorrect) {
        throw new Problem('invalid_credentials');
    }
    return database.runTransaction(async (transaction) => {
        // A reset that committed since the check has ended every session, and the old password must not open one.
        const lockedUser = await lockUser(transaction, user.id);
        if (lockedUser.password_hash !== user.password_hash) {
            throw new Problem('invalid_credentials');
        }
        if (lockedUser.email_confirmed) {
            await activateInvites(transaction, context, lockedUser);
        }
        return createSession(transaction, user.id, clock.getCurrentTime());
    });
}

export async function updateProfile({ database, user, members }, input) {
    const name = input.name || null;
    await database.runTransaction(async (transaction) => {
        await transaction.query(sql`UPDATE users SET name = ${name} WHERE id = ${user.id}`);
        members.forEach(({ org_id }) => transaction.publish({ topic: 'members', org_id }));
    });
    return getProfile({ database, user: { ...user, name } });
}

export async function getProfile({ database, user }) {
    const memberships = await database.query(sql`
        SELECT members.id, org_id, organisations.name AS org_name, role, site_ids
        FROM members JOIN organisations ON organisations.id = org_id
        WHERE user_id = ${user.id} AND status = 'active'
        ORDER BY lower(organisations.name), org_id`);
    return {
        ...user,
        memberships: memberships.map((member) => ({
            ...member,
            permissions: PERMISSIONS_BY_ROLE[member.role],
        })),
    };
}
