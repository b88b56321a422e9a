import { fakePhones } from '../../../../test/support/fakePhones';
import { offsetBy } from '../../../../test/support/gpsWalk';
import { TestWalker } from '../../../../test/support/TestWalker';
import { newWaypoint } from '../../../../test/support/walks';
import { targetChosen } from '../../reducer/map.reducer';

const { newPhone } = fakePhones();
let phone, waypointId;

const target = () => phone.state.map.saved.target;

beforeEach(async () => {
    phone = await newPhone();
    [waypointId] = await phone.app.library.add([newWaypoint('Cairn')]);
    phone.app.store.dispatch(targetChosen({ name: 'Cairn', at: offsetBy(0, 0), waypointId }));
});

test('the target is renamed and deleted with its waypoint, after a restart and a sign-in', async () => {
    await phone.restart();
    await phone.signUp();
    await phone.app.library.rename(waypointId, 'Shelter');
    await phone.until(() => target().name === 'Shelter');
    await phone.app.library.remove(waypointId);
    await phone.until(() => target() === null);
    expect(await phone.app.log.read()).toBe('');
});

test('it is reached by a good fix nearby, and not by a poor one', () => {
    const walker = new TestWalker(phone);
    phone.gps.foreground.emit(walker.stepTo(offsetBy(0, 25)));
    phone.gps.foreground.emit(walker.stepTo(offsetBy(0, 5), { acc_m: 80 }));
    expect(target()).not.toBeNull();
    phone.gps.foreground.emit(walker.stepTo(offsetBy(0, 15)));
    expect([target(), phone.state.notice.text]).toEqual([null, 'You have reached Cairn.']);
});
