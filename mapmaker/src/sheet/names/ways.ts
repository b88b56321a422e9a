import { joined, stretches } from '../../geometry/lines';
import { boxAround } from '../../geometry/plane';
import { alongLine } from '../../lettering/alongLine';
import type { LabelLayout } from '../../lettering/LabelLayout';
import type { Type } from '../../lettering/type';
import { isPath, PATH_KINDS, type Way, type WayKind } from '../../sources/features';
import { detailZoom, type Look } from '../style/look';
import { FACES, SMALLEST_PX } from '../style/names';
import { PATH_INKS } from '../style/palette';
import { pathInk } from '../style/paths';
import { type LineSymbol, wayStyle } from '../style/ways';
import { addTo } from '../../groups';

const REPEAT_PX = 900;
/** The next square may name the same river just over the edge, so names hold back from it. */
const EDGE_CLEARANCE_PX = 100;
const JOIN_TOLERANCE_PX = 2;

interface Naming {
    kinds: WayKind[];
    text: 'name' | 'ref' | 'trail';
    fromZoom: number;
    type: Type;
    /** The line symbol that the lettering must stand clear of. */
    beside: LineSymbol;
}

function namings({ country, zoom }: Look) {
    const sizePx = zoom < 15 ? SMALLEST_PX + 1 : SMALLEST_PX + 3;
    const paths: Naming = {
        kinds: [...PATH_KINDS],
        beside: 'track',
        text: 'name',
        fromZoom: 15,
        type: { face: 'regular', colour: PATH_INKS.other, sizePx: SMALLEST_PX },
    };
    return {
        rivers: {
            kinds: ['river'],
            beside: 'river',
            text: 'name',
            fromZoom: 12,
            type: { ...FACES.water, sizePx: sizePx + 1 },
        },
        streams: {
            kinds: ['stream'],
            beside: 'stream',
            text: 'name',
            fromZoom: 14,
            type: { ...FACES.water, sizePx },
        },
        roads: {
            kinds: ['motorway', 'primary', 'secondary'],
            beside: 'motorway',
            text: 'ref',
            fromZoom: 12,
            type: { ...FACES.road, sizePx },
        },
        trails: {
            kinds: [...PATH_KINDS, 'drive', 'lane'],
            beside: 'secondary',
            text: 'trail',
            fromZoom: 12,
            type: { face: 'bold', colour: PATH_INKS.trail[country], sizePx },
        },
        hazards: { ...paths, fromZoom: 14 },
        paths,
    } satisfies Record<string, Naming>;
}

export function nameWays(
    layout: LabelLayout,
    look: Look,
    ways: Way[],
    which: keyof ReturnType<typeof namings>,
): void {
    const { kinds, text, fromZoom, type, beside }: Naming = namings(look)[which];
    if (detailZoom(look) < fromZoom) return;

    const piecesByName = new Map<string, Way[]>();
    for (const way of ways) {
        const name =
            kinds.includes(way.kind) && way.structure !== 'tunnel' && !way.pavement && way[text];
        if (name) addTo(piecesByName, name, way);
    }

    const offsetPx = type.sizePx * 0.72 + wayStyle(beside, look)!.over!.widthPx / 2;
    for (const [name, pieces] of piecesByName) {
        const colour = text === 'name' && isPath(pieces[0]!) ? pathInk(pieces[0]!) : type.colour;
        const choices = joined(
            pieces.map(({ line }) => line),
            JOIN_TOLERANCE_PX,
        )
            .flatMap((line) =>
                stretches(line, (point) => layout.holds(boxAround(point, 2 * EDGE_CLEARANCE_PX))),
            )
            .flatMap((line) => alongLine(name, { ...type, colour }, line, offsetPx));
        // A long river is named as often as there is room.
        while (layout.place(choices, { marginPx: 8, key: name, apartPx: REPEAT_PX }));
    }
}
