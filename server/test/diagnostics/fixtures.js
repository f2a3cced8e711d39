import { MINUTE_MS } from '../../src/time.js';

export const SERVER_ROOM_THRESHOLD = {
    name: 'Server room',
    scope: 'site',
    direction: 'above',
    temperature: 28,
    delay_minutes: 10,
    severity: 'critical',
};

export async function createThreshold(member, site, overrides) {
    const response = await member
        .post(`/sites/${site.id}/thresholds`, { ...SERVER_ROOM_THRESHOLD, ...overrides })
        .expect(201);
    return response.body;
}

/** Reports now and every 2 min for `minutes`, then runs `sweep`. `reading` can be a function of the elapsed minutes. */
export async function reportThenSweep({ server, bridge, sweep }, minutes, reading) {
    for (let minute = 0; minute <= minutes; minute += 2) {
        server.clock.advance(minute === 0 ? 0 : 2 * MINUTE_MS);
        await bridge.sendReport([typeof reading === 'function' ? reading(minute) : reading]);
    }
    await sweep(server.runtime);
}
