import { randomUUID } from 'node:crypto';
import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';
import { aRoute, aTrack, aWaypoint, pull, push, writeOf } from '../../../dev/server/specRecords';
import { until } from '../../../test/support/until';

let backend: SpecBackend;
let user: SpecUser;
beforeAll(async () => (backend = await startSpecBackend()));
beforeEach(async () => (user = await backend.signUp()));
afterAll(() => backend.close());

const ADD_WAYPOINTS = `INSERT INTO waypoints (user_id, name, lat, lon)
    SELECT $1, 'Cairn ' || n, 54, -3 FROM generate_series(1, $2) n`;
const WAITING_FOR_A_LOCK = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;

async function pagesAfter(cursor: string | null = null) {
    const pages = [await pull(user, cursor)];
    while (pages.at(-1).more) pages.push(await pull(user, pages.at(-1).cursor));
    return pages;
}
const namesIn = (pages) => pages.map(({ changes }) => changes.map(({ record }) => record.name));

describe('pulling', () => {
    it('keeps the cursor when nothing has changed', async () => {
        expect(await pull(user)).toEqual({ changes: [], cursor: null, more: false });
        const [{ version }] = await push(user, writeOf(aRoute()));
        expect(await pull(user, version)).toEqual({ changes: [], cursor: version, more: false });
        await user.calls.get('/sync/pull?since=yesterday').expect(400);
    });

    it('pages by count, through rows written in the same instant', async () => {
        await backend.sql(ADD_WAYPOINTS, user.id, 1001);
        const names = namesIn(await pagesAfter());
        expect(names.map(({ length }) => length)).toEqual([500, 500, 1]);
        expect(new Set(names.flat()).size).toBe(1001);
    });

    it('gives a 24-hour track a page to itself, point for point', async () => {
        const day = aTrack({ name: 'Round' }, 86_400);
        await push(
            user,
            ...[aWaypoint(), aRoute(), aWaypoint(), day, aTrack()].map((item) => writeOf(item)),
        );
        const pages = await pagesAfter();
        expect(namesIn(pages)).toEqual([['Cairn', 'Corridor', 'Cairn'], ['Round'], ['Ridge']]);
        const [sent, got] = [day, pages[1].changes[0]].map(({ record }) =>
            JSON.stringify(record.segments),
        );
        expect(got === sent).toBe(true);
    });

    it('leaves out what the same run pushed, unless it has been edited since', async () => {
        const run = { run_id: randomUUID() };
        await user.calls
            .post('/sync/push')
            .query(run)
            .send({ writes: [writeOf(aRoute()), writeOf(aTrack())] });
        await push(user, writeOf(aWaypoint()));
        await backend.sql("UPDATE routes SET name = 'Replanned' WHERE user_id = $1", user.id);
        const { body: page } = await user.calls.get('/sync/pull').query(run);
        expect(namesIn([page, await pull(user, page.cursor)])).toEqual([
            ['Cairn', 'Replanned'],
            [],
        ]);
    });

    it('misses nothing behind a slow transaction', async () => {
        let pushed, early;
        await backend.operator.database.transaction(async (slow) => {
            await slow.query(ADD_WAYPOINTS, [user.id, 1]);
            pushed = push(user, writeOf(aRoute()));
            await until(async () => (await backend.sql(WAITING_FOR_A_LOCK)).length);
            early = await pull(user);
        });
        await pushed;
        const pages = [early, ...(await pagesAfter(early.cursor))];
        expect(namesIn(pages).flat()).toEqual(['Cairn 1', 'Corridor']);
    });

    it('misses nothing while 200 clients push at once', async () => {
        const kinds = [aRoute, aTrack, aWaypoint];
        const writes = Array.from({ length: 200 }, (_, n) =>
            writeOf(kinds[n % 3]({ name: `${n}` })),
        );
        let isPushing = true;
        const pushed = Promise.all(writes.map((write) => push(user, write))).finally(
            () => (isPushing = false),
        );
        const pages = [await pull(user)];
        while (isPushing) pages.push(await pull(user, pages.at(-1).cursor));
        await pushed;
        pages.push(await pull(user, pages.at(-1).cursor));
        expect(namesIn(pages).flat().sort()).toEqual(
            writes.map(({ record }) => record.name).sort(),
        );
    });
});

describe('plain SQL', () => {
    it('adds a route and a track that arrive, but no track still being recorded', async () => {
        await backend.sql(
            `INSERT INTO routes (id, user_id, name, points, distance_m, ascent_m, updated_at,
                deleted, sync_state, origin)
             VALUES (gen_random_uuid(), $1, 'Planned', '[{"lat": 54.4, "lon": -3.2}]', 10, NULL,
                '2001-01-01', false, 'synced', 'desktop')`,
            user.id,
        );
        await backend.sql(
            `INSERT INTO tracks (id, user_id, name, started_at, ended_at, state, distance_m,
                moving_s, ascent_m, max_speed_ms, updated_at, deleted, sync_state)
             SELECT gen_random_uuid(), $1, state, now(), NULL, state, 0, 0, NULL, 0, now(), false,
                'synced' FROM unnest(ARRAY['saved', 'recording']) state`,
            user.id,
        );
        expect((await pull(user)).changes).toMatchObject([
            {
                write_id: null,
                record: { origin: 'desktop', points: [{ lat: 54.4, lon: -3.2, ele: null }] },
            },
            { write_id: null, record: { name: 'saved', segments: [] } },
        ]);
    });

    it('makes an edit that arrives, and that a repeated push does not undo', async () => {
        const write = writeOf(aRoute());
        const [{ version }] = await push(user, write);
        await backend.sql("UPDATE routes SET name = 'Replanned' WHERE user_id = $1", user.id);

        const [server] = (await pull(user, version)).changes;
        expect(server).toMatchObject({ write_id: null, record: { name: 'Replanned' } });
        expect(server.record.updated_at > write.record.updated_at).toBe(true);
        expect(await push(user, write)).toMatchObject([{ status: 'conflict', server }]);
    });

    it.each(['[[54.4, -3.2]]', '[{"lat": "54.4", "lon": -3.2}]', '[{"lat": 54.4, "lng": -3.2}]'])(
        'cannot store the points %s, which no phone could draw',
        async (points) => {
            const insert =
                "INSERT INTO routes (user_id, name, points, distance_m) VALUES ($1, 'x', $2, 0)";
            await expect(backend.sql(insert, user.id, points)).rejects.toThrow(
                'every_point_has_lat_and_lon',
            );
        },
    );
});
