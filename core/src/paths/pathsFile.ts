// A paths file is the length of each array below as a 32-bit number, and then the arrays, widest
// first so that each is aligned. All is little-endian, so reading one copies it and parses nothing.
import type { TilePoint } from '../geo/tiles';
import { PackageError } from '../mapPackage/PackageError';
import { CELL_UNITS, type PathCell, projectionOf } from './PathCell';

const ARRAY_TYPES = {
    firstLink: Uint32Array,
    links: Uint32Array,
    linkStarts: Uint32Array,
    firstPoint: Uint32Array,
    hazardEdges: Uint32Array,
    lengthsM: Float32Array,
    nodes: Uint16Array,
    points: Uint16Array,
    boxes: Uint16Array,
    climbsM: Uint16Array,
    kinds: Uint8Array,
    access: Uint8Array,
    hazards: Uint8Array,
    hazardNames: Uint8Array,
    ice: Uint8Array,
};

type ArrayName = keyof typeof ARRAY_TYPES;
const ARRAY_NAMES = Object.keys(ARRAY_TYPES) as ArrayName[];
const HEADER_BYTES = 4 * ARRAY_NAMES.length;

export function pathsFile({ x, y }: TilePoint): string {
    return `paths/${x}/${y}`;
}

export function isOnCellBorder(x: number, y: number): boolean {
    return x % CELL_UNITS === 0 || y % CELL_UNITS === 0;
}

export function packPathArrays(arrays: Record<ArrayName, ArrayLike<number>>): Uint8Array {
    const pieces = [
        Uint32Array.from(ARRAY_NAMES, (name) => arrays[name].length),
        ...ARRAY_NAMES.map((name) => new ARRAY_TYPES[name](arrays[name])),
    ];
    const file = new Uint8Array(pieces.reduce((sum, { byteLength }) => sum + byteLength, 0));
    let offset = 0;
    for (const { buffer, byteLength } of pieces) {
        file.set(new Uint8Array(buffer), offset);
        offset += byteLength;
    }
    return file;
}

export function readPathCell(file: Uint8Array, { x, y }: TilePoint): PathCell {
    const damaged = () => new PackageError('corrupt', `${pathsFile({ x, y })} has the wrong size`);
    if (file.length < HEADER_BYTES) throw damaged();
    // A file cut from a zip can start at any byte, and typed arrays must be aligned.
    const { buffer } = new Uint8Array(file);
    const lengths = new Uint32Array(buffer, 0, ARRAY_NAMES.length);
    let offset = HEADER_BYTES;
    const arrays = ARRAY_NAMES.map((name, index) => {
        const start = offset;
        offset += lengths[index]! * ARRAY_TYPES[name].BYTES_PER_ELEMENT;
        if (offset > file.length) throw damaged();
        return [name, new ARRAY_TYPES[name](buffer, start, lengths[index])];
    });
    if (offset < file.length) throw damaged();

    const cell: PathCell = {
        x,
        y,
        toPosition: projectionOf({ x, y }),
        borderNodeCount: 0,
        ...Object.fromEntries(arrays),
    };
    const { nodes } = cell;
    for (let at = 0; at < nodes.length && isOnCellBorder(nodes[at]!, nodes[at + 1]!); at += 2) {
        cell.borderNodeCount++;
    }
    return cell;
}
