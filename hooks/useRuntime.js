import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** @returns {ReturnType<typeof import('../stores/createRuntime').createRuntime>} */
export function useRuntime() {
    return useContext(RuntimeContext);
}
