import { MINUTE_MS } from '../../src/time.js';

/** Lists the member's alerts, newest first. */
export async function listAlerts(member, filters) {
    const response = await member.get('/alerts', filters).expect(200);
    return response.body.items;
}

/** Advances the clock minute by minute while the bridge keeps sending the same readings. */
export async function reportMinutesThenSweep(server, bridge, minuteCount, readings) {
    for (let minute = 0; minute < minuteCount; minute += 1) {
        server.clock.advance(MINUTE_MS);
        await bridge.sendReport(readings);
    }
    await server.runSweeps();
}
