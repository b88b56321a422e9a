import { GZIPPED_JSON_TYPE, PUSH_MAX_BYTES, PUSH_MAX_WRITES } from '@hachure/core';
import { gzipSync } from 'node:zlib';
import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';
import { aRoute, aTrack, aWaypoint, pull, push, writeOf } from '../../../dev/server/specRecords';

let backend: SpecBackend;
let user: SpecUser;
beforeAll(async () => (backend = await startSpecBackend()));
beforeEach(async () => (user = await backend.signUp()));
afterAll(() => backend.close());

const statuses = (results) => results.map(({ status }) => status);

describe.each([
    ['route', aRoute, { points: [] }],
    ['track', aTrack, { segments: [] }],
    ['waypoint', aWaypoint, {}],
])('pushing a %s', (_, make, emptied) => {
    it('stores it as sent, and a repeat changes nothing', async () => {
        const write = writeOf(
            make({ name: `'); DROP TABLE routes; -- :id $1 ${'🥾'.repeat(27)}` }),
        );
        const [result] = await push(user, write);
        expect(await push(user, write)).toEqual([result]);
        const { base_version, ...copy } = write;
        expect((await pull(user)).changes).toEqual([{ ...copy, version: result.version }]);
    });

    it('takes an edit of the current version, whatever its clock says', async () => {
        const item = make();
        const [{ version }] = await push(user, writeOf(item));
        const edit = writeOf(item, version, {
            name: 'Edited',
            updated_at: '1999-01-01T00:00:00.000Z',
        });
        const repeats = await Promise.all([push(user, edit), push(user, edit)]);
        expect(statuses(repeats.flat())).toEqual(['stored', 'stored']);
        expect((await pull(user, version)).changes).toMatchObject([{ record: edit.record }]);
    });

    it('lets one of two edits win, and shows it to the other', async () => {
        const item = make();
        const [{ version }] = await push(user, writeOf(item));
        const edits = ['Mine', 'Yours'].map((name) => push(user, writeOf(item, version, { name })));
        const results = (await Promise.all(edits)).flat();
        expect(statuses(results).sort()).toEqual(['conflict', 'stored']);
        expect(results.flatMap(({ server }) => server ?? [])).toEqual((await pull(user)).changes);
    });

    it('keeps a tombstone, which an old copy cannot overwrite', async () => {
        const item = make();
        const [{ version }] = await push(user, writeOf(item));
        await push(user, writeOf(item, version, { deleted: true }));
        const conflict = { server: { record: { ...item.record, ...emptied, deleted: true } } };
        expect(await push(user, writeOf(item, version), writeOf(item))).toMatchObject([
            conflict,
            conflict,
        ]);
    });

    it("never reads or changes another user's, even by its id and version", async () => {
        const [item, other] = [make(), await backend.signUp()];
        const [{ version }] = await push(user, writeOf(item));
        const before = await pull(user);
        expect((await pull(other)).changes).toEqual([]);

        const edits = { name: 'Taken', deleted: true, user_id: user.id };
        const results = await push(
            other,
            writeOf(item, version, edits),
            writeOf(item, null, edits),
        );
        expect(results).toMatchObject([
            { status: 'stored' },
            { server: { record: { name: 'Taken' } } },
        ]);
        expect(await pull(user)).toEqual(before);
    });
});

describe('a push', () => {
    it.each([
        ['A name has 1 to 60 characters (record.name)', aRoute({ name: '' })],
        ['A name has 1 to 60', aRoute({ name: 'x'.repeat(61) })],
        ['A name has', aRoute({ name: 'a\0b' })],
        ['at most 2000 points', aRoute({}, 2001)],
        ['Each stop has', aRoute({ stops: [{ index: 0 }] })],
        ['record.lat', aWaypoint({ lat: 91 })],
        ['record.id', aWaypoint({ id: 'seven' })],
        ['ISO 8601', aTrack({ started_at: '2026-02-30T00:00:00Z' })],
        ['year', aTrack({ started_at: '0000-01-01T00:00:00Z' })],
        ['UTC', aTrack({ started_at: '2026-01-01T00:00:00+23:00' })],
        ['record.segments', aTrack({ segments: [[{ lat: 54 }]] })],
    ])('refuses one record with "%s" and stores the rest', async (reason, bad) => {
        const results = await push(
            user,
            writeOf(aRoute({}, 2000)),
            writeOf(bad),
            writeOf(aTrack()),
        );
        expect(statuses(results)).toEqual(['stored', 'refused', 'stored']);
        expect(results[1].message).toContain(reason);
    });

    it.each([
        ['invalid', {}],
        ['invalid', { writes: [null] }],
        ['too_large', { writes: Array(PUSH_MAX_WRITES + 1).fill(writeOf(aWaypoint())) }],
    ])('is refused whole as %s', async (code, body) => {
        expect((await user.calls.post('/sync/push').send(body)).body.code).toBe(code);
        expect((await pull(user)).changes).toEqual([]);
    });

    it.each([
        [{ 'Content-Type': GZIPPED_JSON_TYPE }],
        [{ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' }],
    ])('may be gzipped, as %j, within the same limits', async (headers) => {
        const send = async (bytes: Buffer) =>
            (
                await user.calls
                    .post('/sync/push')
                    .set(headers)
                    .serialize(() => bytes)
                    .send({})
            ).body;
        const gzipped = gzipSync(JSON.stringify({ writes: [writeOf(aTrack({}, 30_000))] }));
        expect(statuses((await send(gzipped)).results)).toEqual(['stored']);
        expect((await send(gzipped.subarray(0, -100))).code).toBe('invalid');
        expect((await send(gzipSync('{"writes": ['))).code).toBe('invalid');
        expect((await send(gzipSync(Buffer.alloc(PUSH_MAX_BYTES + 1, ' ')))).code).toBe(
            'too_large',
        );
        expect((await send(gzipSync(`[${'{},'.repeat(3e6)}{}]`))).code).toBe('too_large');
    });

    it('sends only the conflicting copies that fit a reply, and has the rest sent again', async () => {
        const tracks = Array.from({ length: 4 }, () => aTrack({}, 4000));
        await push(user, ...tracks.map((track) => writeOf(track)));
        const stale = tracks.map((track) => writeOf(track, null, { deleted: true, segments: [] }));
        const retry = { status: 'refused', retry: true };
        expect(await push(user, ...stale, writeOf(aWaypoint()))).toMatchObject([
            { status: 'conflict' },
            { status: 'conflict' },
            retry,
            retry,
            { status: 'stored' },
        ]);
        expect(statuses(await push(user, ...stale.slice(2)))).toEqual(['conflict', 'conflict']);
    });

    it("keeps a route's stops through a write that has none, until it is deleted", async () => {
        const stops = [{ index: 0, lat: 54.4, lon: -3.2, leg: 'walk', name: 'Seathwaite' }];
        const route = aRoute();
        async function write(base: string | null, edits: object) {
            await push(user, writeOf(route, base, edits));
            return (await pull(user)).changes[0];
        }
        const planned = await write(null, { stops, ascent_partial: true });
        const renamed = await write(planned.version, { name: 'Renamed' });
        expect(renamed.record).toMatchObject({ name: 'Renamed', stops, ascent_partial: true });
        expect((await write(renamed.version, { deleted: true })).record).not.toHaveProperty(
            'stops',
        );
    });

    it("answers 507 past the account's quota, which a deletion frees", async () => {
        await backend.sql('UPDATE users SET quota_bytes = 15000 WHERE id = $1', user.id);
        const [first, second] = [aTrack({}, 100), writeOf(aTrack({}, 100))];
        const [{ version }] = await push(user, writeOf(first));
        const writes = [second, writeOf(first, version, { deleted: true })];
        const { body } = await user.calls.post('/sync/push').send({ writes }).expect(507);
        expect(body).toEqual({
            code: 'storage_full',
            message: expect.stringMatching('account is full'),
        });
        expect(statuses(await push(user, ...writes))).toEqual(['stored', 'stored']);
        expect(statuses(await push(await backend.signUp(), writeOf(first), second))).toEqual([
            'stored',
            'stored',
        ]);
    });

    it("answers 507 when PostgreSQL's disk is full", async () => {
        await backend.sql(`CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN RAISE disk_full; END'`);
        await backend.sql(
            'CREATE TRIGGER no_room BEFORE INSERT ON routes EXECUTE FUNCTION no_room()',
        );
        const answer = await user.calls.post('/sync/push').send({ writes: [writeOf(aRoute())] });
        await backend.sql('DROP FUNCTION no_room CASCADE');
        expect([answer.status, answer.body.code]).toEqual([507, 'storage_full']);
    });
});
