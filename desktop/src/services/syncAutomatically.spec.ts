import { ApiError } from '../../../app/src/ports/Api';
import { fakePhones } from '../../../test/support/fakePhones';
import { newRoute } from '../../../test/support/walks';
import { syncAutomatically } from './syncAutomatically';

const { api, newPhone } = fakePhones();
afterEach(() => jest.restoreAllMocks());

async function signedInDesktop() {
    const desktop = await newPhone();
    await desktop.signUp();
    const timers = [];
    const clock = {
        after: (delayMs, action) => (timers.push({ delayMs, action }), () => timers.pop()),
    };
    syncAutomatically({ ...desktop.app, device: { clock } }, desktop.life.signal);
    /** Runs the sync that is waiting, if one is, and gives how long it waited. */
    async function nextSync() {
        await desktop.app.database.all('SELECT 1');
        const timer = timers.shift();
        await timer?.action();
        return timer?.delayMs;
    }
    return { ...desktop.app, nextSync };
}

test('it syncs once after a burst of edits, and backs off while the server fails', async () => {
    const { library, nextSync } = await signedInDesktop();
    const push = jest.spyOn(api, 'push').mockRejectedValue(new ApiError('server_error'));
    const [id] = await library.add([newRoute('Corridor')]);
    await library.rename(id, 'Corridor Route');
    expect([await nextSync(), await nextSync(), await nextSync()]).toEqual([2000, 4000, 8000]);

    push.mockRestore();
    expect([await nextSync(), await nextSync()]).toEqual([16_000, undefined]);
    expect((await library.summary(id)).sync_state).toBe('synced');
});

test('once a sync by hand has worked, the next edit does not wait out the back-off', async () => {
    const { library, routeSync, nextSync } = await signedInDesktop();
    const push = jest.spyOn(api, 'push').mockRejectedValue(new ApiError('server_error'));
    const [id] = await library.add([newRoute('Corridor')]);
    expect([await nextSync(), await nextSync()]).toEqual([2000, 4000]);

    push.mockRestore();
    await routeSync.run('asked');
    await library.rename(id, 'Corridor Route');
    expect(await nextSync()).toBe(2000);
});

test('a refused record is not sent again in a loop', async () => {
    const { library, nextSync } = await signedInDesktop();
    const push = jest.spyOn(api, 'push').mockRejectedValue(new ApiError('invalid'));
    await library.add([newRoute('Refused')]);
    expect([await nextSync(), await nextSync()]).toEqual([2000, undefined]);
    expect(push).toHaveBeenCalledTimes(1);
});
