import { createJSONStorage } from 'zustand/middleware';

/** A full disk or a locked keychain costs persistence only: the state in memory stays usable. */
export function logStorageError(error) {
    console.warn('Device storage access failed', error);
}

/** Options for zustand's `persist`. `createRuntime` hydrates all stores together. */
export function createPersistOptions(name, storage) {
    return {
        name,
        skipHydration: true,
        storage: createJSONStorage(() => ({
            getItem: (key) => storage.getItem(key),
            setItem: (key, value) => Promise.resolve(storage.setItem(key, value)).catch(logStorageError),
            removeItem: (key) => storage.removeItem(key),
        })),
    };
}
