import sql from 'sql-template-tag';
import { CASCADE_QUERY_OPTIONS } from '../database/database.js';
import { unclaimGateways } from '../gateways/unclaimGateways.js';
import { createFieldProblem, Problem } from '../http/problems.js';
import { hasOtherAdmin, lockOrganisationAsAdmin } from '../members/adminGuards.js';

export function deleteOrganisation({ database, member }, typedName) {
    return database.runTransaction(async (transaction) => {
        const organisation = await lockOrganisationAsAdmin(transaction, member);
        if (await hasOtherAdmin(transaction, member)) {
            throw new Problem('other_admins');
        }
        if (!isOrganisationName(organisation, typedName)) {
            throw createFieldProblem('name', "This isn't the organisation's name.");
        }
        await eraseOrganisation(transaction, organisation.id);
    });
}

/** Every record of the organisation cascades from its row. Gateways outlive it, unclaimed. */
export async function eraseOrganisation(transaction, orgId) {
    const gateways = await transaction.query(sql`SELECT id FROM gateways WHERE org_id = ${orgId}`);
    await unclaimGateways(
        transaction,
        gateways.map((gateway) => gateway.id),
    );
    await transaction.query(sql`DELETE FROM organisations WHERE id = ${orgId}`, CASCADE_QUERY_OPTIONS);
    transaction.publish({ topic: 'members', org_id: orgId });
}

export function isOrganisationName(organisation, typedName) {
    return normaliseName(typedName) === normaliseName(organisation.name);
}

// Phone keyboards capitalise, and replace straight apostrophes with typographic ones.
function normaliseName(name) {
    return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
}
