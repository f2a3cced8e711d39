/** Tells the resources on screen to reload. An invalidation without a `topic` applies to all of them. */
export function createInvalidationBus() {
    const listeners = new Set();

    return {
        /** @param {{ topic?: string, siteId?: ?string }} [invalidation] */
        publish(invalidation = {}) {
            listeners.forEach((listener) => listener(invalidation));
        },

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
