const REQUESTS_MAX = 4;
const FIRST_RANGE_BYTES = 64_000;
const LEAST_RANGE_BYTES = 16_000;
/**
 * How long a range should take from its first byte to its last. iOS keeps nothing of a request
 * that fails, so a dropped link wastes at most this much of its time.
 */
const TRANSFER_MS = 600;
/** A short range can arrive in one burst, which overstates the link's speed. */
const GROWTH_MAX = 4;

/** Fits the size and number of range requests to the link, as it proves to be. */
export class RequestPacer {
    rangeBytes = FIRST_RANGE_BYTES;
    private requestsAllowed = REQUESTS_MAX;
    private readonly inFlight = new Set<Promise<unknown>>();

    async freeSlot(): Promise<void> {
        while (this.inFlight.size >= this.requestsAllowed) await Promise.race(this.inFlight);
    }

    /** Holds a slot until the request ends. */
    occupy(request: Promise<unknown>): Promise<unknown> {
        const ended: Promise<unknown> = request.finally(() => this.inFlight.delete(ended));
        this.inFlight.add(ended);
        return ended;
    }

    succeeded(lengthBytes: number, transferMs: number): void {
        const fittingBytes = (lengthBytes * TRANSFER_MS) / Math.max(1, transferMs);
        const mostBytes = Math.max(this.rangeBytes, lengthBytes * GROWTH_MAX);
        this.rangeBytes = Math.round(
            Math.max(LEAST_RANGE_BYTES, Math.min(fittingBytes, mostBytes)),
        );
        this.requestsAllowed = Math.min(REQUESTS_MAX, this.requestsAllowed + 1);
    }

    /** Starts again with one short request, which even the worst link can finish. */
    failed(): void {
        this.rangeBytes = LEAST_RANGE_BYTES;
        this.requestsAllowed = 1;
    }
}
