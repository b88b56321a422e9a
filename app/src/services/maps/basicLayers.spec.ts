import { MAX_ZOOM, viewBbox } from '@hachure/core';
import { namesBetween } from './bareGround';
import { BASIC_IDS, basicLayers } from './basicLayers';
import { stackLayers } from './layerStack';

const WORLD = [-180, -85, 180, 85];
const ATLAS = [-10.5, 41.3, 9.7, 61];
const EDALE = { lat: 53.37, lon: -1.82 };

const tileSources = Object.fromEntries(
    [
        [BASIC_IDS.world, WORLD, 0, 4],
        [BASIC_IDS.worldGround, WORLD, 4, 4],
        [BASIC_IDS.atlas, ATLAS, 5, 10],
        [BASIC_IDS.atlasGround, ATLAS, 10, 10],
    ].map(([id, bbox, min_zoom, max_zoom]) => [
        id,
        { id, bbox, min_zoom, max_zoom, tile_size_px: 512, scale: null },
    ]),
);

function layersAt(zoom: number, centre = EDALE): string {
    const bbox = viewBbox({ centre, zoom }, { width: 390, height: 844 });
    const { basic, bare } = basicLayers({ tileSources, view: { centre, zoom, bbox } });
    return [...basic.map(({ id }) => id.replace('basic.', '')), ...(bare ? ['names'] : [])].join(
        ' ',
    );
}

it.each([
    [3, 'world'],
    [6, 'world.ground atlas'],
    [8, 'world.ground atlas.ground atlas'],
    [11.4, 'atlas.ground atlas'],
    [11.5, 'atlas.ground names'],
    [MAX_ZOOM, 'atlas.ground names'],
])('at zoom %d shows %s', (zoom, layers) => expect(layersAt(zoom)).toBe(layers));

it("keeps the world's lettering where the atlas is out of view", () => {
    expect(layersAt(5.2, { lat: 28, lon: 87 })).toBe('world');
});

it('fades the ground, as a new layer, once it is a blur', () => {
    const groundAt = (zoom) =>
        stackLayers({
            tileSources,
            chosenLayer: null,
            rootUri: '',
            mapboxToken: null,
            view: { centre: EDALE, zoom, bbox: ATLAS },
        }).layers.at(-1);
    expect([14, 16].map((zoom) => groundAt(zoom).opacity)).toEqual([undefined, 0.5]);
    expect(groundAt(16).key).not.toBe(groundAt(14).key);
});

describe('names beside a sheet', () => {
    const sheet = {
        bbox: [-3.3, 54.4, -3.1, 54.5],
        outline: [
            [-3.3, 54.4],
            [-3.1, 54.4],
            [-3.1, 54.5],
            [-3.3, 54.5],
        ],
    };
    const places = [
        { name: 'On it', kind: 'town', lat: 54.45, lon: -3.2 },
        { name: 'At its edge', kind: 'town', lat: 54.45, lon: -3.09 },
        { name: 'Knoll', kind: 'summit', lat: 54.45, lon: -3.001 },
        { name: 'Clear of it', kind: 'village', lat: 54.45, lon: -3 },
    ];
    const namesAt = (zoom) => namesBetween([sheet], places, zoom).map(({ name }) => name);

    it('leaves out those that would reach on to it', () => {
        expect(namesAt(12)).toEqual(['Clear of it']);
        expect(namesAt(15)).toEqual(['At its edge', 'Clear of it']);
    });
});
