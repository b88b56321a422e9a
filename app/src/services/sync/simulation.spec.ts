import fc from 'fast-check';
import { FakeApi } from '../../../../test/fakes/FakeApi';
import { scratchFolders } from '../../../../test/support/scratch';
import { TestPhone } from '../../../../test/support/TestPhone';
import { newRoute, newTrack, newWaypoint } from '../../../../test/support/walks';
import { realWorld } from '../../../../test/support/world';

const world = realWorld();
const scratch = scratchFolders();
const CLOCK_ERRORS_MS = [0, -3 * 365 * 86_400_000, 40 * 86_400_000];
const NEW_ITEMS = [newRoute, newWaypoint, (name) => newTrack(name, 2)];

const step = fc.record({
    device: fc.nat(2),
    act: fc.constantFrom(
        'add',
        'edit',
        'edit',
        'edit',
        'delete',
        'choose',
        'sync',
        'sync',
        'sync',
        'lose_reply',
        'kill',
        'edit_during_sync',
    ),
    pick: fc.nat(29),
});
const histories = (numRuns: number, seed: number) =>
    fc.sample(fc.array(step, { minLength: 12, maxLength: 24 }), { numRuns, seed, unbiased: true });

/**
 * Every edit gives its record a new name, and the test notes which name each one replaced. In the
 * end every device must hold exactly the names that no user edited, deleted or chose against.
 */
async function play(history, phones: TestPhone[], loseNextReply) {
    const liveNames = new Map<string, string>();
    const seen = { conflicts: 0, kills: 0 };
    let serial = 0;
    const stored = (phone) =>
        phone.query(
            `SELECT id, brief ->> 'name' AS name, sync_state FROM records WHERE NOT deleted ORDER BY key`,
        );
    const sync = (phone) => phone.app.routeSync.run('unasked');

    async function change(phone, pick, deleting = false) {
        const records = stored(phone);
        if (records.length === 0) return;
        const { id, name } = records[pick % records.length];
        liveNames.delete(name);
        if (deleting) return phone.app.library.remove(id);
        liveNames.set(`v${++serial}`, id);
        await phone.app.library.rename(id, `v${serial}`);
    }
    const acts = {
        sync,
        edit: change,
        delete: (phone, pick) => change(phone, pick, true),
        async add(phone, pick) {
            const name = `v${++serial}`;
            liveNames.set(name, (await phone.app.library.add([NEW_ITEMS[pick % 3](name)]))[0]);
        },
        async choose(phone, pick) {
            for (const mine of await phone.app.library.conflicts()) {
                const theirs = (await phone.app.library.conflictCopy(mine)).record;
                const [kept, dropped] = pick % 2 ? [mine, theirs] : [theirs, mine];
                if (!dropped.deleted) liveNames.delete(dropped.name);
                if (kept === mine && !mine.deleted) liveNames.set(mine.name, mine.id);
                await phone.app.routeSync.resolveConflict(
                    mine.id,
                    kept === mine ? 'mine' : 'theirs',
                );
                seen.conflicts++;
            }
        },
        lose_reply: (phone) => (loseNextReply(phone), sync(phone)),
        async kill(phone, pick) {
            phone.life.callsLeft = pick + 1;
            await Promise.race([
                sync(phone),
                new Promise((resolve) => phone.life.signal.addEventListener('abort', resolve)),
            ]);
            seen.kills += Number(phone.life.signal.aborted);
            await phone.kill();
            await phone.build().app.session.load();
        },
        async edit_during_sync(phone, pick) {
            const { push } = phone.api;
            phone.api.push = (...values) => {
                phone.api.push = push;
                return change(phone, pick).then(() => push(...values));
            };
            await sync(phone);
            phone.api.push = push;
        },
    };

    phones.forEach((phone, index) => (phone.build().clock.offsetMs = CLOCK_ERRORS_MS[index]));
    await Promise.all(phones.map((phone) => phone.app.session.load()));
    const credentials = await phones[0].signUp();
    for (const phone of phones.slice(1))
        await phone.app.session.begin(await phone.api.signIn(credentials));
    await acts.add(phones[0], history.length);
    for (const phone of phones) await sync(phone);

    for (const { device, act, pick } of history) await acts[act](phones[device], pick);

    const anyUnsynced = () =>
        phones.some(
            (phone) => phone.query(`SELECT 1 FROM records WHERE sync_state != 'synced'`).length > 0,
        );
    for (let round = 0; round < 10 && anyUnsynced(); round++) {
        for (const phone of phones)
            await sync(phone)
                .then(() => acts.choose(phone, serial + round))
                .then(() => sync(phone));
    }
    const expected = [...liveNames].map(([name, id]) => `${id} ${name} synced`).sort();
    for (const phone of phones) {
        await sync(phone);
        expect({
            history,
            stored: stored(phone)
                .map((record) => Object.values(record).join(' '))
                .sort(),
        }).toEqual({ history, stored: expected });
        await phone.kill();
    }
    return seen;
}

const total = (results, what) => results.reduce((sum, seen) => sum + seen[what], 0);

test('1,000 histories of three devices converge on the fake, losing no edit and reviving no deletion', async () => {
    const results = [];
    for (const history of histories(1000, 7)) {
        const api = Object.assign(new FakeApi(), { pageSize: 2 });
        const loseNextReply = () => (api.faultFor = jest.fn().mockReturnValueOnce('lost_reply'));
        results.push(
            await play(
                history,
                [0, 1, 2].map(() => new TestPhone(scratch(), api)),
                loseNextReply,
            ),
        );
    }
    expect(Math.min(total(results, 'conflicts'), total(results, 'kills'))).toBeGreaterThan(500);
}, 600_000);

test('50 more do so on the real server', async () => {
    const results = [];
    for (const history of histories(50, 8)) {
        const loseNextReply = (phone) =>
            (phone.proxy.faultFor = jest.fn().mockReturnValueOnce('drop'));
        results.push(
            await play(
                history,
                [await world.phone(), await world.phone(), await world.phone()],
                loseNextReply,
            ),
        );
        await world.dropPhones();
    }
    expect(total(results, 'conflicts')).toBeGreaterThan(25);
}, 600_000);
