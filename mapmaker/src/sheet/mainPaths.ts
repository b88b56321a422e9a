// Few sources say which paths are the main ones, so a path counts as main if it runs a long way.
import { worldM } from '../geometry/frame';
import { lengthOf, resampled } from '../geometry/lines';
import { direction, distance, type Line, type Point } from '../geometry/plane';
import { addTo } from '../groups';
import { isPath, type Way } from '../sources/features';

/** No longer than the reach of `withSurroundings`, so that neighbouring sheets choose alike. */
const LONG_M = 2500;
/** Each tile rounds the point where its edge cut a line. */
const JOIN_M = 3;
/** Bridleways, rights of way, named paths and ways up mountains count this many times over. */
const KNOWN_WEIGHT = 4;
/** Ways up a mountain often merge this far short of its summit. */
const SUMMIT_M = 400;
const HEADING_OVER_M = 40;

interface End {
    path: Way;
    at: Point;
    /** From the end, into the path. */
    headingRad: number;
    /** The end at the same point that carries on most nearly straight. */
    next?: End;
}

function endOf(path: Way, line: Line): End {
    const at = line[0]!;
    const ahead = resampled(line, HEADING_OVER_M / worldM(at))[1] ?? line.at(-1)!;
    return { path, at, headingRad: direction(at, ahead) };
}

/** The paths that each path runs on into. Each of a pair is the other's straightest choice. */
function continuations(paths: Way[]): Map<Way, Way[]> {
    const ends = paths
        .flatMap((path) => [endOf(path, path.line), endOf(path, path.line.toReversed())])
        .sort((a, b) => a.at[0] - b.at[0]);
    const bend = (a: End, b: End) => Math.cos(a.headingRad - b.headingRad);
    const offer = (end: End, next: End) => {
        if (!end.next || bend(end, next) < bend(end, end.next)) end.next = next;
    };
    ends.forEach((end, index) => {
        const reach = JOIN_M / worldM(end.at);
        for (let other; (other = ends[++index]) && other.at[0] - end.at[0] <= reach;) {
            if (other.path === end.path || distance(end.at, other.at) > reach) continue;
            offer(end, other);
            offer(other, end);
        }
    });
    const found = new Map<Way, Way[]>();
    for (const end of ends) if (end.next?.next === end) addTo(found, end.path, end.next.path);
    return found;
}

/** Drops every path and track but trails and those that run a long way. Ways are in world units. */
export function withoutMinorPaths(ways: Way[], mountains: Point[] = []): Way[] {
    const unvisited = new Set(ways.filter((way) => isPath(way) && way.access !== 'private'));
    const onward = continuations([...unvisited]);
    const reachesMountain = ({ line }: Way) => {
        const reach = SUMMIT_M / worldM(line[0]!);
        return mountains.some((summit) => line.some((at) => distance(at, summit) < reach));
    };
    const main = new Set<Way>();
    for (const first of unvisited) {
        const chain = new Set([first]);
        let lengthM = 0;
        for (const path of chain) {
            unvisited.delete(path);
            const isKnown = path.name ?? path.rightOfWay ?? path.kind === 'bridleway';
            lengthM += lengthOf(path.line) * worldM(path.line[0]!) * (isKnown ? KNOWN_WEIGHT : 1);
            for (const next of onward.get(path) ?? []) chain.add(next);
        }
        if ([...chain].some(reachesMountain)) lengthM *= KNOWN_WEIGHT;
        if (lengthM >= LONG_M) for (const path of chain) main.add(path);
    }
    return (
        ways
            .filter((way) => !isPath(way) || way.trail || main.has(way))
            // At this scale a route reads better in one symbol from end to end.
            .map((way) => (way.kind === 'track' ? { ...way, kind: 'path' } : way))
    );
}
