import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { OpenFile } from '../ports/Files';
import { openForReading } from './files';

export async function pickFile(): Promise<OpenFile | null> {
    // iOS makes a copy whatever it is told, and would make a second. Android gives the original.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    const deleteCopy = () => Platform.OS === 'ios' && file.delete();
    try {
        const opened = openForReading(file, picked.name);
        return { ...opened, close: () => opened.close().finally(deleteCopy) };
    } catch (error) {
        deleteCopy();
        throw error;
    }
}
