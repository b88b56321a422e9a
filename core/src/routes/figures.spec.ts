import { bestFigures, lineToRoute, routeFigures, runSteps } from '..';
import { offsetBy } from '../../../test/support/gpsWalk';

const lineOf = (stepM: number, heightsM: number[]) =>
    heightsM.map((ele, index) => ({ ...offsetBy(0, index * stepM), ele }));

test('heights at the two ends of a long leg give only a partial ascent', () => {
    expect(routeFigures(lineOf(6000, [80, 125]))).toMatchObject({
        ascent_m: 45,
        ascent_partial: true,
    });
    expect(routeFigures(lineOf(300, [80, 125])).ascent_partial).toBe(false);
});

test('the long legs that simplifying makes do not, but a real one still does', () => {
    const heightsM = Array.from({ length: 3000 }, (_, index) => index / 10);
    const line = [...lineOf(10, heightsM), { ...offsetBy(400, 30_000), ele: 300 }];
    expect(runSteps(lineToRoute([line])).ascent_partial).toBeUndefined();
    line.push({ ...offsetBy(6000, 30_000), ele: 300 });
    expect(runSteps(lineToRoute([line])).ascent_partial).toBe(true);
});

test.each([
    ['more than a whole figure', { ascent_m: 45 }, 600],
    ['less than a whole figure', { ascent_m: 900 }, 900],
    ['less than a partial figure', { ascent_m: 900, ascent_partial: true }, 900],
    ['what was unknown', { ascent_m: null }, 600],
])('when the maps find %s, the larger ascent is shown', (_, saved, ascent_m) => {
    const measured = routeFigures(lineOf(400, [80, 380, 680]));
    expect(bestFigures({ distance_m: 812, ...saved }, measured)).toMatchObject({
        distance_m: 812,
        ascent_m,
    });
});

test('an ascent is partial only if neither the route nor the maps know the whole of it', () => {
    const [whole, partial] = [400, 600].map((stepM) => routeFigures(lineOf(stepM, [80, 125])));
    const isPartial = (saved, measured) => bestFigures(saved, measured).ascent_partial;
    expect(isPartial({ ...partial, ascent_m: 46 }, whole)).toBe(false);
    expect(isPartial({ ...whole, ascent_m: 44 }, partial)).toBe(false);
    expect(isPartial(partial, partial)).toBe(true);
});
