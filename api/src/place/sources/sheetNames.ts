import { NAMES_FILE, type OpenPackage, type Place, placeOf, readNames } from '@hachure/core';

/** Every name that a sheet carries, or just its landmarks if it has no list of them. */
export async function placesOn({ manifest, readFile }: OpenPackage): Promise<Place[]> {
    const file = await readFile(NAMES_FILE);
    if (file) return readNames(file).map(placeOf);
    return manifest.kind === 'sheet' ? manifest.landmarks.map(placeOf) : [];
}
