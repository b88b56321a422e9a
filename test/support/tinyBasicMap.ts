import { type BasicManifest, hashPart, MANIFEST_FILE, PACKAGE_FORMAT } from '@hachure/core';
import { sha256 } from '@hachure/core/node';
import { strToU8, zipSync } from 'fflate';
import type { Device } from '../../app/src/ports/Device';
import { BASIC_IDS } from '../../app/src/services/maps/basicLayers';

/** A basic map of one tile, so that a test's launch has next to nothing to unpack. */
export const tinyBasicMap: Device['openBundled'] = async (name) => {
    const tile = { name: 'tiles/0/0/0', bytes: strToU8(name) };
    const manifest: BasicManifest = {
        format: PACKAGE_FORMAT,
        kind: 'basic',
        id: BASIC_IDS[name],
        name,
        version: 1,
        bbox: [-180, -85, 180, 85],
        outline: [
            [-180, -85],
            [180, -85],
            [0, 85],
        ],
        min_zoom: 0,
        max_zoom: 0,
        tile_size_px: 512,
        attribution: '',
        size_bytes: 100,
        parts: [
            {
                id: tile.name,
                offset_bytes: 0,
                length_bytes: 100,
                sha256: await hashPart([tile], sha256),
            },
        ],
    };
    const zip = zipSync(
        { [tile.name]: tile.bytes, [MANIFEST_FILE]: strToU8(JSON.stringify(manifest)) },
        { level: 0 },
    );
    return {
        name,
        sizeBytes: zip.length,
        read: async (at, length) => zip.subarray(at, at + length),
        close: async () => undefined,
    };
};
