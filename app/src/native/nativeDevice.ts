import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import * as Sms from 'expo-sms';
import { Share } from 'react-native';
import { BUNDLED } from '../../assets/bundled';
import { systemClock } from '../ports/Clock';
import type { Device } from '../ports/Device';
import { compass } from './compass';
import { sha256 } from './crypto';
import { nativeSqlite } from './databaseFile';
import { nativeFiles, openForReading } from './files';
import { watchForeground } from './foreground';
import { gps } from './gps';
import { watchLinks } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { watchOpenedFiles } from './openedFiles';
import { pickFile } from './picker';
import { shareFile } from './share';

/** By default a locked iPhone refuses reads, and a recording can relaunch the app in a pocket. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
const AWAKE_TAG = 'hachure';
/** Enough to record 24 hours at a fix a second, and then save it. */
const RESERVE_BYTES = 40_000_000;

export function nativeDevice(outside: Pick<Device, 'api' | 'billing'>): Device {
    return {
        ...outside,
        clock: systemClock,
        compass,
        files: nativeFiles(),
        gps,
        network,
        notifications,
        preferences: AsyncStorage,
        secrets: {
            getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
            setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
            removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
        },
        sqlite: nativeSqlite(),
        sha256,
        reserveBytes: RESERVE_BYTES,
        mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
        newId: randomUUID,
        async openBundled(name) {
            const { localUri } = await Asset.fromModule(BUNDLED[name]).downloadAsync();
            return openForReading(new File(localUri!), name);
        },
        pickFile,
        watchLinks,
        watchOpenedFiles,
        copyText: setStringAsync,
        async composeSms(text) {
            const canSend = await Sms.isAvailableAsync();
            if (canSend) await Sms.sendSMSAsync([], text);
            return canSend;
        },
        shareText: (message) => Share.share({ message }),
        shareFile,
        keepAwake(on) {
            // Android refuses while there is no window, when there is no screen to keep on either.
            (on ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG)).catch(
                () => undefined,
            );
        },
        watchForeground,
    };
}
