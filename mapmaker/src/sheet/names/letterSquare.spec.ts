import { polygonContains } from 'd3-polygon';
import { scratchFolders } from '../../../../test/support/scratch';
import { writeMadeUpGround } from '../../../test/madeUpGround';
import { boxesMeet, cornersOf } from '../../geometry/plane';
import { outlineOf, parseExtent } from '../../grid/extent';
import { outlinePixels } from '../../package/coverage';
import { openSources } from '../../sources/Sources';
import { letterSquare } from './letterSquare';

const ground = writeMadeUpGround(scratchFolders()());
const squares = ['NY10', 'NY20'].map(parseExtent);
const textOf = ({ words }) =>
    words
        .map(({ text }) => text)
        .join('')
        .replaceAll(' ', '');

describe.each([10, 12, 14])('lettering two neighbours at zoom %i', (zoom) => {
    let bySquare, texts;

    beforeAll(async () => {
        const sources = await openSources(ground);
        bySquare = await Promise.all(
            squares.map((square) =>
                letterSquare(sources, square, { country: 'GB', scale: 25000, zoom }),
            ),
        );
        texts = bySquare.flat().map(textOf);
    });

    it('keeps every label wholly on its own sheet', () => {
        const cut = squares.flatMap((square, index) => {
            const edge = outlinePixels(outlineOf(square), zoom);
            return bySquare[index].filter(
                ({ boxes }) =>
                    !boxes.flatMap(cornersOf).every((corner) => polygonContains(edge, corner)),
            );
        });
        expect(texts.length).toBeGreaterThan(3);
        expect(cut.map(textOf)).toEqual([]);
    });

    it('lets no two labels touch', () => {
        const labels = bySquare.flat();
        const touch = (a, b) =>
            boxesMeet(a.bounds, b.bounds) &&
            a.boxes.some((box) => b.boxes.some((other) => boxesMeet(box, other)));
        expect(
            labels.filter((a) => labels.some((b) => a !== b && touch(a, b))).map(textOf),
        ).toEqual([]);
    });

    it('names no place twice', () => {
        const places = texts.filter((text) => /^(Pike|Village|Tarn)/.test(text));
        expect(places).toEqual([...new Set(places)]);
    });

    if (zoom < 14) return;

    it('still names what stands right on the join', () => {
        for (const name of [/^Pike320504/, /^Village320504/, /^Tarn320504/]) {
            expect(texts).toContainEqual(expect.stringMatching(name));
        }
    });

    it('names rivers, and numbers roads, grid lines and index contours', () => {
        expect(texts).toEqual(
            expect.arrayContaining(['River504', 'A504', '19', '20', '00', '450']),
        );
    });
});
