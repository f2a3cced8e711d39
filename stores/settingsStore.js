import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

/** Preferences of this device. They outlive a session. */
export function createSettingsStore(storage) {
    const initializeState = (set) => ({
        temperatureUnit: 'C',
        setTemperatureUnit: (temperatureUnit) => set({ temperatureUnit }),
    });

    return createStore(persist(initializeState, createPersistOptions('plenum.settings', storage)));
}
