import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Device } from '../ports/Device';

const GPX = { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' };
const ZIP = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

let writingCount = 0;

export const shareFile: Device['shareFile'] = async (fileName, fill) => {
    // Another app may read the file long after sharing ends, so only the next export deletes it.
    const allExports = new Directory(Paths.cache, 'export');
    if (allExports.exists && writingCount === 0) allExports.delete();
    const folder = new Directory(allExports, randomUUID());
    folder.create({ intermediates: true });
    // Joining would leave square brackets as they are, and Android refuses them in a file's address.
    const file = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    writingCount++;
    try {
        await fill((bytes) => handle.writeBytes(bytes));
    } catch (error) {
        // The half-written file may be what filled the disk.
        file.delete();
        throw error;
    } finally {
        writingCount--;
        handle.close();
    }
    await shareAsync(file.uri, fileName.endsWith('.zip') ? ZIP : GPX);
};
