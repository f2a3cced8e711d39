import { browserFileExporter } from './browserFileExporter';

// NetInfo listens to `navigator.connection` in Chromium, which emits no event under offline emulation.
function subscribeToNetwork(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
}

/** Browser equivalents of the services that need a phone. */
export function createBrowserServices() {
    return { secureStorage: window.localStorage, fileExporter: browserFileExporter, subscribeToNetwork };
}
