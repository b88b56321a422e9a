import type { Sheet } from '@hachure/core';
import type { Files } from '../../ports/Files';
import { createMutex } from '../../concurrency/mutex';
import { mapFolder, tileFolder } from './folders';
import type { InstalledMaps } from './InstalledMaps';
import { listPackageFiles, listSharedTiles, makeParentFolders } from './packageFiles';
import { chooseSharedFolder, claimedBy, hasSameClaim } from './sharedFolders';

/**
 * The first release gave each sheet its own folder. Moving tiles is a small risk, so it is done
 * only to keep the number of such layers down to this.
 */
const OWN_FOLDERS_MAX = 8;

/** Decides which folder holds a sheet's tiles, and moves them. The caller holds the sheet's lock. */
export class TilePlacement {
    /** Keeps a sheet from claiming a folder while it is being removed. */
    private readonly mutex = createMutex();

    constructor(
        private readonly files: Files,
        private readonly installedMaps: InstalledMaps,
    ) {}

    /** Finds an edition a folder in which it touches no other sheet's tiles. */
    async prepare(edition: Sheet): Promise<void> {
        const { id } = edition;
        const { shared_folder, sheet, version } = this.installedMaps.get(id)!;
        if (shared_folder && !hasSameClaim(sheet, edition)) {
            await this.installedMaps.change(id, { moving_tiles: 'out' });
            await this.finishMove(id);
        }
        if (version > 0) return;
        await this.installedMaps.change(id, { sheet: edition });
        if (this.installedMaps.get(id)!.shared_folder) return;
        if ((await this.files.list(`${mapFolder(id)}/tiles`)).length === 0)
            await this.claim(id, null);
    }

    async shareIfCrowded(id: string): Promise<void> {
        const map = this.installedMaps.get(id);
        if (map?.state !== 'installed' || map.shared_folder) return;
        const all = this.installedMaps.all();
        if (all.filter((each) => each.version > 0 && !each.shared_folder).length <= OWN_FOLDERS_MAX)
            return;
        await this.claim(id, 'in');
        await this.finishMove(id);
    }

    /** A move is recorded before it begins, so it can be cut off anywhere and run again. */
    async finishMove(id: string): Promise<void> {
        const { moving_tiles, shared_folder, sheet } = this.installedMaps.get(id)!;
        if (!moving_tiles) return;
        const [own, shared] = [mapFolder(id), tileFolder(id, shared_folder)];
        const [from, to] = moving_tiles === 'in' ? [own, shared] : [shared, own];
        const names = await listPackageFiles(this.files, from, claimedBy(sheet));
        await makeParentFolders(
            this.files,
            names.map((name) => `${to}/${name}`),
        );
        for (const name of names) await this.files.replace(`${from}/${name}`, `${to}/${name}`);
        await this.installedMaps.change(id, {
            moving_tiles: null,
            shared_folder: moving_tiles === 'in' ? shared_folder : null,
        });
        this.installedMaps.redraw([id]);
    }

    async removeSharedTiles(id: string): Promise<void> {
        const map = this.installedMaps.get(id);
        if (!map?.shared_folder) return;
        const folder = tileFolder(id, map.shared_folder);
        await this.mutex(async () => {
            const sharing = this.installedMaps
                .all()
                .filter((each) => each.shared_folder === map.shared_folder);
            if (sharing.every(({ state }) => state === 'deleting')) await this.files.remove(folder);
        });
        const names = await listSharedTiles(this.files, map);
        for (const name of names) await this.files.remove(`${folder}/${name}`);
    }

    private claim(id: string, moving_tiles: 'in' | null): Promise<void> {
        return this.mutex(() => {
            const shared_folder = chooseSharedFolder(
                this.installedMaps.get(id)!.sheet,
                this.installedMaps.all(),
            );
            return this.installedMaps.change(id, { shared_folder, moving_tiles });
        });
    }
}
