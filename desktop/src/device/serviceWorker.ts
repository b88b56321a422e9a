import type { Desktop } from '../../../app/src/ports/Desktop';
import { SAVE_PATH } from '../../serviceWorker/saveDownload';

/** Has the app cached for use offline, and looks for a new version each time it gains focus. */
export async function registerServiceWorker(onNewVersion: () => void): Promise<void> {
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    window.addEventListener('focus', () =>
        registration.update().then(
            () => registration.active && registration.installing && onNewVersion(),
            // There is no network, so it looks again next time.
            () => undefined,
        ),
    );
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
