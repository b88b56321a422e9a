import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createRoot, LocalAppStore } from '../../test/vendors/appStore';

/** The chain is kept, so that receipts from before a restart still verify. */
export async function openLocalAppStore(dataDir: string): Promise<LocalAppStore> {
    const path = join(dataDir, 'store-chain.json');
    if (!existsSync(path)) {
        const issueChain = await createRoot();
        await writeFile(path, JSON.stringify(await issueChain()));
    }
    return new LocalAppStore(JSON.parse(await readFile(path, 'utf8')));
}
