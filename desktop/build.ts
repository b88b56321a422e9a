// Runs after Expo's export, and adds what makes it install from a browser and work offline.
import { buildSync } from 'esbuild';
import { hash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

const DIST = join(__dirname, 'dist');

copyFileSync(join(__dirname, '../app/assets/images/icon.png'), join(DIST, 'icon.png'));

// The basic map's zips are left out, because the app unpacks them into its own storage.
const files = readdirSync(DIST, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !/\.(zip|map)$/.test(entry.name))
    .map((entry) => `/${relative(DIST, join(entry.parentPath, entry.name))}`);
const version = hash('sha1', Buffer.concat(files.map((path) => readFileSync(DIST + path))));

buildSync({
    entryPoints: [join(__dirname, 'serviceWorker/index.ts')],
    outfile: join(DIST, 'service-worker.js'),
    bundle: true,
    define: { FILES: JSON.stringify(files), VERSION: JSON.stringify(version) },
});
