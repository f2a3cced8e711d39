import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem } from '../http/problems.js';
import { lockOrganisationAsAdmin } from '../members/adminGuards.js';

export const MAX_ORGANISATIONS_PER_ADMIN = 50;

export function createOrganisation(context, { name }) {
    const { database, clock, user } = context;
    const currentTime = clock.getCurrentTime();

    return database.runTransaction(async (transaction) => {
        await requireOrganisationQuota(transaction, user.id);
        const organisation = await transaction.queryOne(sql`
            INSERT INTO organisations (name, created_at) VALUES (${name}, ${currentTime})
            RETURNING id, name, created_at`);
        const member = await transaction.queryOne(sql`
            INSERT INTO members (org_id, user_id, email, role, status, created_at)
            VALUES (${organisation.id}, ${user.id}, ${user.email}, 'admin', 'active', ${currentTime})
            RETURNING org_id`);
        await writeAuditEntry(
            transaction,
            { ...context, member },
            { action: 'organisation.create', after: { name } },
        );
        return organisation;
    });
}

/** Other roles are not counted, since a technician can work for any number of customers. */
async function requireOrganisationQuota(transaction, userId) {
    await transaction.query(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
    const { count } = await transaction.queryOne(sql`
        SELECT count(*) FROM members WHERE user_id = ${userId} AND role = 'admin' AND status = 'active'`);
    if (count >= MAX_ORGANISATIONS_PER_ADMIN) {
        throw new Problem('invalid_request', {
            title: `An admin of ${MAX_ORGANISATIONS_PER_ADMIN} organisations can't create another. Leave or delete one first.`,
        });
    }
}

export function renameOrganisation(context, { name }) {
    return context.database.runTransaction(async (transaction) => {
        const previousOrganisation = await lockOrganisationAsAdmin(transaction, context.member);
        const organisation = await transaction.queryOne(sql`
            UPDATE organisations SET name = ${name} WHERE id = ${previousOrganisation.id}
            RETURNING id, name, created_at`);
        await writeAuditEntry(transaction, context, {
            action: 'organisation.update',
            before: { name: previousOrganisation.name },
            after: { name },
        });
        // The name is part of each membership.
        transaction.publish({ topic: 'members', org_id: organisation.id });
        return organisation;
    });
}
