import type { LogLevel } from '@nestjs/common';

export interface AppStoreSettings {
    bundleId: string;
    /** The SHA-256 fingerprint of the one root certificate that is trusted. */
    rootFingerprint: string;
}

export interface GooglePlaySettings {
    packageName: string;
    apiUrl: string;
    /** The public keys that Google signs its notifications with. */
    keysUrl: string;
    /** A service account's key file, as Google issues it. */
    key: { client_email: string; private_key: string; token_uri: string };
}

export interface SmtpSettings {
    host: string;
    port: number;
    requireTLS: boolean;
    auth?: { user: string; pass: string };
}

/** All that the operator's commands need. These are classes so that Nest can inject them. */
export abstract class StorageSettings {
    abstract databaseUrl: string;
    abstract databaseConnections: number;
    /** After this much silence a connection is closed. The operator's long imports have no limit. */
    abstract databaseSilenceMs?: number;
    abstract mapsDir: string;
}

export abstract class Settings extends StorageSettings {
    abstract host: string;
    abstract port: number;
    abstract tls?: { cert: Buffer; key: Buffer };
    abstract proxyHops: number;
    /** The desktop app's build. */
    abstract desktopDir?: string;
    abstract logLevels: LogLevel[];
    abstract smtp: SmtpSettings;
    abstract mailFrom: string;
    /** Who runs this server, and how to reach them, for the privacy page. */
    abstract operator: string;
    abstract bcryptCost: number;
    abstract triesPerAddress: number;
    abstract triesPerEmail: number;
    abstract appStore?: AppStoreSettings;
    abstract googlePlay?: GooglePlaySettings;
}
