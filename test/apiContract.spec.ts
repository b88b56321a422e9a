// One suite for the real server and for its in-memory fake, so that the fake cannot drift.
import { PUSH_MAX_WRITES } from '@hachure/core';
import { randomUUID } from 'node:crypto';
import { FakeApi } from './fakes/FakeApi';
import { until } from './support/until';
import { newRoute, newTrack, newWaypoint } from './support/walks';
import { realWorld } from './support/world';

const world = realWorld();

const SERVERS = {
    'the real server': async () => ({
        api: (await world.phone()).api,
        publish: (sheet) => world.backend.publish(sheet.path),
        sell: (id) => world.backend.appStore.sell(id),
        mailedCode: (email) =>
            /\d{8}/.exec(
                world.backend.mailbox.newestFirst.find(({ to }) => to === email)?.text,
            )?.[0],
    }),
    'the fake': async () => {
        const api = new FakeApi();
        return {
            api,
            publish: (sheet) => api.publish(sheet.manifest),
            sell: (id) => api.sell(id),
            mailedCode: api.mailedCode,
        };
    },
};

function write({ kind, record }, changes = {}, base_version = null) {
    return {
        kind,
        record: {
            id: randomUUID(),
            updated_at: '2027-01-04T09:00:00.000Z',
            deleted: false,
            ...record,
            ...changes,
        },
        write_id: randomUUID(),
        base_version,
    };
}
const refusal = (call: Promise<unknown>) =>
    call.then(
        () => 'no refusal',
        (error) => error.code,
    );

describe.each(Object.entries(SERVERS))('%s', (_, open) => {
    let server, api, credentials, token;
    const stranger = async () =>
        (await api.signUp({ ...credentials, email: `${randomUUID()}@example.com` })).token;

    beforeEach(async () => {
        ({ api } = server = await open());
        credentials = { email: `${randomUUID()}@example.com`, password: 'over the hills' };
        ({ token } = await api.signUp(credentials));
    });

    test('signs in whatever the case and spaces, and signs out', async () => {
        const again = await api.signIn({
            ...credentials,
            email: ` ${credentials.email.toUpperCase()} `,
        });
        expect(await refusal(api.signIn({ ...credentials, password: 'far away' }))).toBe(
            'wrong_credentials',
        );
        expect(await refusal(api.signUp(credentials))).toBe('email_taken');
        await api.signOut(token);
        expect([await refusal(api.account(token)), await api.account(again.token)]).toEqual([
            'signed_out',
            again.user,
        ]);
    });

    test('a reset code works once, and ends other sessions', async () => {
        await api.requestReset('nobody@example.com');
        await api.requestReset(credentials.email);
        const reset = {
            email: credentials.email,
            code: await until(() => server.mailedCode(credentials.email)),
            password: 'and far away',
        };
        await api.confirmReset(reset);
        expect([await refusal(api.confirmReset(reset)), await refusal(api.account(token))]).toEqual(
            ['bad_reset_code', 'signed_out'],
        );
    });

    test('sells a map once, to one account, and makes its landmarks searchable', async () => {
        const sheet = await world.write({
            landmarks: [{ name: 'Test Pike', kind: 'summit', lat: 54.45, lon: -3.2 }],
        });
        const { id } = sheet.manifest;
        await server.publish(sheet);
        const { etag, products } = await api.catalogue(null);
        expect([await api.catalogue(etag), await refusal(api.manifest(token, id))]).toEqual([
            null,
            'not_owned',
        ]);

        const receipt = await server.sell(id);
        expect(await refusal(api.redeem(token, { ...receipt, proof: 'forged' }))).toBe(
            'receipt_refused',
        );
        const granted = await api.redeem(token, receipt);
        expect(await api.redeem(token, receipt)).toEqual(granted);
        const owned = await api.entitlements(token, null);
        expect(owned).toMatchObject({ products: [granted.product], collections: [] });
        expect(await api.entitlements(token, owned.etag)).toBeNull();
        expect(await api.offer(token, id)).toEqual({ for_sale: true, owned: true });
        expect([granted.product, await api.manifest(token, id)]).toEqual([
            products[0],
            sheet.manifest,
        ]);
        expect(await refusal(api.redeem(await stranger(), receipt))).toBe('receipt_held');
        expect((await api.places('test pi')).places).toMatchObject([
            { name: 'Test Pike', kind: 'summit' },
        ]);
    });

    test('gives back what was pushed, in order, to its owner only; a repeat changes nothing', async () => {
        const writes = [newRoute('A & <B>'), newTrack('Track', 3), newWaypoint('Cairn')].map(
            (item) => write(item),
        );
        const results = await api.push(token, writes);
        const page = await api.pull(token, null);
        expect(page.changes).toEqual(
            writes.map(({ base_version, ...sent }, index) => ({
                ...sent,
                version: results[index].version,
            })),
        );
        expect(await api.push(token, writes)).toEqual(results);
        expect(await api.pull(token, page.cursor)).toEqual({
            changes: [],
            cursor: page.cursor,
            more: false,
        });
        expect((await api.pull(await stranger(), null)).changes).toEqual([]);
    });

    test('stores an edit of the current version, disputes a stale one, and refuses a bad one alone', async () => {
        const first = write(newRoute('First'));
        const [{ version }] = await api.push(token, [first]);
        const results = await api.push(token, [
            write(newRoute('')),
            write(first, { deleted: true }, version),
            write(first, { name: 'Stale' }, version),
        ]);
        expect(results).toMatchObject([
            { status: 'refused' },
            { status: 'stored' },
            { status: 'conflict', server: { record: { deleted: true, points: [] } } },
        ]);
        expect(await refusal(api.push(token, Array(PUSH_MAX_WRITES + 1).fill(first)))).toBe(
            'too_large',
        );
    });

    test("leaves a run's own writes out of its pull, and notices a version that it never issued", async () => {
        const run_id = randomUUID();
        const [{ version }] = await api.push(token, [write(newWaypoint('Cairn'))], { run_id });
        const page = await api.pull(token, null, { run_id, newest_version: version });
        expect(page).toEqual({ changes: [], cursor: version, more: false });
        await expect(
            api.pull(token, null, { newest_version: '2999-01-01T00:00:00.000Z' }),
        ).rejects.toMatchObject({
            code: 'server_restored',
            fields: { restored_to: version },
        });
    });

    test('refuses every call once deletion is requested', async () => {
        const { id } = await api.account(token);
        await api.accountStatus(id);
        expect((await api.requestDeletion(token)).deletion_requested_at).not.toBeNull();
        const calls = [
            api.pull(token, null),
            api.push(token, []),
            api.account(token),
            api.signIn(credentials),
            api.accountStatus(id),
        ];
        expect(await Promise.all(calls.map(refusal))).toEqual(
            calls.map(() => 'deletion_requested'),
        );
    });
});
