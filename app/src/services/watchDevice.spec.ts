import { fakePhones } from '../../../test/support/fakePhones';
import { settingsChanged } from '../reducer/settings.reducer';

const { newPhone } = fakePhones();

test('the screen is kept on in a window that replaces the one that was closed', async () => {
    const phone = await newPhone();
    phone.app.store.dispatch(settingsChanged({ keep_awake: true }));
    phone.setForeground(false);
    phone.awake = false;
    phone.setForeground(true);
    expect(phone.awake).toBe(true);
});
