type Work<Result> = (signal: AbortSignal) => Promise<Result>;

/** Lets one piece of work at a time change a map's files. */
export class MapLocks {
    private readonly holders = new Map<string, { done: Promise<unknown>; stop: AbortController }>();

    /** Aborts whatever is working on the map, waits for it to end, and then runs `work`. */
    preempt<Result>(id: string, work: Work<Result>): Promise<Result> {
        const previous = this.holders.get(id);
        const stop = new AbortController();
        const result = Promise.resolve(previous?.done).then(() => work(stop.signal));
        const done = Promise.allSettled([result]).then(
            () => this.holders.get(id)?.stop === stop && this.holders.delete(id),
        );
        this.holders.set(id, { done, stop });
        previous?.stop.abort();
        return result;
    }

    /** Waits for the lock instead of aborting its holder. For work the user did not ask for. */
    async whenFree<Result>(id: string, work: Work<Result>): Promise<Result> {
        while (this.holders.has(id)) await this.holders.get(id)!.done;
        return this.preempt(id, work);
    }
}
