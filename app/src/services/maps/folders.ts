export const MAPS_FOLDER = 'maps';
/** Where unfinished work is kept. It is emptied at every launch. */
export const STAGING_FOLDER = 'staging';
export const BACKDROP_FILE = 'backdrop.png';

/** The basic map's four packages. The "ground" ones have no lettering, so they bear enlarging. */
export const BASIC_IDS = {
    atlas: 'basic.atlas',
    world: 'basic.world',
    worldGround: 'basic.world.ground',
    atlasGround: 'basic.atlas.ground',
} as const;

export function mapFolder(productId: string): string {
    return `${MAPS_FOLDER}/${productId}`;
}
