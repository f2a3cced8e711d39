import { networkInterfaces } from 'node:os';
import { getCredentials, PASSWORD, ROLES } from './demo/accounts.js';

function listApiUrls(port) {
    const networkAddresses = Object.values(networkInterfaces())
        .flat()
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
    return ['localhost', ...networkAddresses].map((host) => `http://${host}:${port}`);
}

export function formatGatewayLabel({ serial, claim_code }) {
    return `serial ${serial}, claim code ${claim_code}`;
}

export function formatBanner({ apiPort, metroPort, databaseName }, unclaimedGateway) {
    const rows = [
        ['App', `http://localhost:${metroPort} in a browser, or Expo's QR code on a phone`],
        ['API', listApiUrls(apiPort).join(', ')],
        ['Test logins', ROLES.map((role) => getCredentials(role).email).join(', ')],
        ['Password', PASSWORD],
        ['Unclaimed gateway', formatGatewayLabel(unclaimedGateway)],
        ['Fault controls', 'npm run dev:control'],
        ['Database', `${databaseName} (npm run dev -- --reset starts again from the demo data)`],
    ];
    const lines = rows.map(([label, value]) => `  ${label.padEnd(19)}${value}`);
    return ['', 'Plenum is running. Ctrl-C stops it.', '', ...lines, ''].join('\n');
}
