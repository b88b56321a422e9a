import { cameraToFit, cameraToFitAround, TILE_PT, toTilePoint } from '..';

const SIZE = { width: 390, height: 780 };
const CONTROLS = [
    { x: 16, y: 60, width: 358, height: 130 },
    { x: 324, y: 520, width: 50, height: 230 },
    { x: 16, y: 710, width: 200, height: 40 },
];

test.each([
    ['tall', [-3.22, 54.4, -3.2, 54.5]],
    ['wide', [-3.4, 54.44, -3.1, 54.46]],
    ['screen-shaped', [-3.25, 54.4, -3.15, 54.5]],
])('a %s route is fitted on screen and clear of the controls', (_, bbox) => {
    const { centre, zoom } = cameraToFitAround(bbox, SIZE, CONTROLS, 20, 15);
    const onScreen = (lon, lat) => {
        const [at, middle] = [{ lon, lat }, centre].map((each) => toTilePoint(each, zoom));
        return [
            SIZE.width / 2 + (at.x - middle.x) * TILE_PT,
            SIZE.height / 2 + (at.y - middle.y) * TILE_PT,
        ];
    };
    const [left, top, right, bottom] = [
        ...onScreen(bbox[0], bbox[3]),
        ...onScreen(bbox[2], bbox[1]),
    ];
    const hiding = CONTROLS.filter(
        ({ x, y, width, height }) =>
            x < right && left < x + width && y < bottom && top < y + height,
    );
    expect(hiding).toEqual([]);
    expect(Math.min(left, top, SIZE.width - right, SIZE.height - bottom)).toBeGreaterThan(19);
    expect(zoom).toBeGreaterThan(cameraToFit(bbox, SIZE, 20).zoom - 1);
});
