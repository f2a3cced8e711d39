import sql from 'sql-template-tag';
import { PERMISSIONS_BY_ROLE } from '../access/roles.js';
import { createFieldProblem, Problem } from '../http/problems.js';
import { consumeAttempt, limitFailedAttempts } from '../http/rateLimits.js';
import { verifySecret } from '../secrets.js';
import { hashNewPassword } from './passwords.js';
import { createSession } from './sessions.js';

export function normaliseEmail(email) {
    return email.normalize('NFC').toLowerCase();
}

export async function signUp(context, { email, password, name }, ipAddress) {
    await consumeAttempt(context, { signUpPerIp: ipAddress });
    const passwordHash = await hashNewPassword(password, 'password');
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
    return database.runTransaction((transaction) =>
        createSession(transaction, user.id, clock.getCurrentTime()),
    );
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
