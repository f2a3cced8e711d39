import sql from 'sql-template-tag';
import { waitUntil } from '../waitUntil.js';
import { SITES } from './siteDefinitions.js';

export async function seedSites(demo) {
    await Promise.all(SITES.map((definition) => addSite(demo, definition)));
    // Mail about the demo's standing faults would scroll the logins off the terminal.
    await demo.server.database.query(sql`UPDATE alerts SET notified_at = raised_at`);
}

/** Creates a site as the admin, and resolves to it once all units of its `gateways` have reported. */
export async function addSite(demo, { gateways = [], timezone = 'Europe/Berlin', ...fields }) {
    const site = await demo.clients.admin.post('/sites', { timezone, ...fields });
    for (const gateway of gateways) {
        await addClaimedGateway(demo, site, gateway);
    }
    return site;
}

/** `equipment.units` are the emulator's units, each with an optional `zone`. */
export async function addClaimedGateway({ server, clients, addGateway }, site, { name, ...equipment }) {
    const { database } = server;
    const gateway = await addGateway(equipment);
    const { serial, claim_code } = gateway;
    await clients.admin.post('/gateways/claim', { serial, claim_code, site_id: site.id, name });

    await waitUntil(`the units of gateway ${serial} have reported`, async () => {
        const { count } = await database.queryOne(sql`
            SELECT count(*) FROM units JOIN unit_states ON unit_id = units.id
            WHERE gateway_id = ${gateway.id} AND reachable`);
        return count === equipment.units.length;
    });
    await database.query(sql`
        UPDATE units SET zone = definitions.zone
        FROM json_to_recordset(${JSON.stringify(equipment.units)}) AS definitions (address text, zone text)
        WHERE gateway_id = ${gateway.id} AND units.address = definitions.address`);
    return gateway;
}
