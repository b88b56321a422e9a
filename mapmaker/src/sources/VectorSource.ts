import { type Bbox, type Tile, tileFile, tilesIn } from '@hachure/core';
import { LRUCache } from 'lru-cache';
import { toLonLat } from '../geometry/frame';
import type { Box } from '../geometry/plane';
import { InputError, reading } from '../InputError';
import { decodeTile } from './decodeTile';
import type { Features } from './features';
import { type Hill, withHillNames } from './hills';
import { MbTiles } from './MbTiles';

/** Shallower tiles leave out paths and buildings. */
const FULL_DETAIL_ZOOM = 14;
/** In gzipped bytes: a rural sheet and its surroundings. */
const CACHE_BYTES = 800_000;
const SEA_SEARCH_TILES = 100;

/** OpenMapTiles vector tiles, of any extent, read a window at a time. */
export class VectorSource {
    private seaFound?: boolean;
    private readonly cache = new LRUCache<string, Features>({ maxSize: CACHE_BYTES });

    private constructor(
        private readonly file: MbTiles,
        private readonly hills: Hill[],
    ) {}

    static open(path: string, hills: Hill[] = []): Promise<VectorSource> {
        return reading(path, 'vector MBTiles', () => {
            const file = new MbTiles(path);
            if (file.format !== 'pbf') {
                throw new Error(`its format is ${file.format}. Use "pack" for pictures.`);
            }
            if (file.maxZoom < FULL_DETAIL_ZOOM) {
                throw new Error(`it stops at zoom ${file.maxZoom}, short of ${FULL_DETAIL_ZOOM}.`);
            }
            return new VectorSource(file, hills);
        });
    }

    get bounds(): Bbox | undefined {
        return this.file.bounds;
    }

    /** Whether our tilemaker profile made the tiles: no other has this layer. */
    get hasWalkingDetail(): boolean {
        return this.file.layers.includes('barrier');
    }

    /** Everything in the tiles that a box, in world units, touches. */
    featuresIn([left, top, right, bottom]: Box): Features {
        const bbox: Bbox = [...toLonLat([left, bottom]), ...toLonLat([right, top])];
        const tiles = tilesIn(bbox, this.file.maxZoom).flatMap((tile) => this.decoded(tile) ?? []);
        return {
            areas: tiles.flatMap(({ areas }) => areas),
            ways: tiles.flatMap(({ ways }) => ways),
            spots: tiles.flatMap(({ spots }) => spots),
        };
    }

    /** Whether the tiles were made with a coastline. Both countries have sea to their west. */
    get hasSea(): boolean {
        return (this.seaFound ??= this.file
            .westernmost(SEA_SEARCH_TILES)
            .some((tile) => this.decoded(tile)?.areas.some(({ kind }) => kind === 'sea')));
    }

    private decoded(tile: Tile): Features | undefined {
        const key = tileFile(tile);
        const cached = this.cache.get(key);
        const bytes = cached ? undefined : this.file.read(tile);
        if (!bytes?.length) return cached;
        try {
            const features = decodeTile(bytes, tile);
            features.spots = features.spots.map((spot) => withHillNames(spot, this.hills));
            this.cache.set(key, features, { size: bytes.length });
            return features;
        } catch {
            throw new InputError(`In ${this.file.path}, ${key} is not a gzipped vector tile.`);
        }
    }
}
