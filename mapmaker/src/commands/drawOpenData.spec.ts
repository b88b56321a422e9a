import { heightAtM, HEIGHTS_ZOOM, heightsFile, outlineContains, toTilePoint } from '@hachure/core';
import { fromFile } from 'geotiff';
import { join } from 'node:path';
import proj4 from 'proj4';
import { scratchFolders } from '../../../test/support/scratch';
import { dataPath, describeWithData } from '../../../test/support/sharedData';
import { mapmaker, unpack } from '../../test/support';

const scratch = scratchFolders();

describeWithData('drawing Chamonix from open data', () => {
    const vectors = dataPath('geodata/chamonix/osm-2022-z16.mbtiles');
    const terrain = dataPath('geodata/chamonix/dem-srtm1.tif');
    let sheet;

    beforeAll(async () => {
        const out = scratch();
        await mapmaker(['draw'], { vectors, terrain, sheet: '32TLR38', out, 'max-zoom': 10 });
        sheet = unpack(join(out, 'fr.25k.32tlr38.zip'));
    });

    it('names the sheet after the town', () => {
        expect(sheet.manifest).toMatchObject({
            name: 'Chamonix-Mont-Blanc',
            code: '32T LR38',
            country: 'FR',
        });
    });

    it('carries heights within 15 m of the source, even on Alpine walls', async () => {
        const image = await (await fromFile(terrain)).getImage();
        const [left, top, side] = [1500, 600, 900];
        const cells = await image.readRasters({
            window: [left, top, left + side, top + side],
            interleave: true,
        });
        const [[x, y], [dx, dy]] = [image.getOrigin(), image.getResolution()];
        const mercator = proj4('EPSG:3857');
        const errorsM = [];
        for (let index = 0; index < cells.length; index += 23) {
            const [column, row] = [
                left + (index % side) + 0.5,
                top + Math.floor(index / side) + 0.5,
            ];
            const [lon, lat] = mercator.inverse([x + column * dx, y + row * dy]);
            if (!outlineContains(sheet.manifest.outline, { lon, lat })) continue;
            const file = sheet.files[heightsFile(toTilePoint({ lon, lat }, HEIGHTS_ZOOM))];
            errorsM.push(Math.abs(heightAtM(file, { lon, lat }) - cells[index]));
        }
        expect(errorsM.length).toBeGreaterThan(20_000);
        expect(Math.max(...errorsM)).toBeLessThan(15);
    });
});
