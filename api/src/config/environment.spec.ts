import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolders } from '../../../test/support/scratch';
import { readSettings } from './environment';

const scratch = scratchFolders();
const LEAST = {
    DATABASE_URL: 'postgresql://localhost/hachure',
    MAPS_DIR: 'maps',
    TLS_PROXY_HOPS: '1',
    SMTP_HOST: 'localhost',
    MAIL_FROM: 'maps@example.com',
};

describe('settings', () => {
    it('are safe by default', () => {
        expect(readSettings({ ...LEAST, APPLE_BUNDLE_ID: '' })).toMatchObject({
            host: '127.0.0.1',
            smtp: { requireTLS: true },
            bcryptCost: 12,
            triesPerEmail: 10,
            appStore: undefined,
            googlePlay: undefined,
        });
    });

    it.each(Object.keys(LEAST))('name %s when it is missing', (name) => {
        expect(() => readSettings({ ...LEAST, [name]: '' })).toThrow(name);
    });

    it.each([
        ['PLAY_KEY_FILE', { PLAY_PACKAGE_NAME: 'app.hachure' }],
        [
            'TLS_CERT_FILE',
            { TLS_PROXY_HOPS: '', TLS_CERT_FILE: 'nowhere', TLS_KEY_FILE: __filename },
        ],
        ['PORT', { PORT: 'eighty' }],
    ])('name %s when it will not do', (name, changes) => {
        expect(() => readSettings({ ...LEAST, ...changes })).toThrow(name);
    });

    it("read Google's key file", () => {
        const key = {
            client_email: 'a@example.com',
            private_key: 'key',
            token_uri: 'https://localhost/token',
        };
        const path = join(scratch(), 'key.json');
        writeFileSync(path, JSON.stringify({ type: 'service_account', ...key }));
        const { googlePlay } = readSettings({
            ...LEAST,
            PLAY_PACKAGE_NAME: 'app.hachure',
            PLAY_KEY_FILE: path,
        });
        expect(googlePlay).toMatchObject({ packageName: 'app.hachure', key });
    });
});
