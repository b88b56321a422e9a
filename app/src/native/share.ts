import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareGpx(fileName: string, xml: string): Promise<void> {
    // Another app may read the file long after the sheet closes, so it goes only at the next export.
    const folder = new Directory(Paths.cache, 'export');
    if (folder.exists) folder.delete();
    folder.create();
    // Joining would leave square brackets as they are, and Android refuses them in a file's address.
    const file = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
    file.write(xml);
    await shareAsync(file.uri, { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
}
