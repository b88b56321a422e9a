export const MAPS_FOLDER = 'maps';
/** Where files are written before they are moved into place. It is emptied at every launch. */
export const STAGING_FOLDER = 'staging';
export const BACKDROP_FILE = 'backdrop.png';

export function mapFolder(productId: string): string {
    return `${MAPS_FOLDER}/${productId}`;
}

/** The folder that holds a map's `tiles/`. */
export function tileFolder(productId: string, sharedFolder?: string | null): string {
    return sharedFolder ? `shared/${sharedFolder}` : mapFolder(productId);
}

/** The basic map's packages are installed beside the sheets, and told from them by their ids. */
export function isBasicId(id: string): boolean {
    return id.startsWith('basic.');
}
