/**
 * Run in order. A released script is never edited: add another. One that changes no table must be
 * safe to repeat on the same rows, since `salvage` knows a database's version only by its tables.
 */
export const MIGRATIONS = [
    `CREATE TABLE installed_maps (
        product_id TEXT PRIMARY KEY,
        version INTEGER NOT NULL,
        path TEXT NOT NULL,
        state TEXT NOT NULL,
        bytes_done INTEGER NOT NULL,
        source TEXT NOT NULL,
        details TEXT NOT NULL
    );
    CREATE TABLE map_parts (
        product_id TEXT NOT NULL,
        id TEXT NOT NULL,
        sha256 TEXT,
        length_bytes INTEGER NOT NULL,
        unsettled_since_ms INTEGER,
        names TEXT NOT NULL,
        PRIMARY KEY (product_id, id)
    );
    CREATE INDEX unsettled_parts ON map_parts (unsettled_since_ms)
        WHERE unsettled_since_ms IS NOT NULL;
    CREATE TABLE purchase_intents (
        user_id TEXT NOT NULL,
        product_id TEXT NOT NULL,
        json TEXT NOT NULL,
        PRIMARY KEY (user_id, product_id)
    );
    CREATE TABLE records (
        key INTEGER PRIMARY KEY AUTOINCREMENT,
        id TEXT NOT NULL,
        user_id TEXT,
        kind TEXT NOT NULL,
        deleted INTEGER NOT NULL,
        dated_ms INTEGER NOT NULL,
        sync_state TEXT NOT NULL,
        server_version TEXT,
        edits INTEGER NOT NULL DEFAULT 0,
        refusal TEXT,
        brief TEXT NOT NULL,
        distance_m REAL AS (brief ->> 'distance_m') STORED,
        moving_s REAL AS (brief ->> 'moving_s') STORED,
        ascent_m REAL AS (brief ->> 'ascent_m') STORED
    );
    CREATE UNIQUE INDEX records_by_id ON records (id, ifnull(user_id, ''));
    CREATE INDEX records_by_date ON records
        (kind, dated_ms, user_id, deleted, distance_m, moving_s, ascent_m);
    CREATE INDEX records_unsynced ON records (user_id, sync_state) WHERE sync_state != 'synced';
    CREATE TABLE record_lines (
        key INTEGER PRIMARY KEY REFERENCES records ON DELETE CASCADE,
        json TEXT NOT NULL
    );
    CREATE TABLE outbox (
        key INTEGER PRIMARY KEY REFERENCES records ON DELETE CASCADE,
        edits INTEGER NOT NULL,
        json TEXT NOT NULL
    );
    CREATE TABLE rivals (
        key INTEGER PRIMARY KEY REFERENCES records ON DELETE CASCADE,
        json TEXT NOT NULL
    );
    CREATE TABLE recording_points (
        serial INTEGER PRIMARY KEY,
        segment INTEGER NOT NULL,
        t INTEGER NOT NULL,
        lat REAL NOT NULL,
        lon REAL NOT NULL,
        ele REAL,
        acc_m REAL NOT NULL,
        speed_ms REAL
    );
    CREATE TABLE documents (key TEXT PRIMARY KEY, json TEXT NOT NULL)`,
    `CREATE TABLE mobile_allowances (product_id TEXT PRIMARY KEY, left_bytes INTEGER NOT NULL);
    INSERT INTO mobile_allowances
        SELECT product_id, round(1.11 * ((details ->> 'size_bytes') - iif(version, 0, bytes_done)))
        FROM installed_maps WHERE iif(json_valid(details), details ->> 'mobile_data_agreed', 0)`,
    `CREATE INDEX records_by_version ON records (user_id, sync_state, server_version);
    INSERT OR IGNORE INTO documents
        SELECT 'database_id', '{"id": "first", "saves": 0}' FROM records LIMIT 1`,
];
