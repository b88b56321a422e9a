import { wander } from '../../../test/support/walks';
import { lineDistanceM, lineToRoute, measureTrack, runSteps, trackFigures, trimSegments } from '..';

const START_MS = Date.UTC(2027, 0, 4, 9);
const fixes = wander(3000, START_MS);
const segments = [fixes.slice(0, 1000), fixes.slice(1200, 1500), fixes.slice(2000)];

describe('trimming a track', () => {
    it.each([
        [0, 2299, [1000, 300, 1000]],
        [990, 1309, [10, 300, 10]],
        [1000, 1299, [300]],
    ])('from point %i to %i keeps the gaps between', (first, last, lengths) => {
        const trimmed = trimSegments(segments, first, last);
        expect(trimmed.map(({ length }) => length)).toEqual(lengths);
        expect(trimmed.flat()).toEqual(segments.flat().slice(first, last + 1));
    });

    it('gives the times and figures of what is left', () => {
        const trimmed = trimSegments(segments, 60, 1300);
        expect(runSteps(measureTrack(trimmed, ''))).toMatchObject({
            started_at: '2027-01-04T09:01:00.000Z',
            ended_at: '2027-01-04T09:33:20.000Z',
            ...trackFigures(trimmed),
        });
    });
});

describe('a line made into a route', () => {
    it('fits in 2,000 points with no times, and keeps its length and its stops', () => {
        const { lat, lon } = fixes[1234];
        const stop = { index: 1234, lat, lon, leg: 'straight', name: 'Stile' };
        const { points, stops, distance_m } = runSteps(lineToRoute([fixes], [stop]));
        expect(points.length).toBeLessThanOrEqual(2000);
        expect(distance_m / lineDistanceM(fixes)).toBeCloseTo(1, 2);
        expect(stops.map(({ name }) => name)).toEqual([undefined, 'Stile', undefined]);
        expect(points[stops[1].index]).toEqual({ lat, lon, ele: fixes[1234].ele });
    });
});
