import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** While `hasChanges`, a tapped push asks before it closes this screen. `onDiscard` must keep its identity. */
export function useUnsavedInput(hasChanges, onDiscard) {
    const { unsavedInputRegistry } = useRuntime();

    useEffect(
        () => (hasChanges ? unsavedInputRegistry.register(onDiscard) : undefined),
        [hasChanges, onDiscard, unsavedInputRegistry],
    );
}
