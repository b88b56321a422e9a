import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { OpenFile } from '../ports/Files';
import { openForReading } from './files';

export async function pickFile(): Promise<OpenFile | null> {
    // iOS makes a copy whatever it is told. Android's picker would make it on the main thread.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    return picked ? openCopy(picked.uri, picked.name) : null;
}

/** Opens our own copy of another app's file. On iOS, `uri` must already be that copy. */
export async function openCopy(uri: string, name: string): Promise<OpenFile> {
    const given = new File(uri);
    // A handle on Android's original lasts only until its descriptor is garbage-collected.
    const copy = Platform.OS === 'android' ? new File(Paths.cache, randomUUID()) : given;
    try {
        // `File.copy` goes by the length, and so copies nothing from a provider that streams.
        if (copy !== given) await copyAsync({ from: uri, to: copy.uri });
        return openForReading(copy, name);
    } finally {
        // An open file outlives its name, and its space comes back even if the app is killed.
        if (copy.exists) copy.delete();
    }
}
