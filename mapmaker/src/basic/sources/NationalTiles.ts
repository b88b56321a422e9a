import { type Bbox, bboxContains, tilesIn } from '@hachure/core';
import { type Frame, toLonLat, worldBox } from '../../geometry/frame';
import { areaOf } from '../../geometry/plane';
import { reading } from '../../InputError';
import { inPixels } from '../../sheet/Scene';
import { decodeTile } from '../../sources/decodeTile';
import type { Area, Features, Spot } from '../../sources/features';
import { MbTiles } from '../../sources/MbTiles';

/** Smaller woods and villages would be mere speckle, which costs the most bytes. */
const SMALLEST_AREA_PX2 = 20;

/** Their sea is patchy, so it is left out. */
const isDrawn = ({ kind, rings }: Area) => kind !== 'sea' && areaOf(rings) >= SMALLEST_AREA_PX2;

/** A regional border cut the banks of the Saône and the Allier here, and closed them as lakes. */
const CUT_RIVERS: Bbox[] = [
    [4.65, 45.95, 5.65, 47.45],
    [2.95, 46.5, 3.4, 47],
];
/** In world units, about half a square kilometre. */
const LARGEST_POND = 7e-10;

function isFalseLake({ kind, rings }: Area): boolean {
    if (kind !== 'lake' || areaOf(rings) < LARGEST_POND) return false;
    const [lon, lat] = toLonLat(rings[0]![0]!);
    return CUT_RIVERS.some((bbox) => bboxContains(bbox, { lon, lat }));
}

/** Generalised OpenMapTiles vector tiles of Britain, Ireland and France. */
export class NationalTiles {
    private constructor(private readonly file: MbTiles) {}

    static open(path: string): Promise<NationalTiles> {
        return reading(path, 'vector MBTiles', () => new NationalTiles(new MbTiles(path)));
    }

    /** In pixels. */
    featuresIn(frame: Frame): Features {
        const [left, top, right, bottom] = worldBox(frame);
        const found: Features = { areas: [], ways: [], spots: [] };
        for (const tile of this.decoded([...toLonLat([left, bottom]), ...toLonLat([right, top])])) {
            const sound = { ...tile, areas: tile.areas.filter((area) => !isFalseLake(area)) };
            const { areas, ways } = inPixels(sound, frame.zoom);
            found.areas.push(...areas.filter(isDrawn));
            found.ways.push(...ways);
        }
        return found;
    }

    /** Every named point, in world units. */
    namedSpots(): Spot[] {
        return Array.from(this.decoded(this.file.bounds!), ({ spots }) => spots)
            .flat()
            .filter(({ name }) => name);
    }

    private *decoded(bbox: Bbox): Generator<Features> {
        for (const tile of tilesIn(bbox, this.file.maxZoom)) {
            const bytes = this.file.read(tile);
            if (bytes) yield decodeTile(bytes, tile);
        }
    }
}
