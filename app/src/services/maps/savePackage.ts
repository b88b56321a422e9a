import type { Desktop } from '../../ports/Desktop';
import type { Services } from '../createServices';

/** Starts saving a sheet's package to this computer's disk, and gives the file's name. */
export function savePackage({ device, session }: Services, desktop: Desktop, id: string) {
    return session.call('asked', async (token) => {
        // The browser would fail without a word, so the manifest is asked first whether this may work.
        const edition = await device.api.manifest(token, id, new AbortController().signal);
        const url = device.api.urlOf(edition, 'download');
        const fileName = `${id}.zip`;
        await desktop.saveDownload({ url, token, fileName });
        return fileName;
    });
}
