import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';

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
