import { fakePhones } from '../../../test/support/fakePhones';
import { settingsChanged } from '../reducer/settings.reducer';
import { deviceChanged } from '../reducer/device.reducer';

const { newPhone } = fakePhones();

test('the network is read again on each return to the app, with no event from the system', async () => {
    const phone = await newPhone();
    phone.setForeground(false);
    phone.app.store.dispatch(deviceChanged({ connection: 'offline' }));

    phone.setForeground(true);

    await phone.until(() => phone.state.device.connection !== 'offline');
    expect(phone.state.device.connection).toBe('wifi');
});

test('the screen is kept on in a window that replaces the one that was closed', async () => {
    const phone = await newPhone();
    phone.app.store.dispatch(settingsChanged({ keep_awake: true }));
    phone.setForeground(false);
    phone.awake = false;
    phone.setForeground(true);
    expect(phone.awake).toBe(true);
});
