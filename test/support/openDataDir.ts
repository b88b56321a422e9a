import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const BESIDE_CLONE = resolve(__dirname, '../../../shared');

/**
 * The folder that holds `geodata/` and `reference/`: other people's data, which is not committed.
 * An empty HACHURE_DATA_DIR does without it, even where it lies beside the clone.
 */
export const OPEN_DATA_DIR =
    (process.env.HACHURE_DATA_DIR ?? (existsSync(join(BESIDE_CLONE, 'geodata')) && BESIDE_CLONE)) ||
    undefined;
