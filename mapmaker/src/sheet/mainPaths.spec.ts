import { toWorld } from '../geometry/frame';
import { gridNamed } from '../grid/Grid';
import { withoutMinorPaths } from './mainPaths';

const at = ([eastM, northM]) =>
    toWorld(gridNamed('national').toLonLat([320_000 + eastM, 500_000 + northM]));
const path = (from, to, more = {}) => ({ kind: 'path', line: [at(from), at(to)], ...more });

it('keeps a long path that comes in pieces, a trail and a road, but not spurs or private paths', () => {
    const main = [
        path([0, 0], [1000, 0]),
        path([2000, 100], [1001, 0]),
        path([2000, 100], [3000, 0]),
        path([0, 900], [100, 900], { trail: 'Cumbria Way' }),
        path([0, 800], [100, 800], { kind: 'lane' }),
    ];
    const minor = [
        path([1000, 0], [1000, 700]),
        path([0, 2000], [5000, 2000], { access: 'private' }),
    ];
    expect(withoutMinorPaths([...minor, ...main])).toEqual(main);
});
