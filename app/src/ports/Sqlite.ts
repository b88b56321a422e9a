export type SqlValue = string | number | null;

/** One connection to SQLite. */
export interface Sqlite {
    /** Runs several statements, with no parameters. */
    exec(script: string): Promise<void>;
    run(sql: string, ...values: SqlValue[]): Promise<{ changes: number }>;
    all<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
    /**
     * Moves the database and its write-ahead log to `asidePath`, and writes `header` over its start.
     * The next call opens an empty database.
     */
    setAside(header: Uint8Array): Promise<void>;
    asidePath(): Promise<string>;
}
