import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { OPEN_DATA_DIR } from './openDataDir';

export function dataPath(...parts: string[]): string {
    if (!OPEN_DATA_DIR) throw new Error('Call dataPath inside describeWithData.');
    return join(OPEN_DATA_DIR, ...parts);
}

/** `describe`, for specs that read `dataPath`. Without the data, `specs` is never called. */
export function describeWithData(title: string, specs: () => void): void {
    if (OPEN_DATA_DIR) describe(title, specs);
    else skip(title, 'HACHURE_DATA_DIR is not set');
}

/** `describe`, for specs that run another program, such as gpsbabel. */
export function describeWithProgram(program: string, title: string, specs: () => void): void {
    if (spawnSync(program, ['--version']).error) skip(title, `${program} is not installed`);
    else describe(title, specs);
}

function skip(title: string, reason: string): void {
    // Jest only counts what it skips, unless it is asked to be verbose.
    process.stderr.write(`Skipped "${title}": ${reason}.\n`);
    it.skip(`${title} (${reason})`, () => {});
}
