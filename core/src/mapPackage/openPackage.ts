import { strFromU8 } from 'fflate';
import {
    type Manifest,
    MANIFEST_FILE,
    MANIFEST_MAX_BYTES,
    parseManifest,
    type Part,
} from './manifest';
import { PackageError } from './PackageError';
import { type PackageFile, partOf, type Sha256, verifyPart } from './parts';
import { type RandomAccess, readExactly, readZipDirectory, type ZipEntry } from './zipDirectory';
import { readZipEntry, splitPart } from './zipEntries';

export interface OpenPackage {
    manifest: Manifest;
    /** The part's files, not yet verified. */
    readPart(part: Part): Promise<PackageFile[]>;
    /** One file, not verified. Null if the package has none of that name. */
    readFile(name: string): Promise<Uint8Array | null>;
}

const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

function findManifest(entries: ZipEntry[]): ZipEntry {
    const [shallowest] = entries
        .filter(({ name }) => name === MANIFEST_FILE || name.endsWith(`/${MANIFEST_FILE}`))
        .sort((a, b) => a.name.length - b.name.length);
    if (!shallowest) throw new PackageError('no_manifest');
    if (shallowest.sizeBytes > MANIFEST_MAX_BYTES)
        throw new PackageError('oversized', MANIFEST_FILE);
    return shallowest;
}

function readManifest(bytes: Uint8Array): Manifest {
    let json: { format?: unknown } | null;
    try {
        json = JSON.parse(strFromU8(bytes));
    } catch {
        throw new PackageError('corrupt', `${MANIFEST_FILE} is not JSON`);
    }
    // Browser extensions and much else come as a zip with a manifest.json of their own.
    if (json?.format === undefined) throw new PackageError('no_manifest');
    return parseManifest(json);
}

/**
 * Opens a package as it was published, or as someone unzipped it and zipped it again: deflated,
 * in any order, under a top folder, among the litter that file managers leave.
 */
export async function openPackage(zip: RandomAccess): Promise<OpenPackage> {
    const entries = await readZipDirectory(zip);
    for (const entry of entries) {
        // Windows PowerShell writes backslashes.
        entry.name = entry.name.replaceAll('\\', '/');
        if (ESCAPING_PATH.test(entry.name)) throw new PackageError('escaping_path', entry.name);
    }
    const manifestEntry = findManifest(entries);
    const manifest = readManifest(await readZipEntry(zip, manifestEntry));

    const folder = manifestEntry.name.slice(0, -MANIFEST_FILE.length);
    const entriesByPart = new Map(manifest.parts.map(({ id }) => [id, [] as ZipEntry[]]));
    for (const entry of entries) {
        if (!entry.name.startsWith(folder)) continue;
        entry.name = entry.name.slice(folder.length);
        entriesByPart.get(partOf(entry.name) ?? '')?.push(entry);
    }

    return {
        manifest,
        async readPart(part) {
            const files: PackageFile[] = [];
            let leftBytes = part.length_bytes;
            for (const entry of entriesByPart.get(part.id) ?? []) {
                leftBytes -= entry.sizeBytes;
                if (leftBytes < 0) throw new PackageError('oversized', entry.name);
                files.push({ name: entry.name, bytes: await readZipEntry(zip, entry) });
            }
            return files;
        },
        async readFile(name) {
            const id = partOf(name);
            const part = manifest.parts.find((part) => part.id === id);
            const entry = part && entriesByPart.get(part.id)?.find((entry) => entry.name === name);
            if (!entry) return null;
            if (entry.sizeBytes > part.length_bytes) throw new PackageError('oversized', name);
            return readZipEntry(zip, entry);
        },
    };
}

/** Checks a package both ways that it is read: by its directory, and by its parts' byte ranges. */
export async function verifyPackage(zip: RandomAccess, sha256: Sha256): Promise<OpenPackage> {
    const opened = await openPackage(zip);
    for (const part of opened.manifest.parts) {
        await verifyPart(part, await opened.readPart(part), sha256);
        try {
            const range = await readExactly(zip, part.offset_bytes, part.length_bytes);
            await verifyPart(part, splitPart(range), sha256);
        } catch {
            throw new PackageError(
                'corrupt',
                `part ${part.id} has moved: was the package zipped again?`,
            );
        }
    }
    return opened;
}
