import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createMembership, createOrganisation } from '../dev/fakeApi/factories';
import { MAX_STORED_BYTES } from '../stores/cachePersistence';
import { mergeRows } from '../stores/cacheRows';
import { createCacheStore, MAX_ENTRY_COUNT } from '../stores/cacheStore';
import { createRuntime } from '../stores/createRuntime';
import { createTestRuntime } from './support/createTestRuntime';
import { renderProbe } from './support/probeScreens';
import { advanceTime } from './support/renderApp';

function createEntry(index, data = {}) {
    return { key: `entry-${index}`, membershipId: 'member', path: '/sites', data, updatedAt: index };
}

test('evicts the oldest entry past the limit', () => {
    const cacheStore = createCacheStore();

    times(MAX_ENTRY_COUNT + 1, (index) => cacheStore.getState().setEntry(createEntry(index)));

    expect(Object.keys(cacheStore.getState().entries)).toHaveLength(MAX_ENTRY_COUNT);
    expect(cacheStore.getState().entries['entry-0']).toBeUndefined();
});

test('stores only the newest entries that fit the size limit', async () => {
    const { runtime, device } = await createTestRuntime();
    const threeByteText = '空'.repeat(MAX_STORED_BYTES / 3 / 2.5);

    times(3, (index) => runtime.cacheStore.getState().setEntry(createEntry(index, threeByteText)));
    runtime.flushCache();

    const storedEntries = JSON.parse(device.services.storage.items.get('plenum.cache'));
    expect(storedEntries.map((entry) => entry.key)).toEqual(['entry-2', 'entry-1']);
});

test('keeps the session when the stored cache is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { device } = await createTestRuntime();
    device.services.storage.items.set('plenum.cache', '[{"key":');
    const runtime = createRuntime(device.services);

    await runtime.hydrate();

    expect(runtime.sessionStore.getState().profile.email).toBe('admin@example.com');
});

test('keeps an applied command when its pending copy arrives later', () => {
    const rows = { 1: { id: '1', state: 'applied' } };

    expect(mergeRows(rows, { commands: [{ id: '1', state: 'pending' }] })).toEqual(rows);
});

test('keeps a gateway offline when its earlier online copy arrives later', () => {
    const offlineGateway = { id: '1', online: false, last_seen: '2026-01-01T00:00:00Z' };

    const rows = mergeRows({ 1: offlineGateway }, { gateways: [{ ...offlineGateway, online: true }] });

    expect(rows[1].online).toBe(false);
});

test("does not show one organisation's data in another", async () => {
    const organisation = createOrganisation({ name: 'South Campus' });
    const app = await renderProbe({
        arrange: ({ user }) => user.memberships.push(createMembership(organisation, 'admin')),
    });
    await app.setNetwork(false);

    act(() => void app.runtime.sessionStore.getState().selectOrganisation(organisation.id));
    await advanceTime(1_000);

    expect(screen.queryByText(/Harbour Hotel/)).toBeNull();
});
