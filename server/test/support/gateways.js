import { getCommand, postCommand } from './commands.js';
import { connectFakeBridge } from './fakeBridge.js';

/** Connects a claimed gateway, whose units then send `readings`. Resolves to the bridge. */
export async function connectWithUnits(server, gateway, readings = [{ address: 'L1.100' }]) {
    const bridge = await connectFakeBridge(server, gateway);
    bridge.sendInventory(readings.map(({ address }) => ({ address })));
    await bridge.sendReport(readings);
    return bridge;
}

export async function getSiteDetail(member, site) {
    const response = await member.get(`/sites/${site.id}`).expect(200);
    return response.body;
}

/** The site's entry in the list of sites, with its counts. */
export async function getSiteSummary(member, site) {
    const response = await member.get('/sites').expect(200);
    return response.body.items.find(({ id }) => id === site.id);
}

/** Sends a command that stays open, and resolves to a function that loads its current row. */
export async function openCommand(member, unit) {
    const { body: command } = await postCommand(member, unit, 'power', 'off').expect(201);
    return () => getCommand(member, command);
}
