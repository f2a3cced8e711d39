import { act, renderRouter, screen } from 'expo-router/testing-library';

import { RuntimeContext } from '../../hooks/useRuntime';
import { createRuntime } from '../../stores/createRuntime';
import { createTestRuntime } from './createTestRuntime';

const TIME_STEP_MS = 250;

/** Advances the fake timers in steps, so that React renders between them as it would on a phone. */
export async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
        const stepMs = Math.min(TIME_STEP_MS, durationMs - elapsedMs);
        await act(() => jest.advanceTimersByTimeAsync(stepMs));
    }
}

async function launchApp({ runtime, fakeApi }, route, extraRoutes) {
    const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
    const view = renderRouter({ appDir: 'app', overrides: extraRoutes }, { initialUrl: route, wrapper });
    // renderRouter installs new fake timers, which drops the running ones.
    fakeApi.startEquipment();
    // The first loads, the live handshake, and the throttled reload that follows it.
    await advanceTime(2_000);
    return view;
}

/**
 * Renders the whole app against the fake API, with fake timers, and waits for its first loads.
 *
 * @param {object} [options]
 * @param {string | ((app: object) => string)} [options.route]
 * @param {?string} [options.role] The role of the signed-in user, or null to start signed out.
 * @param {(app: object) => void} [options.arrange] Runs before the first render.
 * @param {Record<string, import('react').ComponentType>} [options.extraRoutes] Screens by path under app/.
 */
export async function renderApp({ route = '/', role, arrange, extraRoutes = {} } = {}) {
    const app = await createTestRuntime({ role });
    await arrange?.(app);
    const initialRoute = typeof route === 'function' ? route(app) : route;
    let view = await launchApp(app, initialRoute, extraRoutes);

    return Object.assign(app, {
        getPathname: () => view.getPathname(),
        getUrl: () => view.getPathnameWithParams(),

        async setNetwork(hasNetwork) {
            act(() => app.device.setNetwork(hasNetwork));
            await advanceTime(TIME_STEP_MS);
        },

        async setForeground(isForeground) {
            act(() => app.device.setForeground(isForeground));
            await advanceTime(TIME_STEP_MS);
        },

        /** A cold start: only the device's storage survives. */
        async restart() {
            act(() => app.device.setForeground(false));
            screen.unmount();
            app.device.setForeground(true);
            app.runtime = createRuntime(app.device.services);
            view = await launchApp(app, initialRoute, extraRoutes);
        },
    });
}
