import type { Settings } from '@hachure/api';
import { join } from 'node:path';

export const LOOPBACK = '127.0.0.1';

/** Plain HTTP, quick hashing, and limits that tests making dozens of accounts will not meet. */
export const LOCAL_SETTINGS = {
    host: LOOPBACK,
    databaseConnections: 8,
    proxyHops: 0,
    desktopDir: join(__dirname, '../../desktop/dist'),
    logLevels: ['warn'],
    mailFrom: 'Hachure <no-reply@hachure.test>',
    operator: 'the developer of this copy',
    bcryptCost: 4,
    triesPerAddress: 100_000,
    triesPerEmail: 1000,
} satisfies Partial<Settings>;
