import { scratchFolders } from '../../test/support/scratch';
import { ensureDatabase, withDatabase } from './database';

const scratch = scratchFolders();

describe('the dev database', () => {
    it.each([
        [
            'postgresql://me:p%2Fw@localhost:5433/old?sslmode=require',
            'postgresql://me:p%2Fw@localhost:5433/new?sslmode=require',
        ],
        ['postgresql:///old?host=/run/postgresql', 'postgresql:///new?host=/run/postgresql'],
        ['postgres://localhost', 'postgres://localhost/new'],
    ])('is renamed in %s', (url, renamed) => expect(withDatabase(url, 'new')).toBe(renamed));

    it('says how to start a PostgreSQL that is not there', async () => {
        const url = `postgresql://me@${encodeURIComponent(scratch())}/hachure`;
        await expect(ensureDatabase(url)).rejects.toThrow(/ENOENT.*\nStart it:\n.*postgresql/);
    });
});
