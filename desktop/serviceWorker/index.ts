import { SAVE_PATH, saveDownload } from './saveDownload';

declare const self: ServiceWorkerGlobalScope;
/** The build fills these in. */
declare const FILES: string[], VERSION: string;

/** On a connection that answers nothing, the app opens from the cache after this long. */
const PATIENCE_MS = 3000;

/** The one before this stays, since a page that is open may still be running it. */
async function dropOldVersions(): Promise<void> {
    const older = (await caches.keys()).filter((name) => name !== VERSION);
    for (const name of older.slice(0, -1)) await caches.delete(name);
}

/** The network comes first, so that a reload brings a new version and the server's own pages work. */
async function openPage(request: Request): Promise<Response> {
    const cached = await caches.match('/index.html', { cacheName: VERSION });
    if (!cached) return fetch(request);
    const fresh = fetch(request).then(
        (response) => (response.status < 500 ? response : cached),
        () => cached,
    );
    const late = new Promise<Response>((resolve) => setTimeout(resolve, PATIENCE_MS, cached));
    return Promise.race([fresh, late]);
}

self.addEventListener('install', (event) => {
    const cached = caches.open(VERSION).then((cache) => cache.addAll(FILES));
    event.waitUntil(cached.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => {
    event.waitUntil(dropOldVersions().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
    const { request } = event;
    const { pathname } = new URL(request.url);
    if (pathname === SAVE_PATH) event.respondWith(saveDownload(request));
    else if (request.mode === 'navigate') event.respondWith(openPage(request));
    else if (/^\/(_expo|assets)\//.test(pathname))
        event.respondWith(caches.match(pathname).then((cached) => cached ?? fetch(request)));
});
