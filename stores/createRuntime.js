import isEqual from 'lodash/isEqual';
import once from 'lodash/once';

import { createApiClient } from '../services/api/createApiClient';
import { createTransport } from '../services/api/createTransport';
import { createLiveConnection } from '../services/createLiveConnection';
import { createCachePersistence } from './cachePersistence';
import { isRowType } from './cacheRows';
import { createCacheStore } from './cacheStore';
import { createConnectivityStore } from './connectivityStore';
import { createCacheLoader } from './createCacheLoader';
import { createInvalidationBus } from './createInvalidationBus';
import { createUnsavedInputRegistry } from './createUnsavedInputRegistry';
import { createPushStore } from './pushStore';
import { createSessionStore, selectMembership } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createTokenStore } from './tokenStore';

/**
 * Creates the app's stores and connections and wires them together. Components get it from `useRuntime`.
 *
 * @param {import('../services/createDeviceServices').Services} services
 */
export function createRuntime(services) {
    const tokenStore = createTokenStore(services.secureStorage);
    const sessionStore = createSessionStore(services.storage);
    const settingsStore = createSettingsStore(services.storage);
    const connectivityStore = createConnectivityStore();
    const cacheStore = createCacheStore();
    const cachePersistence = createCachePersistence(cacheStore, services.storage);
    const invalidationBus = createInvalidationBus();
    const sendRequest = createTransport(services);

    const api = createApiClient({
        sendRequest,
        getCredentials,
        onTokensRefreshed: (tokens) => tokenStore.setState({ tokens }),
        onRefreshRefused: () => endSession('expired'),
        onConnectionFailure: connectivityStore.getState().reportConnectionFailure,
    });

    const pushService = services.createPushService(api);
    const pushStore = createPushStore({ pushService, sessionStore, settingsStore, connectivityStore });

    const liveConnection = createLiveConnection({
        apiUrl: services.apiUrl,
        createWebSocket: services.createWebSocket,
        getCredentials,
        refreshTokens: api.refreshTokens,
        onMessage: handleLiveMessage,
        onDisconnect: handleLiveDisconnect,
    });

    function getCredentials() {
        const { profile, organisationId } = sessionStore.getState();
        return { ...tokenStore.getState(), organisationId: profile && organisationId };
    }

    function handleLiveMessage(message) {
        if (message.type === 'subscribed') {
            // Changes made before the subscription took effect were not delivered.
            connectivityStore.setState({ isLive: true });
            invalidationBus.publish();
        } else if (message.type === 'invalidate') {
            invalidationBus.publish({ topic: message.topic, siteId: message.site_id });
        } else if (isRowType(message.type)) {
            cacheStore.getState().setRows({ [message.type]: message.items });
        }
    }

    function handleLiveDisconnect() {
        if (connectivityStore.getState().isLive) {
            // The reload also switches each resource to the fallback poll interval.
            connectivityStore.setState({ isLive: false });
            invalidationBus.publish();
        }
    }

    async function loadProfile() {
        const profile = await api.GET('/me');
        const previousSession = sessionStore.getState();
        sessionStore.setState({ profileUpdatedAt: Date.now() });
        if (isEqual(profile, previousSession.profile)) {
            return;
        }
        previousSession.setProfile(profile);

        const membershipIds = profile.memberships.map((membership) => membership.id);
        cacheStore.getState().removeEntries((entry) => !membershipIds.includes(entry.membershipId));
        if (!isEqual(selectMembership(previousSession), selectMembership(sessionStore.getState()))) {
            invalidationBus.publish();
        }
    }

    async function startSession(tokens) {
        await tokenStore.setState({ sessionId: services.createUuid(), tokens });
        await loadProfile();
    }

    /** @param {'expired' | 'signed_out'} reason */
    function endSession(reason) {
        tokenStore.setState({ sessionId: null, tokens: null });
        if (reason === 'signed_out') {
            settingsStore.setState({ isPushTokenObsolete: true });
        }
        sessionStore.getState().clearProfile(reason);
        cacheStore.getState().clear();
        cachePersistence.flush();
        services.fileExporter.deleteFiles();
    }

    async function hydrate() {
        await Promise.all([
            tokenStore.persist.rehydrate(),
            sessionStore.persist.rehydrate(),
            settingsStore.persist.rehydrate(),
            cachePersistence.rehydrate(),
        ]);
        // A device restore brings back AsyncStorage but not the keychain.
        if (sessionStore.getState().profile && !tokenStore.getState().tokens) {
            endSession('expired');
        }
        // The iOS keychain survives an uninstallation, and AsyncStorage does not.
        if (!sessionStore.getState().profile && tokenStore.getState().tokens) {
            tokenStore.setState({ sessionId: null, tokens: null });
        }
    }

    return {
        services,
        api,
        sendRequest,
        liveConnection,
        pushService,
        pushStore,
        invalidationBus,
        unsavedInputRegistry: createUnsavedInputRegistry(),
        sessionStore,
        settingsStore,
        connectivityStore,
        cacheStore,
        loadCacheEntry: createCacheLoader(cacheStore),
        flushCache: cachePersistence.flush,
        hydrate: once(hydrate),
        loadProfile,
        startSession,
        endSession,
    };
}
