import proxyAddress from 'proxy-addr';

/**
 * Returns a predicate for requests and WebSocket upgrades. Behind a proxy, it passes only those that come from
 * that proxy and did not reach it as plain HTTP.
 */
export function createTransportCheck({ tls, trustedProxies }) {
    if (!trustedProxies) {
        return () => true;
    }
    const isTrustedProxy = proxyAddress.compile(trustedProxies);

    return function isTransportSecure(request) {
        if (!isTrustedProxy(request.socket.remoteAddress)) {
            return Boolean(tls);
        }
        const protocols = request.headers['x-forwarded-proto']?.split(',') ?? [];
        return protocols.every((protocol) => ['https', 'wss'].includes(protocol.trim().toLowerCase()));
    };
}
