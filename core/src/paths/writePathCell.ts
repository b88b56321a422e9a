import { strToU8 } from 'fflate';
import { bboxOf } from '../geo/outline';
import type { TilePoint } from '../geo/tiles';
import { lineDistanceM } from '../tracks/lines';
import { EDGE_HAZARDS, EDGE_KINDS, positionIn } from './PathCell';
import { isOnCellBorder, packPathArrays } from './pathsFile';

type CellPoint = [x: number, y: number];

export interface PathEdge {
    /** In whole cell units. Edges meet where their ends are the same point. */
    line: CellPoint[];
    kind: (typeof EDGE_KINDS)[number];
    /** `ACCESS` bits. */
    access: number;
    hazard: (typeof EDGE_HAZARDS)[number];
    /** Kept only for a hazard, so that a warning can name it. */
    name?: string;
    climbsM: [forwards: number, backwards: number];
}

function packBits(bits: boolean[]): Uint8Array {
    const bytes = new Uint8Array(bits.includes(true) ? bits.length / 8 : 0);
    bits.forEach((isSet, bit) => isSet && (bytes[bit >> 3]! |= 1 << (bit & 7)));
    return bytes;
}

/** Where each list starts once all are laid end to end, and then where the last one ends. */
function offsetsOf(lists: unknown[][]): number[] {
    let offset = 0;
    return [0, ...lists.map((list) => (offset += list.length))];
}

export function writePathCell(cell: TilePoint, edges: PathEdge[], ice: boolean[] = []): Uint8Array {
    const ends = edges.flatMap(({ line }) => [line[0]!, line.at(-1)!]);
    const nodes = [...new Map(ends.map((end) => [end.join(), end])).values()].sort(
        (a, b) => Number(isOnCellBorder(...b)) - Number(isOnCellBorder(...a)),
    );
    const numbers = new Map(nodes.map((node, number) => [node.join(), number]));
    const linkStarts = ends.map((end) => numbers.get(end.join())!);
    const linksByNode = nodes.map((): number[] => []);
    linkStarts.forEach((node, link) => linksByNode[node]!.push(link));
    const lines = edges.map(({ line }) => line);
    const hazardEdges = [...edges.keys()].filter((edge) => edges[edge]!.hazard);
    const hazardNames = hazardEdges.map((edge) => edges[edge]!.name?.replaceAll('\n', ' '));

    return packPathArrays({
        nodes: nodes.flat(),
        firstLink: offsetsOf(linksByNode),
        links: linksByNode.flat(),
        linkStarts,
        climbsM: edges.flatMap(({ climbsM }) => climbsM.map(Math.round)),
        lengthsM: lines.map((line) => lineDistanceM(line.map((at) => positionIn(cell, ...at)))),
        kinds: edges.map(({ kind }) => EDGE_KINDS.indexOf(kind)),
        access: edges.map(({ access }) => access),
        hazards: edges.map(({ hazard }) => EDGE_HAZARDS.indexOf(hazard)),
        boxes: lines.flatMap(bboxOf),
        firstPoint: offsetsOf(lines),
        points: lines.flat(2),
        hazardEdges,
        hazardNames: strToU8(hazardNames.join('\n')),
        ice: packBits(ice),
    });
}
