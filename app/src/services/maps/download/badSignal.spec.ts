import { ThrottledLink } from '../../../../../test/support/ThrottledLink';
import { filesOf, filesOn, realWorld, reaches, statusOn } from '../../../../../test/support/world';
import { settingsChanged } from '../../../reducer/settings.reducer';
import { watch } from '../../../store/store';
import { waitToRetry } from './waitToRetry';

/** About 21 MB, in parts of up to 4 MB, as a real sheet is. */
const REAL_SIZE = { max_zoom: 15, tileBytes: 68_000 };

const world = realWorld();
let phone, sheet, id, requests;

const held = () => phone.state.installs.maps[id];
const download = (options?) => phone.app.myMaps.download([sheet.product], options);
const sum = (field) => requests.reduce((total, request) => total + request[field], 0);

async function begin(recipe?) {
    phone = await (await world.phone()).start();
    await phone.signUp();
    phone.app.store.dispatch(settingsChanged({ wifi_only: false }));
    sheet = await world.give(phone, recipe);
    id = sheet.id;
    requests = [];
    const { download: real } = phone.files;
    phone.files.download = (request) => {
        const [first, last] = request.headers.Range.match(/\d+/g);
        const others = requests.filter(({ ended }) => !ended).length;
        const seen = { askedBytes: last - first + 1, receivedBytes: 0, others, ended: false };
        requests.push(seen);
        const onProgress = (bytes) => request.onProgress((seen.receivedBytes = bytes));
        return real({ ...request, onProgress }).finally(() => (seen.ended = true));
    };
}

test.each([
    ['a pause', () => phone.app.myMaps.pause(id), 'paused'],
    ['a change of network', () => phone.connect('mobile'), 'mobile_data'],
    ['a kill', () => phone.kill().then(() => (phone.connect('offline'), phone.start())), 'offline'],
])('after %s at 12 MB it shows 12 MB, and fetches only the rest', async (_, interrupt, status) => {
    await begin(REAL_SIZE);
    let [hung, keptCount] = [0, 0];
    const { replace } = phone.files;
    phone.files.replace = (from, to) =>
        replace(from, to).then(() => to.includes('/ranges/') && keptCount++);
    phone.proxy.faultFor = () => (sum('receivedBytes') > 12e6 && ++hung ? 'hang' : undefined);
    await download();
    await phone.until(() => hung > 0 && requests.length === hung + keptCount);
    await interrupt();
    await reaches(phone, id, status);
    expect(held().bytes_done).toBeGreaterThan(12e6);

    phone.proxy.faultFor = () => undefined;
    phone.connect('wifi');
    await download();
    await reaches(phone, id, 'installed');
    expect(sum('receivedBytes')).toBe(sheet.manifest.size_bytes);
    expect(filesOn(phone)).toEqual(filesOf(sheet));
});

test('mobile data that drops after every 6 MB costs under 15% more, and asks nothing', async () => {
    await begin(REAL_SIZE);
    const link = new ThrottledLink(world.backend.apiUrl, 20e6, 0);
    const linkUrl = await link.listen();
    let drops = 0;
    link.onDelivered = () => {
        if (link.deliveredBytes < 6e6 * (drops + 1)) return;
        drops++;
        [false, true].forEach((isUp) => link.setUp(isUp));
    };
    const { download: direct } = phone.files;
    phone.files.download = (request) =>
        direct({ ...request, url: request.url.replace(/^http:..[^/]+/, linkUrl) });
    phone.connect('mobile');
    await download({ mobileDataAgreed: true });
    await reaches(phone, id, 'installed').finally(() => link.close());
    expect(drops).toBe(3);
    expect(link.deliveredBytes / sheet.manifest.size_bytes).toBeLessThan(1.15);
});

test('on a worse link it asks again before it is 15% over, restarts or not', async () => {
    await begin({ tileBytes: 20_000 });
    phone.proxy.faultFor = ({ headers }) =>
        headers.range && requests.length % 2 ? 'drop' : undefined;
    phone.connect('mobile');
    await download({ mobileDataAgreed: true });
    await phone.until(() => sum('receivedBytes') > sheet.manifest.size_bytes / 2);
    await phone.restart();
    await reaches(phone, id, 'mobile_data');
    await phone.restart();
    expect([statusOn(phone, id), held().problem]).toEqual(['mobile_data', 'mobile_data_spent']);
    expect(sum('receivedBytes') / sheet.manifest.size_bytes).toBeLessThan(1.15);

    phone.proxy.faultFor = () => undefined;
    await download({ mobileDataAgreed: true });
    await reaches(phone, id, 'installed');
});

test('after a failure it makes one short request, and is soon back to four long ones', async () => {
    await begin(REAL_SIZE);
    let manifests = 0;
    phone.proxy.faultFor = ({ url }) => {
        if (!url.includes('manifest')) return manifests === 1 ? 'drop' : undefined;
        manifests++;
        requests = [];
    };
    await download();
    await reaches(phone, id, 'installed');
    expect(requests.slice(0, 2)).toMatchObject([{ askedBytes: 16_000 }, { others: 0 }]);
    expect(requests.some(({ others, askedBytes }) => others === 3 && askedBytes > 200_000)).toBe(
        true,
    );
});

test('hidden, with every timer stopped as on Android, it finishes even through a failure', async () => {
    await begin(REAL_SIZE);
    const installed = new Promise((resolve) =>
        watch(phone.app.store, () => held()?.version > 0, resolve),
    );
    let timers;
    let served = 0;
    phone.proxy.faultFor = () => {
        if (++served === 5) {
            timers = jest.spyOn(globalThis, 'setTimeout').mockReturnValue({ unref() {} });
            phone.setForeground(false);
        }
        return served === 10 ? 'drop' : undefined;
    };
    await download();
    await installed;
    timers.mockRestore();
    phone.setForeground(true);
    expect(filesOn(phone)).toEqual(filesOf(sheet));
});

test('a hidden browser tab waits on its timer, and does not spin', async () => {
    await begin();
    phone.setForeground(false);
    const current = jest.spyOn(phone.app.device.network, 'current');
    const device = { ...phone.app.device, desktop: {} };
    const waiting = waitToRetry({ ...phone.app, device }, 20, new AbortController().signal);
    phone.clock.advance(20);
    await waiting;
    expect(current).not.toHaveBeenCalled();
});

test('hidden, it outlasts a long outage as it does in view', async () => {
    await begin();
    phone.app.device.network.current = async () => ((phone.clock.offsetMs += 100), 'wifi');
    phone.setForeground(false);
    phone.proxy.faultFor = () => (phone.clock.offsetMs < 8000 ? 'drop' : undefined);
    await download();
    await phone.until(() => held().version || held().problem);
    expect(held().state).toBe('installed');
    phone.setForeground(true);
});

test('retries that bring nothing are charged as mobile data too', async () => {
    await begin({ tileBytes: 100 });
    phone.proxy.faultFor = ({ headers }) => (headers.range ? 500 : undefined);
    phone.connect('mobile');
    await download({ mobileDataAgreed: true });
    await phone.until(() => held().problem);
    expect(held().problem).toBe('mobile_data_spent');
});
