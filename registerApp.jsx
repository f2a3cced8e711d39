import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { RuntimeContext } from './hooks/useRuntime';
import { createRuntime } from './stores/createRuntime';

/** @param {import('./services/createDeviceServices').Services} services */
export function registerApp(services) {
    const runtime = createRuntime(services);
    const routeContext = require.context('./app');

    function App() {
        return (
            <RuntimeContext value={runtime}>
                <ExpoRoot context={routeContext} />
            </RuntimeContext>
        );
    }

    preventAutoHideAsync();
    registerRootComponent(App);
}
