import { times } from 'lodash-es';
import { CLOSE_CODES } from 'plenum-bridge/protocol';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import {
    claimGateway,
    createAdmin,
    createSite,
    createUnclaimedGateway,
    listAuditEntries,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createClaimant() {
    const admin = await createAdmin(server);
    const site = await createSite(admin);
    return { admin, site, claim: (gateway) => claimGateway(admin, site, gateway) };
}

function withWrongCode(gateway) {
    return { ...gateway, claim_code: gateway.claim_code === '000000' ? '000001' : '000000' };
}

async function exhaustSerialLimit(gateway) {
    for (const { claim } of await Promise.all(times(5, createClaimant))) {
        await Promise.all(times(5, () => claim(withWrongCode(gateway)).expect(400)));
    }
}

test('attaches an online gateway to the site', async () => {
    const { admin, site, claim } = await createClaimant();
    const { gateway } = await createUnclaimedGateway(server);

    await claim(gateway).expect(201);

    const { body } = await admin.get(`/sites/${site.id}`);
    expect(body.gateways).toMatchObject([{ serial: gateway.serial, online: true, model: 'Test bridge' }]);
});

test('makes the bridge reconnect as claimed', async () => {
    const { claim } = await createClaimant();
    const { gateway, bridge } = await createUnclaimedGateway(server);

    await claim(gateway);

    expect((await bridge.closed).code).toBe(CLOSE_CODES.sessionEnded);
    expect((await connectFakeBridge(server, gateway)).claimed).toBe(true);
});

test('audits a claim without its code', async () => {
    const { admin, claim } = await createClaimant();
    const { gateway } = await createUnclaimedGateway(server);

    await claim(gateway);

    const [entry] = await listAuditEntries(admin, 'gateway.claim');
    expect(entry.after).toEqual({ serial: gateway.serial, name: gateway.serial });
});

test('ignores case, spaces and dashes in the serial and the code', async () => {
    const { claim } = await createClaimant();
    const { gateway } = await createUnclaimedGateway(server);

    const response = await claim({
        serial: ` ${gateway.serial.toLowerCase().replace(/^.{4}/, '$&-')} `,
        claim_code: gateway.claim_code.replace(/^.{3}/, '$& '),
    });

    expect(response.status).toBe(201);
});

test('answers alike for a wrong code and an unknown serial', async () => {
    const { claim } = await createClaimant();
    const { gateway } = await createUnclaimedGateway(server);

    const wrongCodeResponse = await claim(withWrongCode(gateway));
    const unknownSerialResponse = await claim({ serial: 'UNKNOWN12345', claim_code: '123456' });

    expect(wrongCodeResponse.body.title).toBe('Code invalid');
    expect(unknownSerialResponse.body).toEqual(wrongCodeResponse.body);
});

test('says that a gateway is claimed only after a correct code', async () => {
    const { gateway } = await createUnclaimedGateway(server);
    await (await createClaimant()).claim(gateway);
    const { claim } = await createClaimant();

    expect((await claim(withWrongCode(gateway))).body.title).toBe('Code invalid');
    expect((await claim(gateway)).body.title).toBe('Already claimed');
});

test('says that a gateway is offline only after a correct code', async () => {
    const { claim } = await createClaimant();
    const { gateway } = await createUnclaimedGateway(server);
    await server.advanceTime(3 * MINUTE_MS);

    expect((await claim(withWrongCode(gateway))).body.title).toBe('Code invalid');
    expect((await claim(gateway)).body.title).toBe('Gateway offline');
});

test('accepts only one of two simultaneous claims', async () => {
    const claimants = await Promise.all(times(2, createClaimant));
    const { gateway } = await createUnclaimedGateway(server);

    const responses = await Promise.all(claimants.map(({ claim }) => claim(gateway)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
});

test('blocks an account after five wrong codes', async () => {
    const { claim } = await createClaimant();
    const { gateway } = await createUnclaimedGateway(server);
    await Promise.all(times(5, () => claim(withWrongCode(gateway)).expect(400)));

    const response = await claim(gateway);

    expect(response.body.code).toBe('rate_limited');
});

test('does not count successful claims against the limit', async () => {
    const { claim } = await createClaimant();
    const statuses = [];

    for (const { gateway } of await Promise.all(times(6, () => createUnclaimedGateway(server)))) {
        statuses.push((await claim(gateway)).status);
    }

    expect(statuses).toEqual(times(6, () => 201));
});

test('blocks a serial after wrong codes from many accounts', async () => {
    const { gateway } = await createUnclaimedGateway(server);
    await exhaustSerialLimit(gateway);

    const response = await (await createClaimant()).claim(gateway);

    expect(response.status).toBe(429);
});

test("lifts a serial's block when its bridge restarts", async () => {
    const { gateway } = await createUnclaimedGateway(server);
    await exhaustSerialLimit(gateway);
    await connectFakeBridge(server, gateway);

    const response = await (await createClaimant()).claim(gateway);

    expect(response.status).toBe(201);
});
