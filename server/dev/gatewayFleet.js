import { isNull, omitBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { provisionGateway } from '../src/gateways/credentials.js';
import { startEmulatedGateway } from './emulatedGateway.js';
import { waitUntil } from './waitUntil.js';

/**
 * Runs a database's emulated gateways. The product stores only hashes of their credentials, so the plain ones are
 * kept in the schema `dev`, from which the gateways of an earlier run are started again.
 */
export async function startGatewayFleet(server, { bridgeTiming, timeScale }) {
    const { database } = server;
    const gateways = [];

    async function startGateway({ credentials, equipment }) {
        const startTime = server.clock.getCurrentTime();
        const units = await restoreUnitStates(database, credentials.id, equipment.units);
        const gateway = await startEmulatedGateway(server, {
            credentials,
            equipment: { timeScale, ...equipment, units },
            bridgeTiming,
        });
        gateways.push(gateway);
        await waitUntil(`gateway ${gateway.serial} is online`, () =>
            database.queryOne(sql`
                SELECT FROM gateways WHERE id = ${gateway.id} AND online AND last_seen >= ${startTime}`),
        );
        return gateway;
    }

    /** Provisions an unclaimed gateway, and resolves to it once it is online. */
    async function addGateway(equipment) {
        const credentials = await provisionGateway(database);
        await database.query(sql`
            INSERT INTO dev.gateways (credentials, equipment) VALUES (${credentials}, ${equipment})`);
        return startGateway({ credentials, equipment });
    }

    /** Waits until the server has heard from each running, claimed gateway at `time` or later. */
    function waitForReports(time) {
        return waitUntil(`all running gateways have reported after ${time.toISOString()}`, async () => {
            const ids = gateways.filter((gateway) => gateway.isPoweredOn()).map(({ id }) => id);
            const lateGateway = await database.queryOne(sql`
                SELECT FROM gateways WHERE id = ANY(${ids}) AND org_id IS NOT NULL AND last_seen < ${time}`);
            return !lateGateway;
        });
    }

    await database.query(sql`CREATE SCHEMA IF NOT EXISTS dev`);
    await database.query(sql`CREATE TABLE IF NOT EXISTS dev.gateways (credentials jsonb, equipment jsonb)`);
    const storedGateways = await database.query(sql`SELECT credentials, equipment FROM dev.gateways`);
    await Promise.all(storedGateways.map(startGateway));

    return {
        addGateway,
        waitForReports,
        getGateway: (gatewayId) => gateways.find((gateway) => gateway.id === gatewayId),
        stop: () => Promise.all(gateways.map((gateway) => gateway.stop())),
    };
}

/** An emulator holds its state in memory, so it resumes from the last readings that the server stored. */
async function restoreUnitStates(database, gatewayId, units) {
    const states = await database.query(sql`
        SELECT address, power, mode, setpoint, fan, room_temp AS "roomTemperature",
            error_code AS "errorCode", filter_dirty AS "filterDirty"
        FROM units JOIN unit_states ON unit_id = units.id
        WHERE gateway_id = ${gatewayId} AND observed_at IS NOT NULL`);

    return units.map((unit) => {
        const state = states.find(({ address }) => address === unit.address);
        return state ? { ...unit, ...omitBy(state, isNull), errorCode: state.errorCode } : unit;
    });
}
