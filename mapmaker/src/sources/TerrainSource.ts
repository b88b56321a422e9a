import { fromFile, type GeoTIFFImage } from 'geotiff';
import { stat } from 'node:fs/promises';
import proj4, { type Converter } from 'proj4';
import { toLonLat, toWorld, worldM } from '../geometry/frame';
import { type Box, distance, type Point } from '../geometry/plane';
import { PROJECTIONS } from '../grid/projections';
import { reading } from '../InputError';
import type { Raster } from '../terrain/resample';

const EXPECTED = 'a GeoTIFF of heights';
const PIXEL_IS_POINT = 2;

function projectionOf(image: GeoTIFFImage): Converter {
    const keys = image.getGeoKeys();
    const code = keys?.ProjectedCSTypeGeoKey ?? keys?.GeographicTypeGeoKey;
    try {
        return proj4(PROJECTIONS[code] ?? `EPSG:${code}`);
    } catch {
        const fault = code ? `EPSG:${code} is not supported` : 'it has no coordinate system';
        throw new Error(`${fault}. Use EPSG:27700, 2154, 3857, 4326 or a WGS84 UTM zone.`);
    }
}

async function neededBytes({ isTiled, fileDirectory }: GeoTIFFImage): Promise<number> {
    const offsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
    const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
    return Array.from(offsets ?? [], Number).reduce(
        (end, offset, index) => Math.max(end, offset + Number(lengths?.[index])),
        0,
    );
}

/** A GeoTIFF of heights in metres, of any extent, read a window at a time. */
export class TerrainSource implements Raster {
    readonly width: number;
    readonly height: number;
    readonly cellM: number;
    private readonly projection: Converter;
    private readonly firstCell: Point;
    private readonly cellSize: Point;

    private constructor(
        private readonly path: string,
        private readonly image: GeoTIFFImage,
    ) {
        if (image.getSamplesPerPixel() !== 1) throw new Error('it has more than one band.');
        this.projection = projectionOf(image);
        this.width = image.getWidth();
        this.height = image.getHeight();
        const [x, y] = image.getOrigin() as Point;
        const [dx, dy] = (this.cellSize = image.getResolution() as Point);
        const toCentre = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
        this.firstCell = [x + dx * toCentre, y + dy * toCentre];

        const rowMiddle = (row: number) =>
            toWorld(this.projection.inverse<Point>([x + (dx * this.width) / 2, y + dy * row]));
        const middle = rowMiddle(this.height / 2);
        this.cellM = distance(middle, rowMiddle(this.height / 2 + 1)) * worldM(middle);
    }

    static open(path: string): Promise<TerrainSource> {
        return reading(path, EXPECTED, async () => {
            const image = await (await fromFile(path)).getImage();
            // The library reads zeros past the end of a file, which would be drawn as sea level.
            if ((await neededBytes(image)) > (await stat(path)).size)
                throw new Error('it is cut short.');
            return new TerrainSource(path, image);
        });
    }

    cellAt(world: Point): Point {
        const [x, y] = this.projection.forward(toLonLat(world));
        return [
            (x - this.firstCell[0]) / this.cellSize[0],
            (y - this.firstCell[1]) / this.cellSize[1],
        ];
    }

    async read(window: Box): Promise<Float32Array> {
        const cells = await reading(this.path, EXPECTED, () =>
            this.image.readRasters({ window, interleave: true }),
        );
        const unknown = Math.fround(this.image.getGDALNoData() ?? NaN);
        return new Float32Array(cells).map((heightM) => (heightM === unknown ? NaN : heightM));
    }
}
