import OlTileLayer from 'ol/layer/Tile';
import ImageTile from 'ol/source/ImageTile';
import type { Files } from '../../../app/src/ports/Files';
import type { TileLayer } from '../../../app/src/ports/MapView';

const hole = (sizePx: number) =>
    Object.assign(document.createElement('canvas'), { width: sizePx, height: sizePx });

/** Draws a layer as react-native-maps does: a missing tile is a hole, and enlarging has a limit. */
export function tileLayer(
    { urlTemplate, tileSizePx, deepestZoom, opacity }: TileLayer,
    files: Files,
) {
    const empty = hole(tileSizePx);

    async function read(url: string): Promise<Blob | null> {
        if (!url.startsWith(files.rootUri)) {
            const response = await fetch(url).catch(() => null);
            return response?.ok ? response.blob() : null;
        }
        const bytes = await files.read(url.slice(files.rootUri.length));
        return bytes && new Blob([bytes as Uint8Array<ArrayBuffer>]);
    }

    return new OlTileLayer({
        opacity,
        maxZoom: deepestZoom === undefined ? undefined : deepestZoom + Math.log2(tileSizePx),
        source: new ImageTile({
            maxZoom: deepestZoom,
            transition: 0,
            async loader(z, x, y) {
                const blob = await read(urlTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`));
                return blob ? createImageBitmap(blob) : empty;
            },
        }),
    });
}
