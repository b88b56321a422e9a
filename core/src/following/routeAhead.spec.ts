import { lineDistanceM, measureRoute, routeAhead, splitRoute } from '..';
import { offsetBy } from '../../../test/support/gpsWalk';

const points = [100, 400, 250, 300].map((ele, km) => ({ ...offsetBy(0, km * 1000), ele }));
const stops = ['Farm', 'Summit', 'Col', undefined].map((name, index) => ({
    ...points[index],
    index,
    name,
    leg: 'straight',
}));

it.each([
    [0, false, 3000, 350, 'Summit'],
    [1005, false, 1995, 50, 'Col'],
    [2500, false, 500, 50, undefined],
    [2500, true, 2500, 150, 'Col'],
    [900, true, 900, 0, 'Farm'],
])('from %i m, reversed: %s, there are %i m and %i m up', (alongM, reversed, leftM, upM, stop) => {
    const place = { alongM, reversed };
    const ahead = routeAhead(measureRoute({ points, stops }, points), place);
    expect(ahead).toMatchObject({ distance_m: expect.closeTo(leftM), ascent_m: upM });
    expect(ahead.nextStop?.name).toBe(stop);

    const lines = splitRoute(points, place);
    expect(lineDistanceM(lines.ahead)).toBeCloseTo(leftM);
    expect(lineDistanceM(lines.behind)).toBeCloseTo(3000 - leftM);
    expect(lines.ahead.at(-1)).toBe(points.at(reversed ? 0 : -1));
});

it('gives no ascent without heights', () => {
    const flat = points.map((point) => ({ ...point, ele: null }));
    const measures = measureRoute({ points: flat }, flat);
    expect(routeAhead(measures, { alongM: 0, reversed: false }).ascent_m).toBeNull();
});
