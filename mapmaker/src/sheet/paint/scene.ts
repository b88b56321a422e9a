import { areaOf, boxAround, cornersOf } from '../../geometry/plane';
import { shapesOf } from '../../sources/areas';
import type { Scene } from '../Scene';
import { BUILDINGS_ZOOM } from '../style/look';
import { PALETTES, WATER, WATER_LINE } from '../style/palette';
import { BARRIERS, WATERCOURSES } from '../style/ways';
import { paintCover } from './cover';
import { paintRelief } from './relief';
import { paintTransport, paintWays } from './ways';

const SMALLEST_POND_PX2 = 5;

export function paintWater(scene: Scene): void {
    paintWays(scene, WATERCOURSES);
    const shapes = shapesOf(scene, 'lake', 'sea').filter(
        (rings) => areaOf(rings) > SMALLEST_POND_PX2,
    );
    const widthPx = scene.look.zoom > 13 ? 1.5 : 0.9;
    scene.pen.outlined(shapes, WATER, { colour: WATER_LINE, widthPx });
}

function paintBuildings(scene: Scene): void {
    const { pen, look } = scene;
    if (look.zoom < BUILDINGS_ZOOM) return;
    // A lone barn is a landmark, so it is drawn large enough to see.
    const smallestPx = look.zoom - BUILDINGS_ZOOM + 1.5;
    for (const rings of shapesOf(scene, 'building')) {
        const isSmall = areaOf(rings) < smallestPx ** 2;
        const shape = isSmall ? [cornersOf(boxAround(rings[0]![0]!, smallestPx))] : rings;
        pen.fill(shape, PALETTES[look.scale].building);
    }
}

/** Everything but the grid and the lettering, from the ground up. */
export function paintScene(scene: Scene): void {
    paintCover(scene);
    paintRelief(scene);
    paintWater(scene);
    paintBuildings(scene);
    paintWays(scene, BARRIERS);
    paintTransport(scene);
}
