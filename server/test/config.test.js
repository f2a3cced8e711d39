import { expect, test } from 'vitest';
import { loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrations.js';

const ENVIRONMENT = {
    DATABASE_URL: 'postgres://localhost/plenum',
    TRUST_PROXY: 'loopback',
    SMTP_URL: 'smtp://localhost:2525',
    MAIL_FROM: 'plenum@example.com',
};

test('reads a list of proxy addresses', () => {
    const config = loadConfig({ ...ENVIRONMENT, TRUST_PROXY: 'loopback, 10.0.0.0/8' });

    expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8']);
});

test('requires a certificate or a proxy', () => {
    expect(() => loadConfig({ ...ENVIRONMENT, TRUST_PROXY: undefined })).toThrow(
        'Set TLS_CERT_FILE with TLS_KEY_FILE',
    );
});

test('refuses to trust every proxy', () => {
    expect(() => loadConfig({ ...ENVIRONMENT, TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY is invalid');
});

test('refuses a mail server address of another protocol', () => {
    expect(() => loadConfig({ ...ENVIRONMENT, SMTP_URL: 'https://localhost' })).toThrow(
        'SMTP_URL is invalid',
    );
});

test('refuses a push relay without TLS', () => {
    expect(() => loadConfig({ ...ENVIRONMENT, PUSH_RELAY_URL: 'http://relay.example.com' })).toThrow(
        'PUSH_RELAY_URL is invalid',
    );
});

test.each(['https://relay.example.com', 'http://localhost:8088', 'http://[::1]:8088'])(
    'accepts the push relay %s',
    (url) => {
        expect(loadConfig({ ...ENVIRONMENT, PUSH_RELAY_URL: url }).pushRelay.url).toBe(url);
    },
);

test.each(['30', '1500.5', '30s'])('refuses the timeout %s', (text) => {
    expect(() => loadConfig({ ...ENVIRONMENT, COMMAND_TIMEOUT_MS: text })).toThrow(
        'COMMAND_TIMEOUT_MS is invalid',
    );
});

test('serves no metrics by default', () => {
    expect(loadConfig(ENVIRONMENT).metricsAddress).toBeUndefined();
});

test('serves metrics on loopback by default', () => {
    const config = loadConfig({ ...ENVIRONMENT, METRICS_PORT: '9464' });

    expect(config.metricsAddress).toEqual({ host: '127.0.0.1', port: 9464 });
});

test('has no default database in production', () => {
    expect(() => loadConfig({ ...ENVIRONMENT, DATABASE_URL: undefined })).toThrow('DATABASE_URL is not set');
});

test('says in one line what to set when the database is unreachable', async () => {
    await expect(migrateDatabase('postgres://127.0.0.1:1/plenum')).rejects.toThrow(
        /^Cannot connect to PostgreSQL at 127\.0\.0\.1:1 .* Set DATABASE_URL in the environment or in server\/\.env\.$/,
    );
});
