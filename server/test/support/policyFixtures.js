import sql from 'sql-template-tag';
import { onTestFinished } from 'vitest';
import { addMilliseconds } from '../../src/time.js';
import { createSiteFixture } from './fixtures.js';
import { startTestServer } from './testServer.js';

export const LIMITS = { name: 'Offices', type: 'setpoint_limits', config: { min: 20, max: 26 } };

/** Returns the request that creates a policy: by default, limits of 20–26 on the whole site. */
export function postPolicy(member, site, overrides = {}) {
    const hasTargets = 'unit_ids' in overrides || 'zones' in overrides;
    return member.post('/policies', {
        site_id: site.id,
        ...LIMITS,
        ...(!hasTargets && { scope: 'site' }),
        ...overrides,
    });
}

export async function createPolicy(member, site, overrides) {
    const response = await postPolicy(member, site, overrides).expect(201);
    return response.body;
}

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Creates "Opening hours" for the whole site. An entry runs every day unless it lists `weekdays`. */
export function createSchedule(member, site, entries, overrides) {
    return createPolicy(member, site, {
        name: 'Opening hours',
        type: 'schedule',
        config: { entries: entries.map((entry) => ({ weekdays: EVERY_DAY, ...entry })) },
        ...overrides,
    });
}

/** A site fixture with the `policy` of `createSchedule`. */
export async function createScheduleFixture(server, entries, options) {
    const fixture = await createSiteFixture(server, options);
    return { ...fixture, policy: await createSchedule(fixture.manager, fixture.site, entries) };
}

/** Lists what automation has asked of a unit, oldest first, as texts such as `setpoint 26`. */
export async function listSystemCommands(server, unit) {
    const commands = await server.database.query(sql`
        SELECT kind, value FROM commands WHERE unit_id = ${unit.id} AND actor_type = 'system' ORDER BY sequence`);
    return commands.map(({ kind, value }) => `${kind} ${value}`);
}

/** Moves the clock to `time`, sends a reading of the first unit, and runs what has become due. */
export async function reportAt(server, bridge, time, reading = {}) {
    server.clock.setTime(time);
    await bridge.sendReport([reading]);
    await server.runSweeps();
}

export async function startMaintenance(server, unit, durationMs) {
    const endTime = addMilliseconds(server.clock.getCurrentTime(), durationMs);
    await server.database.query(sql`UPDATE units SET maintenance_until = ${endTime} WHERE id = ${unit.id}`);
}

/** Starts another server on the same database and clock. It stops with the test. */
export async function startSecondServer({ config, clock }) {
    const secondServer = await startTestServer({ config, clock });
    onTestFinished(() => secondServer.stop());
    return secondServer;
}
