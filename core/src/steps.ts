/**
 * Long work, as a generator that yields wherever it can be paused. It is written once, and run
 * either straight through or in slices between frames.
 */
export type Steps<Result> = Generator<unknown, Result, undefined>;

/** A few milliseconds of typical work on points, with no JIT. */
export const POINTS_PER_STEP = 1000;

export function runSteps<Result>(steps: Steps<Result>): Result {
    let step = steps.next();
    while (!step.done) step = steps.next();
    return step.value;
}

/** Awaits `pause` with whatever each step yields. If that rejects, the work stops. */
export async function runStepsAsync<Progress, Result>(
    steps: Generator<Progress, Result, undefined>,
    pause: (progress: Progress) => Promise<unknown>,
): Promise<Result> {
    let step = steps.next();
    for (; !step.done; step = steps.next()) await pause(step.value);
    return step.value;
}

/** Visits every point of every line in order, yielding after each `POINTS_PER_STEP`. */
export function* eachPoint<Point>(
    lines: readonly (readonly Point[])[],
    visit: (point: Point, previous: Point | undefined) => void,
): Steps<void> {
    let visited = 0;
    for (const line of lines) {
        let previous: Point | undefined;
        for (let index = 0; index < line.length; index++) {
            visit(line[index]!, previous);
            previous = line[index];
            if (++visited % POINTS_PER_STEP === 0) yield;
        }
    }
}
