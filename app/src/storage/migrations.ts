/** Run in order, once each. A released script is never edited: add another. */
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
    CREATE TABLE documents (key TEXT PRIMARY KEY, json TEXT NOT NULL)`,
];
