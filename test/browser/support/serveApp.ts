import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expo, ROOT } from '../../phoneBuild/expo';

/** Builds the browser entry and serves it to every test, unless APP_URL names one that is running. */
export default async function serveApp() {
    if (process.env.APP_URL) return;
    expo('dev', ['export', '-p', 'web', '--no-minify']);
    const server = express()
        .use(express.static(join(ROOT, 'dev/dist')))
        .listen(0, '127.0.0.1');
    await once(server, 'listening');
    process.env.APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return () => server.close().closeAllConnections();
}
