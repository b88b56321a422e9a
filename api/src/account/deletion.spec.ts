import { SchedulerRegistry } from '@nestjs/schedule';
import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';
import { aRoute, aTrack, aWaypoint, pull, push, writeOf } from '../../../dev/server/specRecords';

let backend: SpecBackend;
beforeAll(async () => {
    backend = await startSpecBackend();
    await backend.publishNoise({ id: 'gb.25k.ny20' });
});
afterAll(() => backend.close());

async function letDaysPass(days: number) {
    await backend.sql(
        'UPDATE users SET deletion_requested_at = deletion_requested_at - make_interval(days => $1)',
        days,
    );
    const jobs = backend.runningApp().get(SchedulerRegistry).getCronJobs();
    for (const job of jobs.values()) await job.fireOnTick();
}

async function tablesThatMention({ id }: SpecUser): Promise<string[]> {
    const found = [];
    for (const { tablename } of await backend.sql(
        "SELECT * FROM pg_tables WHERE schemaname = 'public'",
    )) {
        const rows = await backend.sql(
            `SELECT FROM ${tablename} t WHERE t::text LIKE $1`,
            `%${id}%`,
        );
        if (rows.length > 0) found.push(tablename);
    }
    return found;
}

describe('a deletion request', () => {
    it('flags the account once, and stops its sync', async () => {
        const { calls, email, password } = await backend.signUp();
        const { body: flagged } = await calls.post('/account/deletion').expect(200);
        expect(flagged.deletion_requested_at).toMatch(/Z$/);
        await calls.post('/account/deletion').expect(200, flagged);

        expect((await calls.get('/sync/pull').expect(410)).body.code).toBe('deletion_requested');
        await calls.post('/sync/push').send({ writes: [] }).expect(410);
        const again = await backend.guest.post('/auth/signin').send({ email, password });
        expect(again.body.user).toEqual(flagged);
    });

    it("removes all that is the account's within 30 days, and frees its receipts", async () => {
        const [leaver, stayer] = [await backend.signUp(), await backend.signUp()];
        const receipt = backend.store.sell('gb.25k.ny20', { appAccountToken: leaver.id });
        await leaver.calls.post('/maps/purchases').send(receipt).expect(200);
        await push(leaver, writeOf(aRoute()), writeOf(aTrack()), writeOf(aWaypoint()));
        await push(stayer, writeOf(aRoute()));
        await leaver.calls.post('/account/deletion');

        await letDaysPass(1);
        expect(await tablesThatMention(leaver)).toHaveLength(7);
        await letDaysPass(28);
        expect(await tablesThatMention(leaver)).toEqual([]);
        expect((await pull(stayer)).changes).toHaveLength(1);
        await stayer.calls.post('/maps/purchases').send(receipt).expect(200);
    });
});
