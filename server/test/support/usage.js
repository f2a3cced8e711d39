import { MINUTE_MS } from '../../src/time.js';

const REPORT_INTERVAL_MS = 2 * MINUTE_MS;

/** Reports `readings` now and then every 2 min, the longest interval that is no gap, for `minutes`. */
export async function reportForMinutes(server, bridge, minutes, readings = [{}]) {
    await bridge.sendReport(readings);
    for (let remainingMs = minutes * MINUTE_MS; remainingMs > 0; remainingMs -= REPORT_INTERVAL_MS) {
        server.clock.advance(Math.min(remainingMs, REPORT_INTERVAL_MS));
        await bridge.sendReport(readings);
    }
}

export async function getUsage(member, query) {
    const response = await member.get('/usage', query).expect(200);
    return response.body;
}

export async function listSamples(member, unit) {
    const response = await member.get('/usage/samples', { unit_id: unit.id }).expect(200);
    return response.body.items;
}

export async function listHistory(member, unit) {
    const response = await member.get(`/units/${unit.id}/history`).expect(200);
    return response.body.items;
}
