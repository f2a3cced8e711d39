import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

/** @param {import('./services/createDeviceServices').Services} services */
export function registerApp(services) {
    const routeContext = require.context('./app');

    function App() {
        return <ExpoRoot context={routeContext} services={services} />;
    }

    registerRootComponent(App);
}
