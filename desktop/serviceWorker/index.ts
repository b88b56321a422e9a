import { saveDownload } from './saveDownload';
import { SAVE_PATH } from './savePath';

declare const self: ServiceWorkerGlobalScope;
/** The build fills these in. */
declare const FILES: string[], VERSION: string;

/** The server's own pages, for which the app is no substitute. */
const SERVER_PAGES = /^\/(privacy|delete-account|openapi|health)/;

/** The one before this stays, since a page that is open may still be running it. */
async function dropOldVersions(): Promise<void> {
    const older = (await caches.keys()).filter((name) => name !== VERSION);
    for (const name of older.slice(0, -1)) await caches.delete(name);
}

/** Never waits on the network, which may answer nothing. A new version comes with a new worker. */
async function openPage(request: Request): Promise<Response> {
    return (await caches.match('/index.html', { cacheName: VERSION })) ?? fetch(request);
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
    else if (request.mode === 'navigate' && !SERVER_PAGES.test(pathname))
        event.respondWith(openPage(request));
    else if (/^\/(_expo|assets)\//.test(pathname))
        event.respondWith(caches.match(pathname).then((cached) => cached ?? fetch(request)));
});
