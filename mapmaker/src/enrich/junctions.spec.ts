import { wayProperties } from '../sources/wayProperties';
import { accessOf } from './access';
import { splitAtJunctions } from './junctions';

const UNIT_M = 0.1;
const road = {
    line: [
        [1000, 1000],
        [3000, 1000],
    ],
};

/** How many lines meet at the busiest node. */
function mostMeeting(...pieces) {
    const ends = splitAtJunctions(pieces, UNIT_M, ([x]) => x === 3000).flatMap(({ line }) => [
        line[0].join(),
        line.at(-1).join(),
    ]);
    return Math.max(...ends.map((end) => ends.filter((other) => other === end).length));
}

test.each([
    [
        'a crossing',
        4,
        {
            line: [
                [2000, 500],
                [2000, 1500],
            ],
        },
    ],
    [
        'a bridge over',
        1,
        {
            line: [
                [2000, 500],
                [2000, 1500],
            ],
            structure: 'bridge',
        },
    ],
    [
        'a path that ends 0.8 m short',
        3,
        {
            line: [
                [2000, 500],
                [2000, 992],
            ],
        },
    ],
    [
        'a path that ends 3 m short',
        1,
        {
            line: [
                [2000, 500],
                [2000, 970],
            ],
        },
    ],
    [
        'an end 1.5 m from its end',
        2,
        {
            line: [
                [500, 1000],
                [985, 1000],
            ],
        },
    ],
    [
        'an end 4 m from its end',
        1,
        {
            line: [
                [500, 1000],
                [960, 1000],
            ],
        },
    ],
    [
        'its continuation, 4 m along a tile border',
        2,
        {
            line: [
                [3000, 1040],
                [3500, 1040],
            ],
        },
    ],
])('a road and %s make a node of %i', (_, count, piece) => {
    expect(mostMeeting(road, piece)).toBe(count);
});

test.each([
    [{ kind: 'path' }, 1],
    [{ kind: 'path', bicycle: true }, 3],
    [{ kind: 'cycleway', steps: true }, 1],
    [{ kind: 'track', rightOfWay: 'footpath' }, 1],
    [{ kind: 'path', rightOfWay: 'bridleway' }, 3],
    [{ kind: 'lane', bicycle: false }, 1],
    [wayProperties('track', { access: 'private', foot: 'yes' }), 1],
    [{ kind: 'track', access: 'private' }, 0],
    [wayProperties('track', { access: 'military' }), 0],
    [wayProperties('path', { designation: 'public_footpath', foot: 'no' }), 0],
    [wayProperties('primary', { motorroad: 'yes' }), 0],
    [wayProperties('street', { subclass: 'pedestrian' }), 1],
    [wayProperties('lane', { bicycle: 'use_sidepath' }), 1],
    [wayProperties('lane', { oneway: 1 }), 11],
    [wayProperties('lane', { oneway: 'yes', 'oneway:bicycle': 'no' }), 3],
])('%j is open to walkers (1) and riders (2), one way (8): %i', (way, access) => {
    expect(accessOf(way, false)).toBe(access);
});
