import { bboxContains, distanceM, viewBbox } from '@hachure/core';
import { wander } from '../../../../test/support/walks';
import { MAP_MM, pagesAlong, pagesOver, PT_PER_MM } from './pageLayout';

const PAPER = { scale: 25000, orientation: 'portrait' } as const;
const { width, height } = MAP_MM.portrait;
const groundOf = (page) => viewBbox(page, { width: width * PT_PER_MM, height: height * PT_PER_MM });
const acrossM = (lat, west, east) => distanceM({ lat, lon: west }, { lat, lon: east });

test.each([42.5, 54.45, 60.5])(
    'at %f° north a page is 4.6 km across, and overlaps by 500 m',
    (lat) => {
        const [first, second] = pagesOver([0, lat, 0.12, lat + 0.001], PAPER).map(groundOf);
        expect(acrossM(lat, first[0], first[2]) / 4600).toBeCloseTo(1, 2);
        expect(acrossM(lat, second[0], first[2]) / 500).toBeCloseTo(1, 2);
    },
);

test('every point of a long walk is on a page, and the way back adds none', () => {
    const out = wander(200, 1).map(({ lat, lon }, index) => ({ lat, lon: lon + index / 1000 }));
    const pages = pagesAlong([out], PAPER);
    const grounds = pages.map(groundOf);
    expect(pages).toHaveLength(4);
    expect(out.filter((at) => !grounds.some((ground) => bboxContains(ground, at)))).toEqual([]);
    expect(pagesAlong([[...out, ...out.toReversed()]], PAPER)).toHaveLength(4);
});

test('a country is refused', () => {
    const ends = [
        { lat: 50, lon: -5 },
        { lat: 58, lon: -3 },
    ];
    expect([pagesOver([-5, 50, 1, 58], PAPER), pagesAlong([ends], PAPER)]).toEqual([null, null]);
});
