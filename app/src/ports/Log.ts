export interface Log {
    /** `event` is fixed text that says what was being done. Put nothing of the user's in it. */
    error(event: string, error: unknown): void;
}
