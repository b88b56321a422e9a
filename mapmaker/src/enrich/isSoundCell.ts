import { EDGE_HAZARDS, EDGE_KINDS, ICE_COLUMNS, type PathCell } from '@hachure/core';

function isOffsets(offsets: Uint32Array, count: number, total: number, leastStep: number): boolean {
    return (
        offsets.length === count + 1 &&
        offsets[count] === total &&
        offsets.every((offset, at) => (at ? offset >= offsets[at - 1]! + leastStep : offset === 0))
    );
}

/** Whether a cell's arrays agree with one another, which the app takes on trust for speed. */
export function isSoundCell(cell: PathCell): boolean {
    const { nodes, firstLink, links, linkStarts, firstPoint, points } = cell;
    const edgeCount = cell.lengthsM.length;
    const startsAtItsNode = (node: number, link: number) => {
        const point = link & 1 ? firstPoint[(link >> 1) + 1]! - 1 : firstPoint[link >> 1]!;
        return (
            links.subarray(firstLink[node], firstLink[node + 1]).includes(link) &&
            [0, 1].every((axis) => points[2 * point + axis] === nodes[2 * node + axis])
        );
    };
    return (
        [cell.kinds, cell.access, cell.hazards].every(({ length }) => length === edgeCount) &&
        [links, linkStarts, cell.climbsM].every(({ length }) => length === 2 * edgeCount) &&
        cell.boxes.length === 4 * edgeCount &&
        [0, ICE_COLUMNS ** 2 / 8].includes(cell.ice.length) &&
        isOffsets(firstLink, nodes.length / 2, links.length, 1) &&
        isOffsets(firstPoint, edgeCount, points.length / 2, 2) &&
        linkStarts.every(startsAtItsNode) &&
        cell.lengthsM.every((lengthM) => lengthM >= 0) &&
        cell.kinds.every((kind) => kind < EDGE_KINDS.length) &&
        cell.hazards.every((hazard) => hazard < EDGE_HAZARDS.length)
    );
}
