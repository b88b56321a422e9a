export type SqlValue = string | number | null;

/** One connection to SQLite. */
export interface Sqlite {
    /** Runs several statements, with no parameters. */
    exec(script: string): Promise<void>;
    run(sql: string, ...values: SqlValue[]): Promise<{ changes: number }>;
    all<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
}
