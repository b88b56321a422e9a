import { openPackage, partExtent } from '@hachure/core';
import type { BundledFile } from '../../ports/Device';
import { type TileSource, tileSourcesChanged } from '../../reducer/installs.reducer';
import { Document } from '../../storage/Document';
import { withYields } from '../yieldToUi';
import type { Context } from '../Context';
import { BASIC_IDS } from './basicLayers';
import { BACKDROP_FILE, STAGING_FOLDER } from './folders';
import type { Inspector } from './Inspector';
import type { Installer } from './Installer';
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
    ) {}

    /** Mounts what earlier launches unpacked, except the `unsettled`. */
    async load(maybeUnflushed: string[]): Promise<void> {
        const flushed = Object.values(BASIC_IDS).filter((id) => !maybeUnflushed.includes(id));
        const known = await Promise.all(flushed.map((id) => this.description(id).read()));
        this.context.store.dispatch(
            tileSourcesChanged(known.filter((tileSource) => tileSource !== null)),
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
        await Promise.all(PACKAGES.map((name) => this.unpackOne(name)));
    }

    private async unpackOne(name: BundledFile): Promise<void> {
        const { device, store } = this.context;
        const id = BASIC_IDS[name];
        await this.inspector.findsDamage(id, 'recent');
        await this.inspector.findsDamage(id, 'glance');
        const file = await device.openBundled(name);
        try {
            const source = await openPackage(withYields(file));
            const tileSource = tileSourceOf(source.manifest, false);
            const left = new Set(await this.installer.partsNeeded(source.manifest));
            if (left.size === 0 && store.getState().installs.tileSources[id]) return;

            // Shallow zooms come first, so the opening view is drawn long before the rest is out.
            const viewZoom = Math.ceil(store.getState().map.camera.zoom);
            const inView = new Set(
                [...left].filter((part) => (partExtent(part)?.zoom ?? Infinity) <= viewZoom),
            );
            const drawIfReady = () =>
                inView.size === 0 && store.dispatch(tileSourcesChanged([tileSource]));
            drawIfReady();
            await this.installer.install(source, {
                onPartInstalled: (part) => void (inView.delete(part) && drawIfReady()),
            });
            await this.description(id).write(tileSource);
            if (left.size > 0) drawIfReady();
        } finally {
            await file.close();
        }
    }

    private description(id: string) {
        return new Document<Omit<TileSource, 'revision'>>(this.context.database, id);
    }
}
