import { Linking } from 'react-native';
import { watchLinks } from './links';

const [, send] = Linking.addEventListener.mock.lastCall;

/** What two listeners hear, from a screen's opening to its closing. */
async function heardByScreen() {
    const heard = [];
    const cancels = [1, 2].map(() => watchLinks((link) => heard.push(link)));
    await Linking.getInitialURL();
    cancels.forEach((cancel) => cancel());
    return heard;
}

test('a link that opens an app which is running with no screen reaches each listener, once', async () => {
    Linking.getInitialURL.mockResolvedValue(null);
    send({ url: 'hachure://shop/a' });
    expect(await heardByScreen()).toEqual(['hachure://shop/a', 'hachure://shop/a']);
    expect(await heardByScreen()).toEqual([]);
});
