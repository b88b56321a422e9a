import { rm } from 'node:fs/promises';
import { writeNoiseSheet } from '../../test/support/packages';
import { scratchFolders } from '../../test/support/scratch';
import { ensurePublished } from './samples';
import { startSpecBackend } from './specBackend';

const scratch = scratchFolders();
let backend;
beforeAll(async () => (backend = await startSpecBackend()));
afterAll(() => backend.close());

it('publishes a sheet once, and again only if it has changed or its copy is gone', async () => {
    const { operator } = backend;
    const { path, manifest } = await writeNoiseSheet(`${scratch()}/sheet.zip`, { max_zoom: 10 });
    async function ensure(options?) {
        await ensurePublished(operator, path, options);
        return operator.catalogue.find(manifest.id);
    }
    const [first, again, changed] = [
        await ensure(),
        await ensure(),
        await ensure({ hasChanged: true }),
    ];
    await rm(operator.packages.pathOf(changed, 'package.zip'));
    expect([first, again, changed, await ensure()].map(({ version }) => version)).toEqual([
        1, 1, 2, 3,
    ]);
});
