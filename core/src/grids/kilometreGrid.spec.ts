import { kilometreGrid, positionBetween } from '..';
import { projectNationalGrid } from './nationalGrid';
import { projectUtm } from './utm';

const viewOf = (lat, lon, halfDeg) => [lon - halfDeg, lat - halfDeg, lon + halfDeg, lat + halfDeg];

function strayM({ id, points }) {
    const [, zone, axis, km] = /^(?:osgb|utm(\d+)):([EN])(-?\d+)$/.exec(id);
    const midpoints = points.slice(1).map((to, index) => positionBetween(points[index], to, 0.5));
    return Math.max(
        ...[...points, ...midpoints]
            .map((at) => (zone ? projectUtm(at, +zone) : projectNationalGrid(at)))
            .map(({ easting, northing }) =>
                Math.abs((axis === 'E' ? easting : northing) - km * 1000),
            ),
    );
}

describe('kilometreGrid', () => {
    it.each([
        ['the Lake District', 54.45, -3.21, ['osgb']],
        ['Shetland', 60.7, -0.9, ['osgb']],
        ['Chamonix', 45.92, 6.87, ['utm32']],
        ['Annecy', 45.9, 6.1, ['utm31', 'utm32']],
    ])('draws lines true to a metre in %s', (_, lat, lon, grids) => {
        const lines = kilometreGrid(viewOf(lat, lon, 0.25));
        expect([...new Set(lines.map(({ id }) => id.split(':')[0]))]).toEqual(grids);
        expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
        expect(Math.max(...lines.map(strayM))).toBeLessThan(1);
    });

    it('reaches every corner of the view, even where the grid is most tilted', () => {
        const view = viewOf(57.6, -7.3, 0.3);
        const ids = kilometreGrid(view).map(({ id }) => id);
        for (const lon of [view[0], view[2]]) {
            for (const lat of [view[1], view[3]]) {
                const { easting, northing } = projectNationalGrid({ lat, lon });
                expect(ids).toContain(`osgb:E${Math.round(easting / 1000)}`);
                expect(ids).toContain(`osgb:N${Math.round(northing / 1000)}`);
            }
        }
    });

    it('keeps a line the same through a short pan', () => {
        const line = (lon) =>
            kilometreGrid(viewOf(54.45, lon, 0.01)).find(({ id }) => id === 'osgb:E321');
        expect(line(-3.21).points.length).toBeGreaterThan(1);
        expect(line(-3.212)).toEqual(line(-3.21));
    });

    it('stops each UTM zone at the meridian that divides them', () => {
        const lines = kilometreGrid(viewOf(42.73, 0.01, 0.05));
        const lonsOf = (grid) =>
            lines
                .filter(({ id }) => id.startsWith(grid))
                .flatMap(({ points }) => points.map(({ lon }) => lon));
        expect(Math.max(...lonsOf('utm30'))).toBeCloseTo(0, 9);
        expect(Math.min(...lonsOf('utm31'))).toBeCloseTo(0, 9);
    });

    it.each([
        ['St Kilda', 57.81, -8.58],
        ['Scilly', 49.9, -6.33],
        ['the equator', 0, 10],
        ['the date line', -17, 179.99],
    ])('stays near the view at %s, where a grid ends', (_, lat, lon) => {
        const points = kilometreGrid(viewOf(lat, lon, 0.2)).flatMap((line) => line.points);
        expect(points.length).toBeGreaterThan(100);
        expect(points.filter((at) => Math.hypot(at.lat - lat, at.lon - lon) > 0.6)).toEqual([]);
    });

    it('draws nothing across a whole country, or at a pole', () => {
        expect(kilometreGrid(viewOf(54, -3, 3))).toEqual([]);
        expect(kilometreGrid(viewOf(85, 0, 0.01))).toEqual([]);
    });
});
