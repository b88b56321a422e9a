import { addTo } from '../groups';
import { resampled } from '../geometry/lines';
import { type Box, boxAround, boxesMeet, grown, type Line, type Point } from '../geometry/plane';
import type { Label } from './label';

const CELL_PX = 8;
const BUCKET_PX = 128;

/** A number for each square of a lattice that a box touches. */
function squaresUnder(box: Box, sidePx: number): number[] {
    const keys: number[] = [];
    for (let column = Math.floor(box[0] / sidePx); column * sidePx <= box[2]; column++) {
        for (let row = Math.floor(box[1] / sidePx); row * sidePx <= box[3]; row++) {
            // Small integers hash fastest. They repeat only at a distance wider than any sheet.
            keys.push(((column & 0x7fff) << 15) | (row & 0x7fff));
        }
    }
    return keys;
}

export interface Spacing {
    /** Clear space to keep round the label. */
    marginPx?: number;
    /** Labels that share a key stay `apartPx` from each other. */
    key?: string;
    apartPx?: number;
}

/** Places labels in the order given, each where it overlaps no earlier one. */
export class LabelLayout {
    readonly labels: Label[] = [];
    private readonly byKey = new Map<string, Box[]>();
    private readonly takenByBucket = new Map<number, Box[]>();
    private readonly avoidedCells = new Set<number>();

    constructor(readonly holds: (box: Box) => boolean) {}

    /** Marks lines that lettering should stay off when it has the choice. */
    avoid(lines: Line[]): void {
        this.avoidAround(
            lines.flatMap((line) => resampled(line, CELL_PX)),
            0,
        );
    }

    /** Likewise for the room round places, so that early names leave it for later ones. */
    avoidAround(points: Point[], sizePx: number): void {
        for (const point of points) {
            for (const cell of squaresUnder(boxAround(point, sizePx), CELL_PX))
                this.avoidedCells.add(cell);
        }
    }

    /** Sets the choice that fits and hides least, favouring earlier ones. False if none fits. */
    place(choices: Label[], { marginPx = 4, key = '', apartPx = 0 }: Spacing = {}): boolean {
        const sameKey = this.byKey.get(key) ?? [];
        let best: Label | undefined;
        let leastCost = Infinity;
        for (const [rank, choice] of choices.entries()) {
            if (rank >= leastCost) break;
            const surroundings = grown(choice.bounds, apartPx);
            if (sameKey.some((box) => boxesMeet(box, surroundings))) continue;
            if (!this.fits(choice, marginPx)) continue;
            const cost = rank + this.hiddenBy(choice);
            if (cost < leastCost) [best, leastCost] = [choice, cost];
        }
        if (!best) return false;
        this.labels.push(best);
        for (const box of best.boxes) {
            for (const bucket of squaresUnder(box, BUCKET_PX))
                addTo(this.takenByBucket, bucket, box);
        }
        if (key) addTo(this.byKey, key, best.bounds);
        return true;
    }

    /** Sets the first choice that fits, whatever it hides. */
    placeFirst(choices: Label[], spacing?: Spacing): boolean {
        return choices.some((choice) => this.place([choice], spacing));
    }

    /** How many of the cells marked by `avoid` a label would cover. */
    hiddenBy({ boxes }: Label): number {
        return boxes
            .flatMap((box) => squaresUnder(grown(box, -CELL_PX / 2), CELL_PX))
            .filter((cell) => this.avoidedCells.has(cell)).length;
    }

    private fits({ boxes }: Label, marginPx: number): boolean {
        const isTaken = (box: Box) =>
            squaresUnder(box, BUCKET_PX).some((bucket) =>
                this.takenByBucket.get(bucket)?.some((other) => boxesMeet(other, box)),
            );
        return boxes.every((box) => !isTaken(grown(box, marginPx)) && this.holds(box));
    }
}
