import fc from 'fast-check';
import { filesOf, filesOn, realWorld, statusOn } from '../../../../test/support/world';

const world = realWorld();
const RUNS = 200;
const NETWORK_FAULTS = ['drop', 'flip', 'ignore_range', 'portal', 401, 416, 500, 503];
// Edition 2 redraws every third column, and loses its deepest zoom and one row of the next.
const REVISION = {
    version: 2,
    max_zoom: 13,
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
            atRequest: fc.integer({ min: 1, max: 9 }),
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
function watchForRefetches(phone, editions) {
    const refetched = [];
    const { download } = phone.files;
    phone.files.download = async (request) => {
        const { manifest } = editions[Number(/version=(\d+)/.exec(request.url)[1]) - 1];
        const part = manifest.parts.find(({ offset_bytes }) =>
            request.headers.Range.startsWith(`bytes=${offset_bytes}-`),
        );
        if (phone.query('SELECT 1 FROM map_parts WHERE sha256 = ?', part.sha256).length > 0)
            refetched.push(part.id);
        return download(request);
    };
    return refetched;
}

async function endure(plan, grant, struck: Set<unknown>) {
    const phone = await (await world.phone()).start();
    await phone.app.session.begin(grant);
    const { id, product, ...first } = await world.give(phone);
    const editions = [first];
    const refetched = watchForRefetches(phone, editions);
    let requests = 0;
    let publishing, liftFullDisk;

    phone.proxy.faultFor = async ({ url }) => {
        if (!url.includes(id)) return;
        const serial = ++requests;
        for (const { fault, extent } of plan.filter(({ atRequest }) => atRequest === serial)) {
            struck.add(fault);
            if (fault === 'kill') phone.life.callsLeft = extent * 3;
            if (fault === 'full_disk') liftFullDisk ??= fillDisk(phone, extent);
            if (fault === 'new_edition')
                publishing ??= world
                    .write({ id, ...REVISION })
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
    do {
        if (isDead()) {
            await phone.kill();
            await unlessKilled(phone.start());
        } else if (phone.state.account.expired) await unlessKilled(phone.app.session.begin(grant));
        else {
            liftFullDisk?.();
            await unlessKilled(phone.app.myMaps.download([product]).catch(() => undefined));
        }
        await phone.until(
            () =>
                isDead() ||
                ['installed', 'outdated', 'failed', 'signed_out'].includes(statusOn(phone, id)),
        );
    } while (
        isDead() ||
        phone.state.installs.maps[id].state !== 'installed' ||
        phone.state.installs.maps[id].version < editions.length
    );

    expect({ plan, files: filesOn(phone), refetched }).toEqual({
        plan,
        files: filesOf(editions.at(-1)),
        refetched: [],
    });
    await world.dropPhones();
}

test(`${RUNS} downloads beset by faults each end with exactly the package, and fetch no recorded part twice`, async () => {
    const grant = await (
        await world.phone()
    ).api.signUp({ email: 'faults@example.com', password: 'a long password' });
    const struck = new Set();
    for (const plan of plans) await endure(plan, grant, struck);
    expect(struck).toEqual(new Set([...NETWORK_FAULTS, 'kill', 'full_disk', 'new_edition']));
}, 600_000);
