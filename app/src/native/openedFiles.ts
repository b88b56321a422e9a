import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Device } from '../ports/Device';
import { watchLinks } from './links';
import { openCopy } from './picker';

/** expo-sharing turns Android's share intent into this link, and holds the files' addresses. */
const SHARE_LINK = 'hachure://expo-sharing';

/** Any app can send any address. Only these are files that were handed over, and not our own. */
const isHandedOver = (uri: string) =>
    Platform.OS === 'android'
        ? uri.startsWith('content://')
        : /^file:.*[/-]Inbox\/[^/]+$/.test(uri);

function urisFor(link: string): string[] {
    if (link !== SHARE_LINK || Platform.OS !== 'android') return [link];
    const uris = getSharedPayloads().map(({ value }) => value);
    clearSharedPayloads();
    return uris;
}

/** Empty where the address ends in a mail app's serial number. */
function nameOf(uri: string): string {
    return /[^/:]+\.(gpx|gz|zip|kmz)$/i.exec(decodeURIComponent(uri))?.[0] ?? '';
}

export const watchOpenedFiles: Device['watchOpenedFiles'] = (listener) => {
    function onLink(link: string) {
        const uris = urisFor(link).filter(isHandedOver);
        if (uris.length > 0)
            listener(Promise.all(uris.map(async (uri) => openCopy(uri, nameOf(uri)))));
    }
    // A share that restarts the process comes with no link, as JavaScript is not yet running.
    onLink(SHARE_LINK);
    return watchLinks(onLink);
};
