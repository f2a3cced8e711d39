import sql from 'sql-template-tag';
import { seedMembers, seedOrganisation } from './accounts.js';
import { seedAlerts } from './alerts.js';
import { seedDiagnostics } from './diagnostics.js';
import { seedPolicies } from './policies.js';
import { seedAuditTrail } from './audit.js';
import { seedSites } from './sites.js';
import { seedUsage } from './usage.js';

// Each step takes the result of `startDemo`. They run once per database, in this order.
const SEED_STEPS = [
    seedOrganisation,
    seedSites,
    seedMembers,
    seedPolicies,
    seedUsage,
    seedAlerts,
    seedDiagnostics,
    seedAuditTrail,
    // Must stay last.
    markSeeded,
];

export async function seedDemo(demo) {
    for (const runStep of SEED_STEPS) {
        await runStep(demo);
    }
}

async function markSeeded({ server }) {
    await server.database.query(sql`CREATE TABLE dev.seed_marker ()`);
}

/** False for a database whose seeding was interrupted. `client` is a pg client. */
export async function isSeeded(client) {
    const { rows } = await client.query("SELECT to_regclass('dev.seed_marker') AS name");
    return rows[0].name !== null;
}
