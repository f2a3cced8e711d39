/** Tracks the mounted forms that hold unsaved input, for navigation that starts outside their screens. */
export function createUnsavedInputRegistry() {
    const entries = new Set();
    return {
        /** `onDiscard` runs when the user has agreed to lose the input. Returns a function that unregisters. */
        register(onDiscard) {
            const entry = { onDiscard };
            entries.add(entry);
            return () => entries.delete(entry);
        },
        hasUnsavedInput: () => entries.size > 0,
        discardAll: () => entries.forEach(({ onDiscard }) => onDiscard?.()),
    };
}
