import AsyncStorage from '@react-native-async-storage/async-storage';
import { sha256 } from '../../../app/src/native/crypto';
import { watchForeground } from '../../../app/src/native/foreground';
import { noBilling } from '../../../app/src/native/noBilling';
import type { Api } from '../../../app/src/ports/Api';
import { systemClock } from '../../../app/src/ports/Clock';
import type { Connection, Device, Network } from '../../../app/src/ports/Device';
import type { Files } from '../../../app/src/ports/Files';
import { browserSqlite } from './browserSqlite';
import { noSensors } from './noSensors';
import { openBundled, pickFile, saveToDisk, shareFile, watchOpenedFiles } from './outsideFiles';

/** A browser does not say what kind of connection it has, so any counts as free. */
const connection = (): Connection => (navigator.onLine ? 'wifi' : 'offline');

const network: Network = {
    current: async () => connection(),
    watch(listener) {
        const listening = new AbortController();
        for (const type of ['online', 'offline'])
            window.addEventListener(type, () => listener(connection()), listening);
        return () => listening.abort();
    },
};

export function browserDevice(api: Api, files: Files): Device {
    return {
        ...noSensors,
        api,
        billing: noBilling,
        clock: systemClock,
        files,
        network,
        preferences: AsyncStorage,
        secrets: AsyncStorage,
        sqlite: browserSqlite(),
        sha256,
        reserveBytes: 0,
        mapboxToken: null,
        newId: () => crypto.randomUUID(),
        openBundled,
        pickFile,
        watchLinks: () => () => undefined,
        watchOpenedFiles,
        copyText: (text) => navigator.clipboard.writeText(text),
        composeSms: async () => false,
        shareText: async (text) => saveToDisk('Hachure.txt', [text]),
        shareFile,
        keepAwake: () => undefined,
        watchForeground,
    };
}
