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
    it('has every call on the account refused with 410, from every device', async () => {
        const { calls, email, password } = await backend.signUp();
        await backend.grant(email, 'gb.25k.ny20');
        const signIn = (password) => backend.guest.post('/auth/signin').send({ email, password });
        const tablet = backend.bearing((await signIn(password)).body.token);
        const { body: flagged } = await calls.post('/account/deletion').expect(200);
        expect(flagged.deletion_requested_at).toMatch(/Z$/);

        for (const device of [calls, tablet]) {
            for (const path of [
                '/account',
                '/sync/pull',
                '/maps/entitlements',
                '/maps/gb.25k.ny20/download',
            ])
                expect((await device.get(path).expect(410)).body.code).toBe('deletion_requested');
            for (const path of ['/account/deletion', '/sync/push', '/maps/purchases'])
                await device.post(path).expect(410);
        }
        await signIn(password).expect(410);
        await signIn('a wrong guess').expect(401);
    });

    it('frees its receipts at once', async () => {
        const [leaver, heir] = [await backend.signUp(), await backend.signUp()];
        const receipt = backend.appStore.sell('gb.25k.ny20', { appAccountToken: leaver.id });
        await leaver.calls.post('/maps/purchases').send(receipt).expect(200);
        await leaver.calls.post('/account/deletion');
        await heir.calls.post('/maps/purchases').send(receipt).expect(200);
        await letDaysPass(29);
        await heir.calls.get('/maps/gb.25k.ny20/download').expect(200);
    });

    it('can be learnt of with no token, before the purge and after it', async () => {
        const { calls, id } = await backend.signUp();
        const status = () => backend.guest.get(`/account/${id}/status`);
        await status().expect(204);
        await calls.post('/account/deletion');
        await status().expect(410);
        await letDaysPass(29);
        await status().expect(410);
    });

    it("removes all that is the account's within 30 days", async () => {
        const [leaver, stayer] = [await backend.signUp(), await backend.signUp()];
        const receipt = backend.appStore.sell('gb.25k.ny20', { appAccountToken: leaver.id });
        await leaver.calls.post('/maps/purchases').send(receipt).expect(200);
        await push(leaver, writeOf(aRoute()), writeOf(aTrack()), writeOf(aWaypoint()));
        await push(stayer, writeOf(aRoute()));
        await leaver.calls.post('/account/deletion');

        await letDaysPass(1);
        expect(await tablesThatMention(leaver)).toEqual(
            expect.arrayContaining(['users', 'purchases', 'routes', 'tracks', 'waypoints']),
        );
        await letDaysPass(28);
        expect(await tablesThatMention(leaver)).toEqual([]);
        expect((await pull(stayer)).changes).toHaveLength(1);
    });
});
