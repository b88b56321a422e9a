import { stopsOf } from './stops';

const point = (lon) => ({ lat: 54, lon, ele: null });
const points = [0, 1, 2, 3, 4].map(point);
const stops = [
    { index: 0, lat: 54, lon: 0, leg: 'straight' as const },
    { index: 2, lat: 54, lon: 2, leg: 'walk' as const, name: 'Sty Head' },
    { index: 4, lat: 54, lon: 4, leg: 'walk' as const, name: 'Summit' },
];
const after = (lons) =>
    stopsOf({ points: lons.map(point), stops }).map(({ index, leg, name }) => [index, leg, name]);

test('stops that fit their line are kept as they are', () => {
    expect(stopsOf({ points, stops })).toBe(stops);
});

test('a route without stops has its two ends, and a tombstone has none', () => {
    expect(stopsOf({ points }).map(({ index }) => index)).toEqual([0, 4]);
    expect(stopsOf({ points: [], stops })).toEqual([]);
});

test('where the line alone was changed it wins, and names follow their places', () => {
    expect(after([0, 9, 1, 2, 3])).toEqual([
        [0, 'straight', undefined],
        [3, 'straight', 'Sty Head'],
        [4, 'straight', undefined],
    ]);
    expect(after([4, 3, 2, 1, 0])).toEqual([
        [0, 'straight', 'Summit'],
        [2, 'straight', 'Sty Head'],
        [4, 'straight', undefined],
    ]);
});
