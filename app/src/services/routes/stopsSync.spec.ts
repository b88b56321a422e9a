import { stopsOf } from '@hachure/core';
import { recordsOn, signInAndSync } from '../../../../test/support/accounts';
import { newRoute } from '../../../../test/support/walks';
import { realWorld } from '../../../../test/support/world';
import { draftStarted } from '../../reducer/draft.reducer';

const world = realWorld();
const points = [1, 2, 3, 4, 5].map((lon) => ({ lat: 45, lon, ele: null }));
const stop = (index, leg) => ({ index, lat: 45, lon: index + 1, leg });

test('stops survive syncing and a conflict, and an edit by SQL loses none of its line', async () => {
    const phone = await (await world.phone()).start();
    const credentials = await phone.signUp();
    const stops = [stop(0, 'straight'), stop(3, 'walk'), stop(4, 'straight')];
    const [id] = await phone.app.library.add([
        { kind: 'route', record: { ...newRoute('Round', points).record, stops } },
    ]);
    const sync = (which) => which.app.routeSync.run('asked');
    const routeOn = async (which) => (await which.app.library.open(id)).item.record;
    async function nameStop(which, name) {
        which.app.store.dispatch(draftStarted(await routeOn(which)));
        which.app.planner.rename(1, name);
        await which.app.planner.settled();
        await which.app.drafts.save('Round');
        await sync(which);
    }
    await sync(phone);
    const other = await signInAndSync(await (await world.phone()).start(), credentials);
    expect((await routeOn(other)).stops).toEqual(stops);

    await nameStop(phone, 'Lunch');
    await nameStop(other, 'Tea');
    expect(await recordsOn(other)).toEqual(['Round conflict']);
    await other.app.routeSync.resolveConflict(id, 'mine');
    await sync(other);
    await sync(phone);
    expect((await routeOn(phone)).stops[1]).toEqual({ ...stops[1], name: 'Tea' });

    const longer = [{ lat: 45, lon: 0, ele: null }, ...points];
    await world.backend.sql(
        'UPDATE routes SET points = $1 WHERE id = $2',
        JSON.stringify(longer),
        id,
    );
    await sync(phone);
    await nameStop(phone, 'Gate');
    const edited = await routeOn(phone);
    expect(edited.points).toEqual(longer);
    expect(stopsOf(edited).filter(({ name }) => name)).toMatchObject([
        { lon: 1, name: 'Gate' },
        { lon: 4, name: 'Tea' },
    ]);
});
