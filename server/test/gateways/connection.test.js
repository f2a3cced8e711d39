import { times } from 'lodash-es';
import { CLOSE_CODES, MAX_UNITS_PER_GATEWAY } from 'plenum-bridge/protocol';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { connectFakeBridge, createReading, openGatewaySocket } from '../support/fakeBridge.js';
import { createSiteFixture, createUnclaimedGateway, getUnit } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('does not accept the claim code as a credential', async () => {
    const { gateway } = await createUnclaimedGateway(server);

    await expect(openGatewaySocket(server, { ...gateway, secret: gateway.claim_code })).rejects.toThrow(
        '401',
    );
});

test('stores no units of an unclaimed gateway', async () => {
    const { gateway, bridge } = await createUnclaimedGateway(server);

    bridge.sendInventory([{}]);
    await bridge.sendReport([{}]);

    expect(await server.database.query(sql`SELECT FROM units WHERE gateway_id = ${gateway.id}`)).toEqual([]);
});

test('closes the older of two connections of one gateway', async () => {
    const { gateway, bridge } = await createSiteFixture(server);

    await connectFakeBridge(server, gateway);

    expect((await bridge.closed).code).toBe(CLOSE_CODES.replaced);
});

test('stores nothing from a session that has ended', async () => {
    const { viewer, unit, gateway, bridge } = await createSiteFixture(server);
    await server.database.query(sql`UPDATE gateways SET connection_id = NULL WHERE id = ${gateway.id}`);
    const observedAt = server.clock.getCurrentTime().getTime();

    bridge.send({
        type: 'report',
        sequence: 9,
        observed_at: observedAt,
        readings: [createReading({ setpoint: 18 })],
    });

    expect((await bridge.closed).code).toBe(CLOSE_CODES.sessionEnded);
    expect((await getUnit(viewer, unit)).setpoint).toBe(24);
});

test('refuses another protocol version', async () => {
    const { gateway, bridge } = await createUnclaimedGateway(server);
    const connection = await openGatewaySocket(server, gateway);

    connection.send({ ...bridge.handshake, protocol_version: 2 });

    expect(await connection.closed).toEqual({
        code: CLOSE_CODES.unsupportedVersion,
        reason: 'protocol_version must be 1',
    });
});

test('closes a connection that sends an invalid message, naming the property', async () => {
    const { bridge } = await createUnclaimedGateway(server);

    bridge.send({ type: 'report', sequence: 1, observed_at: 1 });

    expect(await bridge.closed).toEqual({
        code: CLOSE_CODES.invalidMessage,
        reason: expect.stringContaining('readings'),
    });
});

test('asks for a new handshake when a report comes from the future', async () => {
    const { bridge } = await createSiteFixture(server);
    const observedAt = server.clock.getCurrentTime().getTime() + HOUR_MS;

    bridge.send({ type: 'report', sequence: 9, observed_at: observedAt, readings: [] });

    expect((await bridge.closed).code).toBe(CLOSE_CODES.clockChanged);
});

test('refuses more units than the limit for one gateway', async () => {
    const { bridge } = await createSiteFixture(server);

    bridge.sendInventory(times(MAX_UNITS_PER_GATEWAY, (index) => ({ address: `extra-${index}` })));

    expect((await bridge.closed).reason).toBe('a gateway can have at most 512 units');
});

test('refuses more parameters than the limit for one unit', async () => {
    const { bridge } = await createSiteFixture(server);
    const definition = { label: 'Pipe temperature', value_type: 'number', writable: false };

    bridge.sendInventory([{ parameters: times(501, (index) => ({ ...definition, code: `P${index}` })) }]);

    expect(await bridge.closed).toEqual({
        code: CLOSE_CODES.invalidMessage,
        reason: expect.stringMatching(/parameters .* 500 items/),
    });
});

test('keeps a gateway online for 2 min after its last contact', async () => {
    const { viewer, unit } = await createSiteFixture(server);

    await server.advanceTime(2 * MINUTE_MS);

    expect((await getUnit(viewer, unit)).gateway_online).toBe(true);
});

test('takes a gateway and its units offline after 2 min without contact', async () => {
    const { viewer, site } = await createSiteFixture(server);

    await server.advanceTime(2 * MINUTE_MS + 1);

    const { body } = await viewer.get(`/sites/${site.id}`);
    expect(body).toMatchObject({ gateways: [{ online: false }], units: [{ online: false }] });
});
