/** Yields the jobs' results in order, with only a few under way at once, so memory stays flat. */
export async function* inOrder<Result>(
    jobs: (() => Promise<Result>)[],
    atOnce: number,
): AsyncGenerator<Result> {
    const underWay: Promise<Result>[] = [];
    for (const job of jobs) {
        const result = job();
        // A failure is thrown when its turn comes. Until then it must not count as unhandled.
        result.catch(() => undefined);
        if (underWay.push(result) >= atOnce) yield await underWay.shift()!;
    }
    while (underWay.length > 0) yield await underWay.shift()!;
}
