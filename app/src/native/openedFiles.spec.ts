import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { watchOpenedFiles } from './openedFiles';

jest.mock('expo-sharing', () => ({
    getSharedPayloads: jest.fn(() => []),
    clearSharedPayloads: jest.fn(),
}));
jest.mock('./picker', () => ({ openCopy: async (uri, name) => ({ uri, name }) }));

const [, send] = Linking.addEventListener.mock.lastCall;
const INBOX = 'file:///private/var/mobile/Containers/Data/Application/1/Documents/Inbox';

/** The files handed over for a link at launch, and then for the same link while running. */
async function openedBy(os, url) {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
    const opened = [];
    const cancel = watchOpenedFiles((files) => opened.push(files));
    await Linking.getInitialURL();
    send({ url });
    cancel();
    return Promise.all(opened);
}

test.each([
    ['ios', `${INBOX}/Cr%C3%AAte.gpx`, 'Crête.gpx'],
    ['android', 'content://media/document/primary%3ADownload%2FGable.gpx', 'Gable.gpx'],
    ['android', 'content://mail/attachment/0.1?rendition=1', ''],
])('on %s, "Open with" hands over %s, at launch and while running', async (os, uri, name) => {
    expect(await openedBy(os, uri)).toEqual([[{ uri, name }], [{ uri, name }]]);
});

test.each([
    ['with its link', 'hachure://expo-sharing'],
    ['to an app that Android had closed', ''],
])("Android's share sheet hands over each file once, %s", async (_, link) => {
    getSharedPayloads.mockReturnValue([
        { value: 'content://a/1.gpx' },
        { value: 'content://a/2.gpx' },
    ]);
    clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
    expect(await openedBy('android', link)).toMatchObject([[{ name: '1.gpx' }, { name: '2.gpx' }]]);
});

test.each([
    ['ios', 'hachure://product/gb.25k.ny20'],
    ['ios', `${INBOX}/../SQLite/hachure.db`],
    ['android', 'file:///data/data/app.hachure/files/SQLite/hachure.db'],
])('on %s, %s is not opened, and so not deleted', async (os, url) => {
    expect(await openedBy(os, url)).toEqual([]);
});
