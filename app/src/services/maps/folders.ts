export const MAPS_FOLDER = 'maps';
/** Where unfinished work is kept. It is emptied at every launch. */
export const STAGING_FOLDER = 'staging';
export const BACKDROP_FILE = 'backdrop.png';

export function mapFolder(productId: string): string {
    return `${MAPS_FOLDER}/${productId}`;
}

/** The basic map's packages are installed beside the sheets, and told from them by their ids. */
export function isBasicId(id: string): boolean {
    return id.startsWith('basic.');
}
