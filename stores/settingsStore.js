import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

/** Preferences of this device. They outlive a session. */
export function createSettingsStore(storage) {
    const initializeState = (set) => ({
        temperatureUnit: 'C',
        setTemperatureUnit: (temperatureUnit) => set({ temperatureUnit }),
        /** Null when pushes are switched off. */
        pushMinSeverity: 'critical',
        setPushMinSeverity: (pushMinSeverity) => set({ pushMinSeverity }),
        hasRequestedPushPermission: false,
        /** Set by a sign-out, of which the server may not have heard, until the push token is deleted or reassigned. */
        isPushTokenObsolete: false,
    });

    return createStore(persist(initializeState, createPersistOptions('plenum.settings', storage)));
}
