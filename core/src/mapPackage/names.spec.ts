import { strToU8 } from 'fflate';
import { readNames, writeNames } from './names';

const SNOWDON = {
    name: 'Yr Wyddfa',
    other_names: ['Snowdon'],
    kind: 'summit' as const,
    lat: 53.06849,
    lon: -4.07623,
    height_m: 1085,
};

test('names come back as they were written', () => {
    const lake = { ...SNOWDON, name: 'Lac Cornu "é"', other_names: [], height_m: null };
    expect(readNames(writeNames([SNOWDON, lake]))).toEqual([SNOWDON, lake]);
});

test('a kind from a later release is read as a locality', () => {
    expect(readNames(strToU8('[["cave",1,2,null,"Gaping Gill"]]'))[0].kind).toBe('locality');
});

test.each(['', '{}', '[["summit",1,2,3]]', '[["summit","1",2,3,"Pike"]]'])(
    'refuses %j as corrupt',
    (text) => expect(() => readNames(strToU8(text))).toThrow('damaged'),
);
