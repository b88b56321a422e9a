import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../ports/Sqlite';
import { sqliteConnection } from './sqlite';

const NAME = 'hachure.db';
const ASIDE_NAME = 'hachure.damaged.db';

const fileNamed = (name: string) => new File(`file://${defaultDatabaseDirectory}/${name}`);

export function nativeSqlite(): Sqlite {
    const { close, ...connection } = sqliteConnection(() => openDatabaseAsync(NAME));
    return {
        ...connection,
        asidePath: async () => `${defaultDatabaseDirectory}/${ASIDE_NAME}`,
        async setAside(header) {
            await close();
            const handle = fileNamed(NAME).open();
            handle.writeBytes(header);
            handle.close();
            // The move comes last, so that all this can be done again after a kill. SQLite itself
            // deletes the log that is left beside an empty database.
            const [log, asideLog] = [fileNamed(`${NAME}-wal`), fileNamed(`${ASIDE_NAME}-wal`)];
            if (asideLog.exists) asideLog.delete();
            if (log.exists) await log.copy(asideLog);
            await fileNamed(NAME).move(fileNamed(ASIDE_NAME), { overwrite: true });
        },
    };
}
