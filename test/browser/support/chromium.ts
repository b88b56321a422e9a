import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
    const onPath = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((folder) => NAMES.map((name) => join(folder, name)));
    const path = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
    if (!path) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
    return path;
}
