import { createPushRelay } from '../../src/notifications/pushRelay.js';
import { startPushRelayServer } from '../pushRelayServer.js';

function printNotification({ title, message }) {
    console.log(`Push: ${title} – ${message.replaceAll('\n', '; ')}`);
}

export async function startPushRelayFake({ printsMessages }) {
    const relay = await startPushRelayServer({
        onNotification: printsMessages ? printNotification : undefined,
    });
    const pushRelay = createPushRelay({ url: relay.url, iosBundleId: 'app.plenum.mobile' });
    return { ...relay, name: 'pushRelay', services: { pushRelay, additionalRouter: relay.deviceRouter } };
}
