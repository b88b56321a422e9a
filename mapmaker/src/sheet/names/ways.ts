import { joined, stretches } from '../../geometry/lines';
import { boxAround, type Line } from '../../geometry/plane';
import { alongLine } from '../../lettering/alongLine';
import type { LabelLayout } from '../../lettering/LabelLayout';
import type { Type } from '../../lettering/type';
import type { Way, WayKind } from '../../sources/features';
import { detailZoom, type Look } from '../style/look';
import { FACES, SMALLEST_PX } from '../style/names';
import { PALETTES } from '../style/palette';
import { wayStyle } from '../style/ways';
import { addTo } from '../../groups';

const REPEAT_PX = 900;
/** The next square may name the same river just over the edge, so names hold back from it. */
const EDGE_CLEARANCE_PX = 100;
const JOIN_TOLERANCE_PX = 2;

interface Naming {
    kinds: WayKind[];
    text: 'name' | 'ref';
    fromZoom: number;
    type: Type;
}

function namings({ scale, zoom }: Look) {
    const sizePx = zoom < 15 ? SMALLEST_PX + 1 : SMALLEST_PX + 3;
    const path: Type = { face: 'regular', colour: PALETTES[scale].path, sizePx: SMALLEST_PX };
    return {
        rivers: {
            kinds: ['river'],
            text: 'name',
            fromZoom: 12,
            type: { ...FACES.water, sizePx: sizePx + 1 },
        },
        streams: {
            kinds: ['stream'],
            text: 'name',
            fromZoom: 14,
            type: { ...FACES.water, sizePx },
        },
        roads: {
            kinds: ['motorway', 'primary', 'secondary'],
            text: 'ref',
            fromZoom: 12,
            type: { ...FACES.road, sizePx },
        },
        paths: {
            kinds: ['bridleway', 'cycleway', 'path', 'track'],
            text: 'name',
            fromZoom: 15,
            type: path,
        },
    } satisfies Record<string, Naming>;
}

export function nameWays(
    layout: LabelLayout,
    look: Look,
    ways: Way[],
    which: keyof ReturnType<typeof namings>,
): void {
    const { kinds, text, fromZoom, type }: Naming = namings(look)[which];
    if (detailZoom(look) < fromZoom) return;

    const piecesByName = new Map<string, Line[]>();
    for (const way of ways) {
        const name = kinds.includes(way.kind) && way[text];
        if (name) addTo(piecesByName, name, way.line);
    }

    const offsetPx = type.sizePx * 0.72 + wayStyle(kinds[0]!, look)!.over.widthPx / 2;
    for (const [name, pieces] of piecesByName) {
        const choices = joined(pieces, JOIN_TOLERANCE_PX)
            .flatMap((line) =>
                stretches(line, (point) => layout.holds(boxAround(point, 2 * EDGE_CLEARANCE_PX))),
            )
            .flatMap((line) => alongLine(name, type, line, offsetPx));
        // A long river is named as often as there is room.
        while (layout.place(choices, { marginPx: 8, key: name, apartPx: REPEAT_PX }));
    }
}
