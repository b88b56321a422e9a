import type { Desktop } from '../../../app/src/ports/Desktop';
import { SAVE_PATH } from '../../serviceWorker/savePath';

/** Has the app cached for use offline, and looks for a new version each time it gains focus. */
export async function registerServiceWorker(onNewVersion: () => void): Promise<void> {
    const { serviceWorker } = navigator;
    let hasVersion = serviceWorker.controller !== null;
    serviceWorker.addEventListener('controllerchange', () => {
        if (hasVersion) onNewVersion();
        hasVersion = true;
    });
    const registration = await serviceWorker.register('/service-worker.js');
    // With no network it fails, and looks again next time.
    window.addEventListener('focus', () => registration.update().catch(() => undefined));
}

export const saveDownload: Desktop['saveDownload'] = async (fields) => {
    await navigator.serviceWorker.ready;
    const form = Object.assign(document.createElement('form'), {
        method: 'post',
        action: SAVE_PATH,
    });
    for (const [name, value] of Object.entries(fields))
        form.append(
            Object.assign(document.createElement('input'), { type: 'hidden', name, value }),
        );
    document.body.appendChild(form).submit();
    form.remove();
};
