import { FakeApi } from '../../../test/fakes/FakeApi';
import { Signal } from '../../../test/fakes/memory';
import { scratchFolders } from '../../../test/support/scratch';
import { TestPhone } from '../../../test/support/TestPhone';
import { settingsChanged } from '../reducer/settings.reducer';
import { UNKNOWN_ERROR } from './errors';

let phone: TestPhone;
const network = new Signal();
const foreground = new Signal();

afterEach(() => {
    phone.app.startup.stop();
    return phone.kill();
});
const scratch = scratchFolders();

beforeEach(() => {
    phone = new TestPhone(scratch(), new FakeApi(), {
        network: { current: async () => 'wifi', watch: network.watch },
        watchForeground: foreground.watch,
    }).build();
});

/** Counts, from now on, every listener to redux and to the device. */
function countListeners() {
    const { store } = phone.app;
    const { subscribe } = store;
    const subscribed = new Set();
    store.subscribe = (listener) => {
        const unsubscribe = subscribe(listener);
        subscribed.add(listener);
        return () => subscribed.delete(listener) && unsubscribe();
    };
    return () => ({
        redux: subscribed.size,
        network: network.listeners.size,
        foreground: foreground.listeners.size,
        gps: phone.gps.foreground.listeners.size,
    });
}

test('a background launch loads the settings, and adds no listener', async () => {
    await phone.preferences.setItem('settings', '{"gps_interval_s":17}');
    const listeners = countListeners();

    await phone.app.startup.load();

    expect(phone.state.settings.gps_interval_s).toBe(17);
    expect(listeners()).toEqual({ redux: 0, network: 0, foreground: 0, gps: 0 });
});

test('trying again after a failed launch listens once, and stopping lets go of all', async () => {
    const { startup, database } = phone.app;
    const listeners = countListeners();
    const failing = jest.spyOn(database, 'all').mockRejectedValue(new Error('Locked'));
    await expect(startup.start()).rejects.toThrow('Locked');
    failing.mockRestore();

    await startup.start();
    await startup.start();
    await startup.settled();
    await phone.until(() => listeners().gps > 0);
    expect(listeners()).toMatchObject({ network: 1, foreground: 1, gps: 1 });

    startup.stop();
    await phone.until(() => listeners().gps === 0);
    expect(listeners()).toEqual({ redux: 0, network: 0, foreground: 0, gps: 0 });
});

test('a service that fails to start stops no other, and is tried again at the next start', async () => {
    const { startup, drafts } = phone.app;
    const start = jest.spyOn(drafts, 'start').mockRejectedValueOnce(new Error('Busy'));
    for (let launches = 0; launches < 3; launches++)
        await startup.start().then(() => startup.settled());
    expect([start.mock.calls.length, network.listeners.size]).toEqual([2, 1]);
});

test('one service can be stopped while the others run', async () => {
    const { startup, store } = phone.app;
    await startup.start();
    await startup.settled();

    startup.stop(['device']);
    store.dispatch(settingsChanged({ hand: 'left' }));

    expect(network.listeners.size).toBe(0);
    expect(await phone.preferences.getItem('settings')).toContain('"hand":"left"');
});

test('unreadable settings give the defaults, and are logged', async () => {
    await phone.preferences.setItem('settings', '{"hand":"le');
    await phone.app.startup.load();
    expect(phone.state.settings.hand).toBe('right');
    expect(await phone.app.log.read()).toContain('Reading stored JSON');
});

test('an unknown error is logged and called unknown, and only a full disk is called full', async () => {
    const { errorMessage, log } = phone.app;
    expect(errorMessage(new TypeError('points is not iterable'))).toBe(UNKNOWN_ERROR);
    expect(await log.read()).toContain('TypeError: points is not iterable');
    expect(errorMessage(new Error('database or disk is full'))).toMatch(/no free space/);
});
