import {
    closeSync,
    existsSync,
    openSync,
    readFileSync,
    statSync,
    truncateSync,
    writeSync,
} from 'node:fs';
import { fakePhones } from '../../../test/support/fakePhones';
import { noise } from '../../../test/support/packages';
import { newRoute, newTrack } from '../../../test/support/walks';

const PAGE_BYTES = 4096;
const { newPhone } = fakePhones();

function overwrite(path: string, offsetBytes: number, bytes: Uint8Array) {
    const file = openSync(path, 'r+');
    writeSync(file, bytes, 0, bytes.length, offsetBytes);
    closeSync(file);
}

/** A phone that was closed with these tracks on it. */
async function closedPhone(trackCount = 30) {
    const phone = await newPhone();
    const tracks = Array.from({ length: trackCount }, (_, day) =>
        newTrack(`Walk ${day}`, 20, Date.UTC(2026, 0, 1 + day)),
    );
    const ids = await phone.app.library.add(tracks);
    await phone.kill();

    async function wholeTrackCount() {
        let count = 0;
        for (const [index, id] of ids.entries()) {
            const opened = await phone.app.library.open(id).catch(() => null);
            const segments = JSON.stringify(opened?.item?.record.segments);
            count += Number(segments === JSON.stringify(tracks[index].record.segments));
        }
        return count;
    }
    return { phone, tracks, path: `${phone.folder}/hachure.db`, wholeTrackCount };
}

test('a zeroed header loses nothing, and the user is told once, even after a restart', async () => {
    const { phone, path, wholeTrackCount } = await closedPhone();
    overwrite(path, 0, new Uint8Array(100));

    await phone.start();
    await phone.restart();

    expect([await wholeTrackCount(), phone.state.device.databaseRepair]).toEqual([30, 'whole']);
    expect(existsSync(`${phone.folder}/hachure.damaged.db`)).toBe(true);
    expect(await phone.app.log.read()).toMatch(/^[^\n]*file is not a database/);
});

test('a file that is 4 kB short loses only what that page held', async () => {
    const { phone, path, wholeTrackCount } = await closedPhone();
    truncateSync(path, statSync(path).size - PAGE_BYTES);

    await phone.start();

    expect(phone.state.device.databaseRepair).toBe('partial');
    expect(await wholeTrackCount()).toBeGreaterThanOrEqual(28);
});

test('damage in the middle is repaired when it is met, and the rows after it are saved', async () => {
    const { phone, path, tracks, wholeTrackCount } = await closedPhone(200);
    const offsetBytes = readFileSync(path).indexOf(`${tracks[100].record.segments[0][5].t}`);
    overwrite(path, offsetBytes - (offsetBytes % PAGE_BYTES), noise('page', PAGE_BYTES));

    await phone.start();

    expect(await wholeTrackCount()).toBe(198);
    expect(phone.state.device.databaseRepair).toBe('partial');
    expect(phone.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test('a file that is all noise gives an empty library that works', async () => {
    const { phone, path, wholeTrackCount } = await closedPhone();
    overwrite(path, 0, noise('file', statSync(path).size));

    await phone.start();
    const [id] = await phone.app.library.add([newRoute('Afresh')]);

    expect([await wholeTrackCount(), phone.state.device.databaseRepair]).toEqual([0, 'partial']);
    expect((await phone.app.library.open(id)).item.record.name).toBe('Afresh');
});

test('a repair that is killed at any point is finished at the next launch', async () => {
    for (let calls = 1; calls < 100; calls += 4) {
        const { phone, path, wholeTrackCount } = await closedPhone(3);
        overwrite(path, 0, new Uint8Array(100));
        phone.build().life.callsLeft = calls;
        let started = false;
        void phone.app.startup.load().then(() => (started = true));
        await phone.until(() => started || phone.life.signal.aborted);

        await phone.restart();

        expect([calls, await wholeTrackCount()]).toEqual([calls, 3]);
    }
});
