import { readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { cleanEnv, host, makeValidator, port, str, url } from 'envalid';
import proxyAddress from 'proxy-addr';
import { isLoopbackUrl } from './loopback.js';
import { StartupError } from './startup.js';
import { HOUR_MS, SECOND_MS } from './time.js';

const fileContent = makeValidator((path) => readFileSync(path));

const addressList = makeValidator((text) => {
    const addresses = text.split(',').map((address) => address.trim());
    proxyAddress.compile(addresses);
    return addresses;
});

const smtpUrl = makeValidator((text) => {
    if (!URL.canParse(text) || !/^smtps?:\/\/[^/]/.test(text)) {
        throw new Error('expected a URL that starts with smtp:// or smtps://');
    }
    return text;
});

const httpsUrl = makeValidator((text) => {
    const protocol = URL.canParse(text) && new URL(text).protocol;
    if (protocol !== 'https:' && !(protocol === 'http:' && isLoopbackUrl(text))) {
        throw new Error('expected a URL that starts with https://, or with http:// for a loopback host');
    }
    return text;
});

const milliseconds = makeValidator((text) => {
    const value = Number(text);
    if (!Number.isInteger(value) || value < SECOND_MS || value > HOUR_MS) {
        throw new Error(`expected a whole number of milliseconds from ${SECOND_MS} to ${HOUR_MS}`);
    }
    return value;
});

const DATABASE_VARIABLES = {
    DATABASE_URL: url({ desc: "PostgreSQL's address, such as postgres://user:password@host:5432/plenum" }),
};

const SERVER_VARIABLES = {
    ...DATABASE_VARIABLES,
    HOST: host({ default: '0.0.0.0' }),
    PORT: port({ default: 4000 }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
    TLS_CERT_FILE: fileContent({ default: undefined }),
    TLS_KEY_FILE: fileContent({ default: undefined }),
    TRUST_PROXY: addressList({ default: undefined }),
    SMTP_URL: smtpUrl({ desc: "the mail server's address, such as smtp://user:password@host:587" }),
    MAIL_FROM: str({ desc: 'the sender of all mail, such as "Plenum <plenum@example.com>"' }),
    PUSH_RELAY_URL: httpsUrl({ default: undefined }),
    PUSH_RELAY_TOKEN: str({ default: undefined }),
    PUSH_IOS_BUNDLE_ID: str({ default: 'app.plenum.mobile' }),
    METRICS_HOST: host({ default: '127.0.0.1' }),
    METRICS_PORT: port({ default: undefined }),
    COMMAND_TIMEOUT_MS: milliseconds({ default: 30_000 }),
    DATABASE_TIMEOUT_MS: milliseconds({ default: 30_000 }),
    PING_INTERVAL_MS: milliseconds({ default: undefined }),
};

/** Returns the process's environment, with server/.env filling in the variables that it lacks. */
export function readEnvironment() {
    const environment = { ...process.env };
    dotenv.config({ path: new URL('../.env', import.meta.url), processEnv: environment, quiet: true });
    return environment;
}

export function loadDatabaseUrl(environment) {
    return validateVariables(environment, DATABASE_VARIABLES).DATABASE_URL;
}

/** Builds the production configuration, which never serves plain HTTP to anything but a declared proxy. */
export function loadConfig(environment) {
    const variables = validateVariables(environment, SERVER_VARIABLES);
    const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUST_PROXY: trustedProxies } = variables;
    if (Boolean(cert) !== Boolean(key) || !(cert || trustedProxies)) {
        throw new StartupError(
            'Set TLS_CERT_FILE with TLS_KEY_FILE, or set TRUST_PROXY to the addresses of the TLS proxy.',
        );
    }
    return {
        databaseUrl: variables.DATABASE_URL,
        host: variables.HOST,
        port: variables.PORT,
        logLevel: variables.LOG_LEVEL,
        tls: cert && { cert, key },
        trustedProxies,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        pushRelay: variables.PUSH_RELAY_URL && {
            url: variables.PUSH_RELAY_URL,
            accessToken: variables.PUSH_RELAY_TOKEN,
            iosBundleId: variables.PUSH_IOS_BUNDLE_ID,
        },
        metricsAddress: variables.METRICS_PORT && {
            host: variables.METRICS_HOST,
            port: variables.METRICS_PORT,
        },
        commandTimeoutMs: variables.COMMAND_TIMEOUT_MS,
        databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
        pingIntervalMs: variables.PING_INTERVAL_MS,
    };
}

export function validateVariables(environment, specification) {
    return cleanEnv(environment, specification, {
        reporter({ errors }) {
            const messages = Object.entries(errors).map(([name, error]) =>
                environment[name] === undefined
                    ? `${name} is not set: ${specification[name].desc}`
                    : `${name} is invalid: ${error.message}`,
            );
            if (messages.length > 0) {
                throw new StartupError(messages.join('\n'));
            }
        },
    });
}
