import { openFile } from '@hachure/core/node';
import { resolve } from 'node:path';
import type { Device } from '../../app/src/ports/Device';

/** The basic map that ships in the app. Run from the repository's root. */
export const shippedBasicMap: Device['openBundled'] = async (name) => {
    const path = resolve(`app/assets/maps/${name.replace('Ground', '-ground')}.zip`);
    return { ...(await openFile(path)), name };
};
