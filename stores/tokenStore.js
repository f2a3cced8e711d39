import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

/** `sessionId` is local. It survives a token refresh, and changes with each sign-in. */
export function createTokenStore(secureStorage) {
    return createStore(
        persist(
            () => ({ sessionId: null, tokens: null }),
            createPersistOptions('plenum.tokens', secureStorage),
        ),
    );
}
