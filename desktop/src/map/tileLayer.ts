import OlTileLayer from 'ol/layer/Tile';
import ImageTile from 'ol/source/ImageTile';
import type View from 'ol/View';
import type { Files } from '../../../app/src/ports/Files';
import type { TileLayer } from '../../../app/src/ports/MapView';

export type DrawnLayer = ReturnType<typeof tileLayer>;

const hole = (sizePx: number) =>
    Object.assign(document.createElement('canvas'), { width: sizePx, height: sizePx });

/** WebP's simple lossy form has no transparency. */
const isOpaque = (bytes: Uint8Array) =>
    new TextDecoder().decode(bytes.subarray(8, 16)) === 'WEBPVP8 ';

/** Draws a layer as react-native-maps does: a missing tile is a hole, and enlarging has a limit. */
export function tileLayer(
    { urlTemplate, tileSizePx, deepestZoom, opacity = 1 }: TileLayer,
    files: Files,
) {
    const empty = hole(tileSizePx);
    const opaqueByName = new Map<string, boolean>();
    const maxZoom = deepestZoom === undefined ? Infinity : deepestZoom + Math.log2(tileSizePx);

    async function read(url: string): Promise<Uint8Array | null> {
        if (url.startsWith(files.rootUri)) return files.read(url.slice(files.rootUri.length));
        const response = await fetch(url).catch(() => null);
        return response?.ok ? new Uint8Array(await response.arrayBuffer()) : null;
    }
    async function load(name: string) {
        const bytes = await read(urlTemplate.replace('{z}/{x}/{y}', name));
        opaqueByName.set(name, bytes !== null && isOpaque(bytes));
        if (!bytes) return empty;
        return createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    }
    const source = new ImageTile({
        maxZoom: deepestZoom,
        transition: 0,
        loader: (z, x, y) => load(`${z}/${x}/${y}`),
    });
    source.on('tileloaderror', ({ tile }) =>
        opaqueByName.set(tile.getTileCoord().join('/'), false),
    );

    let isCovering = false;
    function covers(view: View): boolean {
        const grid = source.getTileGrid()!;
        const wasCovering = isCovering;
        isCovering = opacity === 1 && view.getZoom()! <= maxZoom;
        grid.forEachTileCoord(
            view.calculateExtent(),
            grid.getZForResolution(view.getResolution()!),
            // A drag always has tiles that are yet to load, and they change nothing until they do.
            (tile) => (isCovering &&= opaqueByName.get(tile.join('/')) ?? wasCovering),
        );
        return isCovering;
    }
    return { layer: new OlTileLayer({ opacity, maxZoom, source }), covers };
}

/** What lies wholly under another layer is neither read nor painted. */
export function hideCovered(layers: DrawnLayer[], view: View): void {
    const heightOf = ({ layer }: DrawnLayer) => layer.getZIndex()!;
    const lowestSeen = Math.max(...layers.filter(({ covers }) => covers(view)).map(heightOf));
    for (const drawn of layers) drawn.layer.setVisible(heightOf(drawn) >= lowestSeen);
}
