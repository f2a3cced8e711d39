import { readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { cleanEnv, host, makeValidator, num, port, str, url } from 'envalid';
import proxyAddress from 'proxy-addr';
import { StartupError } from './startup.js';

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
    PUSH_RELAY_URL: url({ default: undefined }),
    PUSH_RELAY_TOKEN: str({ default: undefined }),
    PUSH_IOS_BUNDLE_ID: str({ default: 'app.plenum.mobile' }),
    COMMAND_TIMEOUT_MS: num({ default: 30_000 }),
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
        commandTimeoutMs: variables.COMMAND_TIMEOUT_MS,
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
