import {
    type Manifest,
    openPackage,
    type Part,
    partExtent,
    basicManifestSchema,
} from '@hachure/core';
import type { BundledFile } from '../../ports/Device';
import { tileSourcesChanged } from '../../reducer/installs.reducer';
import { Document } from '../../storage/Document';
import { withYields } from '../../concurrency/yieldToUi';
import type { Context } from '../Context';
import { BASIC_EDITION, BASIC_IDS } from './basicLayers';
import type { UnflushedParts } from './checks/UnflushedParts';
import { BACKDROP_FILE, STAGING_FOLDER } from './folders';
import type { Inspector } from './Inspector';
import type { Installer } from './Installer';
import { isOnScreen } from './partOrder';
import { tileSourceOf } from './tileSourceOf';

/** A plain tile of the paper's colour. Android turns bundled images into resources, not files. */
const BACKDROP_PNG_BASE64 =
    'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAAA1BMVEXv7eBOHsWeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAH0lEQVRo3u3BAQ0AAADCoPdPbQ43oAAAAAAAAAAAvg0hAAABfxmcpwAAAABJRU5ErkJggg==';
const PACKAGES = Object.keys(BASIC_IDS) as BundledFile[];

/** Unpacks the maps that ship inside the app, since map views read only loose tiles. */
export class BasicMap {
    constructor(
        private readonly context: Context,
        private readonly installer: Installer,
        private readonly inspector: Inspector,
        private readonly unflushed: UnflushedParts,
    ) {}

    /** Shows what earlier launches unpacked. */
    async load(): Promise<void> {
        const known = await Promise.all(
            Object.values(BASIC_IDS).map((id) => this.savedManifest(id).read()),
        );
        this.context.store.dispatch(
            tileSourcesChanged(
                known.flatMap((manifest) => (manifest ? tileSourceOf(manifest, false) : [])),
            ),
        );
    }

    async writeBackdrop(): Promise<void> {
        const { files } = this.context.device;
        if ((await files.read(BACKDROP_FILE))?.length) return;
        const bytes = Uint8Array.from(atob(BACKDROP_PNG_BASE64), (char) => char.charCodeAt(0));
        await files.makeFolder(STAGING_FOLDER);
        await files.write(`${STAGING_FOLDER}/${BACKDROP_FILE}`, bytes);
        await files.replace(`${STAGING_FOLDER}/${BACKDROP_FILE}`, BACKDROP_FILE);
    }

    /** Run at every launch, it also mends losses and follows an update of the app. */
    async unpack(): Promise<void> {
        await this.unflushed.readBackAll();
        await Promise.all(PACKAGES.map((name) => this.unpackOne(name)));
    }

    private async unpackOne(name: BundledFile): Promise<void> {
        const { device, store } = this.context;
        const id = BASIC_IDS[name];
        await this.inspector.findsDamage(id, 'sample');
        // Opening the bundle is worth avoiding: Android first copies or hashes the whole file.
        const saved = await this.savedManifest(id).read();
        const isCurrent =
            saved?.version === BASIC_EDITION && store.getState().installs.tileSources[id];
        if (isCurrent && (await this.installer.partsNeeded(saved)).length === 0) return;

        const file = await device.openBundled(name);
        try {
            const source = await openPackage(withYields(file));
            const tileSource = tileSourceOf(source.manifest, false);
            const left = new Set(await this.installer.partsNeeded(source.manifest));

            // A map view remembers missing tiles, so it is redrawn whenever its own have all arrived.
            // The installer takes those first, and follows the user if they move.
            const redraw = () => store.dispatch(tileSourcesChanged([tileSource]));
            const isShown = (part: Part) => {
                const extent = partExtent(part);
                const camera = store.getState().map.saved.restingCamera;
                return extent !== null && isOnScreen(extent, tileSource.max_zoom, camera);
            };
            if (![...left].some(isShown)) redraw();
            const hasWork = left.size > 0;
            await this.installer.install(source, {
                onPartInstalled(part) {
                    left.delete(part);
                    if (left.size > 0 && isShown(part) && ![...left].some(isShown)) redraw();
                },
            });
            await this.savedManifest(id).write(source.manifest);
            if (hasWork) redraw();
        } finally {
            await file.close();
        }
    }

    /** The manifest of the edition that was last unpacked in full. */
    private savedManifest(id: string) {
        return new Document<Manifest>(this.context.database, `${id} manifest`, basicManifestSchema);
    }
}
