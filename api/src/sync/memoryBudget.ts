import { Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';

/** The largest push, with room for ordinary ones beside it. */
const BUDGET_BYTES = 80_000_000;
/** The semaphore's own work grows with its count, so it does not count single bytes. */
const UNIT_BYTES = 100_000;

/** Bounds how much JSON this instance holds as objects at once. */
@Injectable()
export class MemoryBudget {
    private readonly semaphore = new Semaphore(BUDGET_BYTES / UNIT_BYTES);

    /** Waits for room. Smaller work goes first. */
    run<Result>(jsonBytes: number, work: () => Promise<Result>): Promise<Result> {
        const units = Math.ceil(Math.min(jsonBytes + 1, BUDGET_BYTES) / UNIT_BYTES);
        return this.semaphore.runExclusive(work, units, -units);
    }
}
