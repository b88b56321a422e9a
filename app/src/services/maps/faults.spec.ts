import fc from 'fast-check';
import { filesOf, filesOn, realWorld, statusOn } from '../../../../test/support/world';
import { watch } from '../../store/store';

const world = realWorld();
const RUNS = 200;
const RUNS_PER_ACCOUNT = 20;
const NETWORK_FAULTS = ['drop', 'flip', 'ignore_range', 'portal', 401, 416, 500, 503];
/** Far enough from each run's own sheet to share its folder, and in the same columns of tiles. */
const NEIGHBOUR = { bbox: [-3.2, 54.75, -3.16, 54.77] };
// Edition 2 redraws every third column, and loses one row. In half the runs it loses its deepest
// zoom too, and so has to leave the shared folder.
const REVISION = {
    version: 2,
    revised: (name) => name.split('/')[2] % 3 === 0,
    leftOut: (name) => /^tiles\/13\/\d+\/\d+0$/.test(name),
};

const plans = fc.sample(
    fc.array(
        fc.record({
            fault: fc.constantFrom(
                ...NETWORK_FAULTS,
                'kill',
                'kill',
                'kill',
                'full_disk',
                'full_disk',
                'new_edition',
                'new_edition',
            ),
            atRequest: fc.integer({ min: 1, max: 16 }),
            extent: fc.integer({ min: 1, max: 40 }),
        }),
        { minLength: 1, maxLength: 4 },
    ),
    { seed: 20270107, numRuns: RUNS, unbiased: true },
);

/** Fails writes, and reports no space, from some writes on until it is lifted. */
function fillDisk(phone, writesLeft: number) {
    const { write, space, download } = phone.files;
    const failing =
        (work) =>
        (...values) =>
            --writesLeft < 0 ? Promise.reject(new Error('ENOSPC')) : work(...values);
    Object.assign(phone.files, {
        write: failing(write),
        download: failing(download),
        space: async () => (writesLeft < 0 ? { freeBytes: 0, totalBytes: 1 } : space()),
    });
    return () => Object.assign(phone.files, { write, space, download });
}

/** Notes any part that is asked for while the database already records it. */
function watchForRefetches(phone, packages) {
    const refetched = [];
    const { download } = phone.files;
    phone.files.download = async (request) => {
        const { manifest } = packages().find(
            ({ manifest }) => request.url === phone.api.urlOf(manifest, 'download'),
        );
        const firstByte = Number(/\d+/.exec(request.headers.Range));
        const part = manifest.parts.findLast(({ offset_bytes }) => offset_bytes <= firstByte);
        if (phone.query('SELECT 1 FROM map_parts WHERE sha256 = ?', part.sha256).length > 0)
            refetched.push(part.id);
        return download(request);
    };
    return refetched;
}

async function endure(plan, grant, neighbour, struck: Set<unknown>) {
    const phone = await (await world.phone()).start();
    await phone.app.session.begin(grant);
    const { collection, sheets: editions } = await world.giveCollection(phone, [{}]);
    const { catalogue, collections } = world.backend.operator;
    await collections.addSheets(collection.id, await catalogue.list([neighbour.id]));
    await phone.until(async () => {
        await phone.app.entitlements.refresh('asked');
        return phone.state.shop.ownedCollections[collection.id]?.sheet_ids.length === 2;
    });
    const [{ id }] = editions;
    const isOdd = (field: string) => plan[0][field] % 2 === 1;
    const ids = isOdd('extent') ? [id, neighbour.id] : [neighbour.id, id];
    const products = ids.map((each) => phone.state.shop.owned[each]);
    const refetched = watchForRefetches(phone, () => [neighbour, ...editions]);
    const held = () => ids.map((each) => phone.state.installs.maps[each]);
    let neighbourDamaged = false;
    const watchMaps = () =>
        watch(
            phone.app.store,
            (state) => state.installs.maps,
            () => {
                const [first, second] = held();
                neighbourDamaged ||= Boolean(phone.state.installs.maps[neighbour.id]?.damaged);
                if (first?.shared_folder && first.shared_folder === second?.shared_folder)
                    struck.add('sharing');
                if (first?.moving_tiles || second?.moving_tiles) struck.add('moving');
            },
        );
    watchMaps();
    let requests = 0;
    let publishing, liftFullDisk;

    phone.proxy.faultFor = async ({ url }) => {
        if (!ids.some((each) => url.includes(`/${each}/`))) return;
        const serial = ++requests;
        for (const { fault, extent } of plan.filter(({ atRequest }) => atRequest === serial)) {
            struck.add(fault);
            if (fault === 'kill') phone.life.callsLeft = extent * 3;
            if (fault === 'full_disk') liftFullDisk ??= fillDisk(phone, extent);
            if (fault === 'new_edition')
                publishing ??= world
                    .write({ id, ...REVISION, max_zoom: isOdd('atRequest') ? 13 : 14 })
                    .then((next) => editions.push(next) && world.backend.publish(next.path));
        }
        await publishing;
        return plan.find(
            ({ fault, atRequest, extent }) =>
                NETWORK_FAULTS.includes(fault) &&
                serial >= atRequest &&
                serial < atRequest + extent,
        )?.fault;
    };

    // As a user would: reopen the app, sign in again, clear some space, tap Retry or Update.
    const isDead = () => phone.life.signal.aborted;
    const unlessKilled = (work) => {
        let done = false;
        void work.finally(() => (done = true));
        return phone.until(() => done || isDead());
    };
    async function reopen() {
        await phone.kill();
        const starting = phone.start();
        watchMaps();
        await unlessKilled(starting);
    }
    do {
        if (isDead()) {
            await reopen();
        } else if (phone.state.account.expired) await unlessKilled(phone.app.session.begin(grant));
        else {
            liftFullDisk?.();
            await unlessKilled(phone.app.myMaps.download(products).catch(() => undefined));
        }
        await phone.until(
            () =>
                isDead() ||
                ids.every((each) =>
                    ['installed', 'outdated', 'failed', 'signed_out'].includes(
                        statusOn(phone, each),
                    ),
                ),
        );
    } while (
        isDead() ||
        held().some((map) => map.state !== 'installed') ||
        phone.state.installs.maps[id].version < editions.length
    );

    const packages = ids.map((each) => (each === id ? editions.at(-1) : neighbour));
    const installed = filesOn(phone);

    liftFullDisk?.();
    if (plan.some(({ fault }) => fault === 'kill')) phone.life.callsLeft = 3 + plan[0].extent * 2;
    while (isDead() || held()[0])
        await (isDead() ? reopen() : unlessKilled(phone.app.myMaps.delete(ids[0])));

    expect({ plan, installed, afterDeleting: filesOn(phone), refetched, neighbourDamaged }).toEqual(
        {
            plan,
            installed: { ...filesOf(packages[0]), ...filesOf(packages[1]) },
            afterDeleting: filesOf(packages[1]),
            refetched: [],
            neighbourDamaged: false,
        },
    );
    await world.dropPhones();
}

test(`${RUNS} collections beset by faults each install exactly, fetch no recorded part twice, and lose only the sheet that is deleted`, async () => {
    const neighbour = await world.publish(NEIGHBOUR);
    const struck = new Set();
    for (let run = 0; run < RUNS; run += RUNS_PER_ACCOUNT) {
        const { token, calls } = await world.backend.signUp();
        const grant = { token, user: (await calls.get('/account')).body };
        for (const plan of plans.slice(run, run + RUNS_PER_ACCOUNT))
            await endure(plan, grant, neighbour, struck);
    }
    expect(struck).toEqual(
        new Set([...NETWORK_FAULTS, 'kill', 'full_disk', 'new_edition', 'sharing', 'moving']),
    );
}, 1_800_000);
