import { randomUUID } from 'node:crypto';

import { createFakePush } from '../../dev/push/createFakePush';

function createMemoryStorage() {
    const items = new Map();
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
        removeItem: async (key) => void items.delete(key),
    };
}

function createFlag() {
    const listeners = new Set();
    let value = true;
    return {
        get: () => value,
        set(nextValue) {
            value = nextValue;
            listeners.forEach((listener) => listener(value));
        },
        subscribe(listener) {
            listeners.add(listener);
            listener(value);
            return () => listeners.delete(listener);
        },
    };
}

/** A phone that talks to `fakeApi`. Its storage outlives a restart of the app. */
export function createFakeDevice(fakeApi) {
    const network = createFlag();
    const foreground = createFlag();
    const sharedFiles = [];
    const push = createFakePush({ token: randomUUID() });

    const services = {
        ...fakeApi.services,
        apiUrl: 'https://plenum.example.com',
        fetch: (request) =>
            network.get()
                ? fakeApi.services.fetch(request)
                : Promise.reject(new TypeError('Network request failed')),
        createUuid: randomUUID,
        storage: createMemoryStorage(),
        secureStorage: createMemoryStorage(),
        subscribeToNetwork: network.subscribe,
        subscribeToForeground: foreground.subscribe,
        createPushService: push.createPushService,
        fileExporter: {
            shareCsv: async (name, stream) =>
                void sharedFiles.push({ name, content: await new Response(stream).text() }),
            sharePdf: async (name, html) => void sharedFiles.push({ name, content: html }),
            deleteFiles: async () => void sharedFiles.splice(0),
        },
    };

    return { services, sharedFiles, push, setNetwork: network.set, setForeground: foreground.set };
}
