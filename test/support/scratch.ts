import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Call at the top of a spec. Each call of the result makes a folder that goes when the spec ends. */
export function scratchFolders(): () => string {
    const root = mkdtempSync(join(tmpdir(), 'hachure-'));
    afterAll(() => rmSync(root, { recursive: true, force: true }));
    return () => mkdtempSync(join(root, 'x'));
}
