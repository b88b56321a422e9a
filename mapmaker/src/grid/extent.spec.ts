import { codeOf, outlineOf, parseExtent, SHEET_SIDE_M, squaresIn } from './extent';

const sheetsIn = (region: string, scale) => squaresIn(parseExtent(region), SHEET_SIDE_M[scale]);
const sharedCorners = (a, b) =>
    outlineOf(a).filter((corner) => outlineOf(b).map(String).includes(String(corner)));

it.each([
    [' ny 2 0', 'NY20', { grid: 'national', westM: 320_000, southM: 500_000 }],
    ['32t lr38', '32T LR38', { grid: 32, westM: 330_000, southM: 5_080_000 }],
    ['31UDQ51', '31U DQ51', { grid: 31, westM: 450_000, southM: 5_410_000 }],
])('reads "%s" as %s', (text, code, corner) => {
    expect(parseExtent(text)).toMatchObject(corner);
    expect(codeOf(parseExtent(text))).toBe(code);
});

it.each(['', 'NY2', 'NI20', 'NY20:32TLR38', '32TAA11', 'NY10:NY20:NY30'])(
    'refuses "%s"',
    (text) => {
        expect(() => parseExtent(text)).toThrow(/10 km square|same grid/);
    },
);

it('finds the same 1:50,000 sheet from any square on it', () => {
    const codes = ['NY10', 'NY20', 'NY11', 'NY21'].flatMap((code) =>
        sheetsIn(code, 50000).map(codeOf),
    );
    expect(codes).toEqual(['NY10', 'NY10', 'NY10', 'NY10']);
});

it('gives neighbours, of either scale, exactly the same corners', () => {
    expect(sharedCorners(parseExtent('NY10'), parseExtent('NY20'))).toHaveLength(2);
    expect(sharedCorners(parseExtent('NY30'), sheetsIn('NY10', 50000)[0])).toHaveLength(2);
});

it('ends French sheets at the edge of their UTM zone', () => {
    const longitudes = (region) =>
        sheetsIn(region, 25000)
            .flatMap(outlineOf)
            .map(([lon]) => lon);
    expect(Math.max(...longitudes('31TGL18:31TGL58'))).toBe(6);
    expect(Math.min(...longitudes('32TKR48:32TKR88'))).toBe(6);
});

it.each(['HL02:TW50', '30TUN33:30UYB63', '31TBG58:31UGS57', '32TKL57:32UNV53'])(
    'gives each 1:50,000 sheet of %s a code of its own',
    (region) => {
        const codes = sheetsIn(region, 50000).map(codeOf);
        expect(codes.length).toBeGreaterThan(500);
        expect(new Set(codes).size).toBe(codes.length);
    },
);
