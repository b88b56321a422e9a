import { fromTilePoint, toNationalGrid, toUtm } from '@hachure/core';
import { multiples } from '../src/geometry/plane';
import { type GridName, gridNamed, type GridPoint } from '../src/grid/Grid';
import type { Unpacked } from './support';

/** Lays NY20 over NY10, and compares a strip along their join with one drawing of both. */
export async function compareJoin(west: Unpacked, east: Unpacked, both: Unpacked, zoom: number) {
    const [[southX, southY], [northX, northY]] = [500_000, 510_000].map((northingM) =>
        both.pixelOf(gridNamed('national').toLonLat([320_000, northingM]), zoom),
    ) as [GridPoint, GridPoint];
    const differences: number[] = [];
    let gaps = 0;
    for (const y of multiples(1, northY + 2, southY - 2)) {
        const joinX = Math.round(northX + ((southX - northX) * (y - northY)) / (southY - northY));
        for (const x of multiples(1, joinX - 6, joinX + 6)) {
            const upper = await east.rgbaAt([x, y], zoom);
            const shown = upper[3] ? upper : await west.rgbaAt([x, y], zoom);
            const expected = await both.rgbaAt([x, y], zoom);
            if (shown[3] !== 255) gaps++;
            differences.push(Math.abs(brightness(shown) - brightness(expected)));
        }
    }
    return {
        gaps,
        mean: differences.reduce((sum, value) => sum + value) / differences.length,
        worst: differences.reduce((most, value) => Math.max(most, value)),
    };
}

function brightness([red, green, blue]: number[]): number {
    return 0.3 * red! + 0.59 * green! + 0.11 * blue!;
}

/**
 * Finds the bluest pixel within 15 pixels of each of a sheet's inner grid lines, at several places
 * along it, and gives how far the app's readout there is from a whole kilometre. Streams are blue
 * too, so each line counts by its median.
 */
export async function gridErrorsM(sheet: Unpacked, grid: GridName, [westM, southM]: GridPoint) {
    const zoom = sheet.manifest.max_zoom;
    const errorAtM = async (point: GridPoint, axis: 0 | 1) => {
        let bluest = { blueness: -Infinity, pixel: [0, 0] };
        for (const offsetPx of multiples(1, -15, 15)) {
            const pixel = sheet.pixelOf(gridNamed(grid).toLonLat(point), zoom);
            pixel[axis] += offsetPx;
            const [red, , blue] = await sheet.rgbaAt(pixel, zoom);
            if (blue! - red! > bluest.blueness) bluest = { blueness: blue! - red!, pixel };
        }
        const [x, y] = bluest.pixel.map((px) => (px + 0.5) / 512) as GridPoint;
        const at = fromTilePoint({ x, y }, zoom);
        const readout = grid === 'national' ? toNationalGrid(at, 10) : toUtm(at);
        // The readout is cut down to whole metres.
        const metres = Number(readout!.split(' ')[axis + 1]) + 0.5;
        return Math.abs(((metres + 500) % 1000) - 500);
    };
    const errorsM: number[] = [];
    for (const axis of [0, 1] as const) {
        for (const lineM of multiples(1000, 1000, 9000)) {
            const along = multiples(430, 100, 9900).map((alongM) =>
                errorAtM(
                    axis ? [westM + alongM, southM + lineM] : [westM + lineM, southM + alongM],
                    axis,
                ),
            );
            errorsM.push((await Promise.all(along)).sort((a, b) => a - b)[along.length >> 1]!);
        }
    }
    return errorsM;
}
