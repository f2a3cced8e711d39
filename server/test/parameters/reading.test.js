import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createParameterFixture, FILTER_INTERVAL } from './fixtures.js';

const server = setUpTestServer();
const PIPE_TEMPERATURE = {
    code: 'TH2',
    label: 'Liquid pipe',
    value_type: 'number',
    quantity: 'temperature',
    writable: false,
};

function watchParameters(member, { site, unit }) {
    return connectLive(server, member, { site_ids: [site.id], parameter_unit_ids: [unit.id] });
}

function takeSubscription(bridge, addressCount) {
    return bridge.takeMessage('parameter_subscription', ({ addresses }) => addresses.length === addressCount);
}

test("lists parameters with their values in the gateway's order", async () => {
    const { reportValues, listParameters } = await createParameterFixture(server, [
        PIPE_TEMPERATURE,
        FILTER_INTERVAL,
    ]);

    await reportValues({ F21: '2500', TH2: '8.4', unknown: '1' });

    expect(await listParameters()).toMatchObject([
        { ...PIPE_TEMPERATURE, value: '8.4' },
        { ...FILTER_INTERVAL, value: '2500' },
    ]);
});

test('keeps the values that a report leaves out', async () => {
    const { reportValues, listParameters } = await createParameterFixture(server, [
        PIPE_TEMPERATURE,
        FILTER_INTERVAL,
    ]);
    await reportValues({ F21: '2500', TH2: '8.4' });

    await reportValues({ TH2: null });

    expect(await listParameters()).toMatchObject([{ value: null }, { value: '2500' }]);
});

test('stores a parameter report that no other message follows', async () => {
    const { bridge, unit, listParameters } = await createParameterFixture(server);

    bridge.send({ type: 'parameter_report', address: unit.address, values: { F21: '2500' } });

    await expect.poll(listParameters).toMatchObject([{ value: '2500' }]);
});

test('keeps the latest value of each code from reports in quick succession', async () => {
    const fixture = await createParameterFixture(server, [PIPE_TEMPERATURE, FILTER_INTERVAL]);
    const { bridge, unit } = fixture;

    bridge.send({ type: 'parameter_report', address: unit.address, values: { F21: '2500', TH2: '8.4' } });
    await fixture.reportValues({ TH2: '9.1' });

    expect(await fixture.listParameters()).toMatchObject([{ value: '9.1' }, { value: '2500' }]);
});

test('follows a new inventory, keeping the values of the parameters that remain', async () => {
    const { bridge, reportValues, listParameters } = await createParameterFixture(server, [
        PIPE_TEMPERATURE,
        FILTER_INTERVAL,
    ]);
    await reportValues({ F21: '2500' });

    bridge.sendInventory([{ parameters: [{ ...FILTER_INTERVAL, max: 5000 }] }]);
    await bridge.sendReport([]);

    expect(await listParameters()).toMatchObject([{ code: 'F21', max: 5000, value: '2500' }]);
});

test('sends only the changed parameter to a phone that watches the unit', async () => {
    const fixture = await createParameterFixture(server, [PIPE_TEMPERATURE, FILTER_INTERVAL]);
    await fixture.reportValues({ F21: '2500', TH2: '8.4' });
    const live = await watchParameters(fixture.technician, fixture);

    await fixture.reportValues({ F21: '2500', TH2: '9.1' });

    const message = await live.takeMessage('parameters', ({ items }) =>
        items.some(({ value }) => value === '9.1'),
    );
    expect(message.items).toHaveLength(1);
});

test('sends no parameters to a role that may not read them', async () => {
    const fixture = await createParameterFixture(server);
    const managerLive = await watchParameters(fixture.manager, fixture);
    const technicianLive = await watchParameters(fixture.technician, fixture);

    await fixture.reportValues({ F21: '2500' });

    await technicianLive.takeMessage('parameters');
    managerLive.send({ type: 'subscribe', site_ids: [] });
    await managerLive.takeMessage('subscribed');
    expect(managerLive.messages.filter(({ type }) => type === 'parameters')).toEqual([]);
});

test('asks the gateway to poll a watched unit fast', async () => {
    const fixture = await createParameterFixture(server);

    await watchParameters(fixture.technician, fixture);

    expect((await takeSubscription(fixture.bridge, 1)).addresses).toEqual([fixture.unit.address]);
});

test('repeats the subscription to a gateway that reconnects', async () => {
    const fixture = await createParameterFixture(server);
    await watchParameters(fixture.technician, fixture);

    const bridge = await connectFakeBridge(server, fixture.gateway);

    expect((await takeSubscription(bridge, 1)).addresses).toEqual([fixture.unit.address]);
});

test('ends fast polling after the phone has left', async () => {
    const fixture = await createParameterFixture(server);
    const live = await watchParameters(fixture.technician, fixture);
    await takeSubscription(fixture.bridge, 1);
    live.socket.close();
    await live.closed;

    await server.advanceTime(MINUTE_MS);

    expect((await takeSubscription(fixture.bridge, 0)).addresses).toEqual([]);
});
