import { viewBbox } from '@hachure/core';
import fc from 'fast-check';
import { BASIC_MAP } from '../../reducer/map.reducer';
import { gridBetween } from './bareGround';
import { covers } from './covers';
import { stackLayers } from './layerStack';

const SCAFELL = { lat: 54.45, lon: -3.21 };
const WORLD = [-180, -85, 180, 85];
const ATLAS = [-11, 41, 10, 61];

function source(id, scale, bbox, min_zoom = 10, max_zoom = 15) {
    const [west, south, east, north] = bbox;
    const outline = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
    ];
    return {
        id,
        scale,
        bbox,
        outline,
        min_zoom,
        max_zoom,
        tile_size_px: 512,
        attribution: `© ${scale ?? 'basic'}`,
        incomplete: false,
        revision: 1,
    };
}
const basic = [
    source('basic.world', null, WORLD, 0, 4),
    source('basic.world.ground', null, WORLD, 4, 4),
    source('basic.atlas', null, ATLAS, 5, 9),
    source('basic.atlas.ground', null, ATLAS, 9, 9),
];
const west = source('west', 25000, [-3.36, 54.4, -3.211, 54.5]);
const east = source('east', 25000, [-3.211, 54.4, -3.06, 54.5]);
const wide = source('wide', 50000, [-3.36, 54.4, -3.06, 54.6], 9, 13);

const viewAt = (zoom, centre = SCAFELL) => ({
    centre,
    zoom,
    bbox: viewBbox({ centre, zoom }, { width: 390, height: 800 }),
});
function stack({ sheets = [west, east, wide], zoom = 13, centre = SCAFELL, ...scene } = {}) {
    const tileSources = Object.fromEntries([...sheets, ...basic].map((each) => [each.id, each]));
    return stackLayers({
        tileSources,
        chosenLayer: null,
        view: viewAt(zoom, centre),
        rootUri: 'file:///',
        mapboxToken: null,
        ...scene,
    });
}
const order = (scene?) => stack(scene).layers.map(({ key }) => key.split('/')[0]);

test('the basic map is lowest, then Mapbox, then 1:50,000, then 1:25,000', () => {
    expect(order({ mapboxToken: 'pk' })).toEqual([
        'backdrop',
        'basic.atlas.ground',
        'mapbox',
        'wide',
        'east',
        'west',
    ]);
    expect(JSON.stringify(stack())).not.toContain('mapbox');
});

test('the chosen sheet wins, and its scale stays on top when it is out of view', () => {
    expect(order({ chosenLayer: 'east' }).slice(2)).toEqual(['wide', 'west', 'east']);
    const far = source('far', 50000, [0, 51, 1, 52]);
    expect(order({ sheets: [west, east, wide, far], chosenLayer: 'far' }).slice(2)).toEqual([
        'east',
        'west',
        'wide',
    ]);
});

test('choosing the basic map shows it alone', () => {
    expect(order({ chosenLayer: BASIC_MAP })).toEqual(['backdrop', 'basic.atlas.ground']);
});

test('sheets are drawn to zoom 18, and outlined when too far out', () => {
    expect(order({ zoom: 18 }).slice(-3)).toEqual(['wide', 'east', 'west']);
    expect(stack({ zoom: 9.5 }).outlined).toEqual([east, west]);
});

test("a shared folder's layer is reloaded when one of its sheets changes, but not by a pan", () => {
    const far = { ...source('far', 25000, [0, 51, 1, 52]), sharedFolder: 'shared' };
    const near = { ...east, sharedFolder: 'shared' };
    const keyOf = (scene) => stack(scene).layers.at(-1).key;
    const key = keyOf({ sheets: [near, far] });
    expect(keyOf({ sheets: [near, far], centre: { lat: 51.5, lon: 0.5 } })).toBe(key);
    expect(keyOf({ sheets: [{ ...near, revision: 2 }, far] })).not.toBe(key);
    expect(keyOf({ sheets: [near] })).not.toBe(key);
});

test('a sheet that is still filling has its overview beneath its detail', () => {
    expect(
        stack({ sheets: [{ ...east, incomplete: true }] })
            .layers.slice(2)
            .map((layer) => layer.deepestZoom),
    ).toEqual([13, 15]);
});

test('anywhere, at any zoom, there is a lettered map or else a grid, and nothing is over-enlarged', () => {
    const within = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
        fc.property(
            within(-79, 83),
            within(-179, 179),
            fc.integer({ min: 0, max: 180 }),
            (lat, lon, tenths) => {
                const [zoom, centre] = [tenths / 10, { lat, lon }];
                const { layers, bare } = stack({ zoom, centre });
                expect(
                    bare ? gridBetween([], viewAt(zoom, centre)).length : layers.length - 1,
                ).toBeGreaterThan(0);
                for (const { deepestZoom = zoom } of layers)
                    expect(zoom - deepestZoom).toBeLessThanOrEqual(7);
            },
        ),
        { seed: 3, numRuns: 300 },
    );
});

test("the app's grid stops at a sheet's edge", () => {
    const points = gridBetween([east], viewAt(13)).flatMap((line) => line.points);
    expect(points.filter((point) => covers(east, point))).toEqual([]);
    expect(
        points.filter(({ lon }) => Math.abs(lon - east.bbox[0]) < 0.00003).length,
    ).toBeGreaterThan(5);
});
