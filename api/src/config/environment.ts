import Joi from 'joi';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Settings, StorageSettings } from './settings';

const APPLE_ROOT_CA_G3 =
    '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

const text = Joi.string().trim().empty('');
const count = Joi.number().integer().min(1).empty('');
const port = Joi.number().port().empty('');
const file = text.custom((path: string) => readFileSync(path));

const serviceAccountKey = Joi.object({
    client_email: text.required(),
    private_key: text.required(),
    token_uri: text.uri({ scheme: 'https' }).required(),
});

const storageVariables = Joi.object({
    DATABASE_URL: text.required(),
    DATABASE_CONNECTIONS: count.min(2).default(10),
    MAPS_DIR: text.required(),
});

const serverVariables = storageVariables
    .append({
        DATABASE_TIMEOUT_S: count.default(25),
        HOST: text,
        PORT: port.default(3100),
        TLS_CERT_FILE: file,
        TLS_KEY_FILE: file,
        TLS_PROXY_HOPS: count,
        SMTP_HOST: text.required(),
        SMTP_PORT: port.default(587),
        SMTP_USER: text,
        SMTP_PASSWORD: text,
        MAIL_FROM: text.required(),
        OPERATOR: text.default(Joi.ref('MAIL_FROM')),
        BCRYPT_COST: count.min(10).max(16).default(12),
        TRIES_PER_ADDRESS: count.default(50),
        TRIES_PER_EMAIL: count.default(10),
        APPLE_BUNDLE_ID: text,
        PLAY_PACKAGE_NAME: text,
        PLAY_KEY_FILE: file.custom((json) => check(serviceAccountKey, JSON.parse(json))),
        PLAY_API_URL: text
            .uri({ scheme: 'https' })
            .default('https://androidpublisher.googleapis.com'),
    })
    .xor('TLS_CERT_FILE', 'TLS_PROXY_HOPS')
    .and('TLS_CERT_FILE', 'TLS_KEY_FILE')
    .and('SMTP_USER', 'SMTP_PASSWORD')
    .and('PLAY_PACKAGE_NAME', 'PLAY_KEY_FILE')
    .label('The environment');

function check(schema: Joi.ObjectSchema, values: unknown) {
    const { value, error } = schema.validate(values, {
        abortEarly: false,
        stripUnknown: true,
        errors: { wrap: { label: false, array: false } },
    });
    // Joi's own error carries the values, secrets and all.
    if (error) throw new Error(error.details.map(({ message }) => message).join('\n'));
    return value;
}

export function readStorageSettings(environment: NodeJS.ProcessEnv): StorageSettings {
    const env = check(storageVariables, { ...environment });
    return {
        databaseUrl: env.DATABASE_URL,
        databaseConnections: env.DATABASE_CONNECTIONS,
        mapsDir: resolve(env.MAPS_DIR),
    };
}

/** No variable turns off TLS, for requests or for mail, or changes whose receipts are trusted. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
    const env = check(serverVariables, { ...environment });
    return {
        ...readStorageSettings(environment),
        databaseSilenceMs: env.DATABASE_TIMEOUT_S * 1000,
        host: env.HOST ?? (env.TLS_CERT_FILE ? '0.0.0.0' : '127.0.0.1'),
        port: env.PORT,
        tls: env.TLS_CERT_FILE && { cert: env.TLS_CERT_FILE, key: env.TLS_KEY_FILE },
        proxyHops: env.TLS_PROXY_HOPS ?? 0,
        desktopDir: resolve(__dirname, '../../../desktop/dist'),
        logLevels: ['log'],
        smtp: {
            host: env.SMTP_HOST,
            port: env.SMTP_PORT,
            requireTLS: true,
            auth: env.SMTP_USER && { user: env.SMTP_USER, pass: env.SMTP_PASSWORD },
        },
        mailFrom: env.MAIL_FROM,
        operator: env.OPERATOR,
        bcryptCost: env.BCRYPT_COST,
        triesPerAddress: env.TRIES_PER_ADDRESS,
        triesPerEmail: env.TRIES_PER_EMAIL,
        appStore: env.APPLE_BUNDLE_ID && {
            bundleId: env.APPLE_BUNDLE_ID,
            rootFingerprint: APPLE_ROOT_CA_G3,
        },
        googlePlay: env.PLAY_PACKAGE_NAME && {
            packageName: env.PLAY_PACKAGE_NAME,
            apiUrl: env.PLAY_API_URL,
            keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
            key: env.PLAY_KEY_FILE,
        },
    };
}
