import sql from 'sql-template-tag';
import { createFieldProblem, Problem } from '../http/problems.js';
import { recordMemberChange } from '../members/recordMemberChange.js';
import { eraseOrganisation, isOrganisationName } from '../organisations/deleteOrganisation.js';
import { deleteCodes } from './mailedCodes.js';
import { lockUser } from './users.js';

/** Lists the organisations that would have no active admin without this user. */
export function listSoleAdminOrganisations(database, userId) {
    return database.query(sql`
        SELECT organisations.id, organisations.name, count(*) - 1 AS other_member_count
        FROM organisations JOIN members ON org_id = organisations.id AND status = 'active'
        WHERE organisations.id IN (SELECT org_id FROM members WHERE user_id = ${userId})
        GROUP BY organisations.id
        HAVING bool_and(user_id = ${userId}) FILTER (WHERE role = 'admin')
        ORDER BY lower(organisations.name), organisations.id`);
}

/** @param {{ id: string, name: string }[]} confirmations The organisations to delete too, with their typed names. */
export function deleteAccount(context, confirmations) {
    return context.database.runTransaction(async (transaction) => {
        const user = await lockUser(transaction, context.user.id);
        // Whoever signs up with another person's address must not be able to delete that person's invites.
        const isOwnMember = sql`(user_id = ${user.id} OR (email = ${user.email} AND ${user.email_confirmed}))`;
        const organisations = await transaction.query(sql`
            SELECT id FROM organisations WHERE id IN (SELECT org_id FROM members WHERE ${isOwnMember})
            ORDER BY id FOR NO KEY UPDATE`);

        const soleAdminOrganisations = await listSoleAdminOrganisations(transaction, user.id);
        soleAdminOrganisations.forEach((organisation) => requireConfirmation(organisation, confirmations));
        for (const organisation of soleAdminOrganisations) {
            await eraseOrganisation(transaction, organisation.id);
        }

        const members = await transaction.query(sql`
            DELETE FROM members WHERE ${isOwnMember} RETURNING id, org_id, role, site_ids, status`);
        for (const member of members.filter(({ status }) => status !== 'removed')) {
            await recordMemberChange(transaction, context, {
                action: 'member.delete_account',
                before: member,
            });
        }
        await transaction.query(sql`DELETE FROM users WHERE id = ${user.id}`);
        await deleteCodes(transaction, user.email, 'email_confirmation');
        await deleteCodes(transaction, user.email, 'password_reset');
        await transaction.query(sql`
            UPDATE audit_entries SET actor_type = 'deleted_user', user_id = NULL
            WHERE org_id = ANY(${organisations.map(({ id }) => id)}) AND user_id = ${user.id}`);
    });
}

function requireConfirmation(organisation, confirmations) {
    const index = confirmations.findIndex(({ id }) => id === organisation.id);
    if (index === -1) {
        throw new Problem('last_admin', {
            title: `You are the only admin of ${organisation.name}. Make someone else an admin, or delete the organisation too.`,
        });
    }
    if (!isOrganisationName(organisation, confirmations[index].name)) {
        throw createFieldProblem(`organisations.${index}.name`, "This isn't the organisation's name.");
    }
}
