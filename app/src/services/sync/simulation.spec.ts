import { join } from 'node:path';
import { FakeApi } from '../../../../test/fakes/FakeApi';
import { backUp, restore } from '../../../../test/support/backups';
import { scratchFolders } from '../../../../test/support/scratch';
import { histories, SyncHistory } from '../../../../test/support/SyncHistory';
import { TestPhone } from '../../../../test/support/TestPhone';
import { realWorld } from '../../../../test/support/world';

const world = realWorld();
const scratch = scratchFolders();

const total = (results, what) => results.reduce((sum, seen) => sum + seen[what], 0);

test('1,000 histories of three devices converge on the fake, losing no edit and reviving no deletion', async () => {
    const results = [];
    for (const history of histories(1000, 7)) {
        const api = Object.assign(new FakeApi(), { pageSize: 2 });
        const phones = [0, 1, 2].map(() => new TestPhone(scratch(), api));
        const server = {
            loseNextReply: () => (api.faultFor = jest.fn().mockReturnValueOnce('lost_reply')),
            backUp: async (email) => api.backUp(email),
            purge: (email) => api.purge(email),
        };
        results.push(await new SyncHistory(phones, server).play(history));
    }
    expect(Math.min(total(results, 'conflicts'), total(results, 'kills'))).toBeGreaterThan(500);
}, 2_400_000);

test('50 more do so on the real server', async () => {
    const { options, sql } = world.backend;
    const server = {
        loseNextReply: (phone) => (phone.proxy.faultFor = jest.fn().mockReturnValueOnce('drop')),
        async backUp() {
            const path = join(scratch(), 'backup.sql');
            await backUp(options.databaseUrl, path);
            return () => restore(options.databaseUrl, path);
        },
        purge: (email) => sql('DELETE FROM users WHERE email = $1', email),
    };
    const results = [];
    for (const history of histories(50, 8)) {
        const phones = [await world.phone(), await world.phone(), await world.phone()];
        results.push(await new SyncHistory(phones, server).play(history));
        await world.dropPhones();
    }
    expect(total(results, 'conflicts')).toBeGreaterThan(25);
}, 2_400_000);
