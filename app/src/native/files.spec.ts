import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeFiles } from './files';
import { network } from './network';
import { pickFile } from './picker';
import { shareFile } from './share';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'copy' }));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-network', () => ({
    ...jest.requireActual('expo-network'),
    getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
    function Entry(...pieces) {
        this.uri = pieces.map((piece) => piece.uri ?? piece).join('/');
    }
    Object.assign(Entry.prototype, {
        exists: true,
        create() {},
        write() {},
        move: jest.fn(),
        delete: jest.fn(),
        open: jest.fn(() => ({ size: 9, close() {}, writeBytes: jest.fn() })),
    });
    Entry.createDownloadTask = jest.fn();
    return {
        File: Entry,
        Directory: Entry,
        FileMode: { ReadOnly: 'r' },
        Paths: { document: 'file:///Documents', cache: 'file:///Caches' },
    };
});

function downloadThat(outcome: Promise<unknown>, signal = new AbortController().signal) {
    File.createDownloadTask.mockReturnValue({ downloadAsync: () => outcome });
    return nativeFiles().download({
        url: 'https://example.com',
        headers: {},
        toPath: 'part',
        signal,
        onProgress() {},
    });
}

beforeEach(jest.clearAllMocks);

test('tiles live in Documents, and are moved over their old selves', async () => {
    await nativeFiles().replace('staging/0', 'maps/a/tiles/1/2/3');
    expect(File.prototype.move).toHaveBeenCalledWith(
        { uri: 'file:///Documents/offline/maps/a/tiles/1/2/3' },
        { overwrite: true },
    );
});

test.each(['Unable to download a file: HTTP 401', 'server returned HTTP 401'])(
    '"%s" is a refusal with its status',
    async (message) => {
        await expect(downloadThat(Promise.reject(new Error(message)))).rejects.toMatchObject({
            status: 401,
        });
    },
);

test('a cancelled download ends even if Android never answers', async () => {
    const stop = new AbortController();
    const download = downloadThat(new Promise(() => undefined), stop.signal);
    stop.abort();
    await expect(download).rejects.toThrow('Cancelled');
});

const urisOf = (method) => method.mock.contexts.map(({ uri }) => uri);

function pickOn(os: string) {
    jest.replaceProperty(Platform, 'OS', os);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'picked', name: 'map.zip' }] });
    return pickFile();
}

test.each([
    ['ios', 'picked'],
    ['android', 'file:///Caches/copy'],
])('on %s only the copy of a picked file, "%s", is read and deleted', async (os, copy) => {
    expect(await pickOn(os)).toMatchObject({ name: 'map.zip', sizeBytes: 9 });
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
    expect(File.prototype.open).toHaveBeenCalledWith('r');
    expect([File.prototype.open, File.prototype.delete].map(urisOf)).toEqual([[copy], [copy]]);
});

test('a copy that fills the disk is deleted, and the original is not', async () => {
    copyAsync.mockRejectedValueOnce(new Error('No space left'));
    await expect(pickOn('android')).rejects.toThrow('No space left');
    expect(urisOf(File.prototype.delete)).toEqual(['file:///Caches/copy']);
});

test('an export that fails leaves no file, and is not shared', async () => {
    await expect(
        shareFile('a.zip', () => Promise.reject(new Error('No space left'))),
    ).rejects.toThrow('No space');
    expect(urisOf(File.prototype.delete)).toContain('file:///Caches/export/copy/a.zip');
    expect(shareAsync).not.toHaveBeenCalled();
});

test('an export does not delete one that is still being written', async () => {
    await shareFile('all.zip', () => shareFile('one.gpx', async () => undefined));
    expect(urisOf(File.prototype.delete)).toEqual(['file:///Caches/export']);
});

test('an export is written in pieces, and its name is escaped in its address', async () => {
    const pieces = [Uint8Array.of(1), Uint8Array.of(2)];
    await shareFile('Crête [2].gpx', async (write) => pieces.forEach((piece) => write(piece)));
    expect(File.prototype.open.mock.results[0].value.writeBytes.mock.calls.flat()).toEqual(pieces);
    expect(shareAsync.mock.lastCall[0]).toBe('file:///Caches/export/copy/Cr%C3%AAte%20%5B2%5D.gpx');
});

test.each([
    ['WIFI', 'wifi'],
    ['CELLULAR', 'mobile'],
    ['VPN', 'mobile'],
    ['NONE', 'offline'],
])('a %s network is %s', async (type, connection) => {
    getNetworkStateAsync.mockResolvedValue({ type, isConnected: type !== 'NONE' });
    expect(await network.current()).toBe(connection);
});
