import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { lockOrganisationAsAdmin } from '../members/adminGuards.js';

export function createOrganisation(context, { name }) {
    const { database, clock, user } = context;
    const currentTime = clock.getCurrentTime();

    return database.runTransaction(async (transaction) => {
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
