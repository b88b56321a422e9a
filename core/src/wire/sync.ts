import type { Route, Track, Waypoint } from '../records';

/** A tombstone keeps its name and figures, and has no points. */
export type SyncItem =
    | { kind: 'route'; record: Route }
    | { kind: 'track'; record: Track }
    | { kind: 'waypoint'; record: Waypoint };

export type RecordKind = SyncItem['kind'];

export type Write = SyncItem & {
    /** Random, and resent unchanged until answered, so that a lost reply causes no conflict. */
    write_id: string;
    /** The server version that the edit began from; null for a new record. */
    base_version: string | null;
};

export type ServerCopy = SyncItem & {
    /** A time from the account's own clock, which only moves forward. Cursors are versions. */
    version: string;
    /** Null where the row was last written by plain SQL. */
    write_id: string | null;
};

export type WriteResult =
    | { write_id: string; status: 'stored'; version: string }
    | { write_id: string; status: 'conflict'; server: ServerCopy }
    /** `retry` marks a conflict whose copy the reply had no room for. Send the write again. */
    | { write_id: string; status: 'refused'; message: string; retry?: true };

export const PUSH_MAX_WRITES = 200;
export const PUSH_MAX_BYTES = 64_000_000;

/** Marks a gzipped push. React Native on Android drops `Content-Encoding` from a binary body. */
export const GZIPPED_JSON_TYPE = 'application/gzip';

/** The query of both `/sync/push` and `/sync/pull`. */
export interface SyncParams {
    /** Random. A pull leaves out what was pushed with the same id. */
    run_id?: string;
    /** The newest version that the device holds, by which the server can tell that it was restored. */
    newest_version?: string;
}

/** The body of `POST /sync/push`. */
export interface Push {
    writes: Write[];
}

/** One result for each write, in the same order. */
export interface PushResults {
    results: WriteResult[];
}

/** `GET /sync/pull?since=`: changes in version order, a page at a time. */
export interface PullPage {
    changes: ServerCopy[];
    cursor: string | null;
    more: boolean;
    /** The account's newest version, while there is more. A restore to before it voids the cursor. */
    newest_version?: string;
}
