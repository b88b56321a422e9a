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
            for (const suffix of ['-wal', '']) {
                const [file, aside] = [fileNamed(NAME + suffix), fileNamed(ASIDE_NAME + suffix)];
                if (aside.exists) aside.delete();
                if (file.exists) await file.move(aside);
            }
            const handle = fileNamed(ASIDE_NAME).open();
            handle.writeBytes(header);
            handle.close();
        },
    };
}
