import { Gunzip, Inflate, strFromU8, strToU8 } from 'fflate';
import { PackageError } from '../mapPackage/PackageError';
import { type RandomAccess, readZipDirectory, type ZipEntry } from '../mapPackage/zipDirectory';
import { readPackedEntry } from '../mapPackage/zipEntries';
import { GPX_MAX_BYTES, GpxError } from './GpxError';
import { notGpxByName } from './otherFormats';

type Pause = () => Promise<unknown>;

/** A file to import: the chosen one, or one inside it. Reading it may throw a `GpxError`. */
export interface GpxSource {
    name: string;
    read(pause: Pause): Promise<Uint8Array>;
}

/** GPX shrinks about tenfold, so this is a frame's work without a JIT. */
const INFLATE_STEP_BYTES = 8192;
/** What macOS and other systems add to a zip, unasked. */
const HIDDEN_ENTRY = /(^|\/)(__MACOSX\/|\.[^./])/;
const GPX_ENTRY = /\.gpx(\.gz|\.xml|\.txt)?$/i;
const NO_GPX = 'This zip holds no GPX files. If it is a map, use “Import from file” in My Maps.';
const NESTED_ZIP = 'This is a zip inside a zip. Unpack it, and import it by itself.';

const startsWith = (bytes: Uint8Array, first: number, second: number) =>
    bytes[0] === first && bytes[1] === second;

async function inflate(packed: Uint8Array, Stream: typeof Gunzip | typeof Inflate, pause: Pause) {
    const chunks: Uint8Array[] = [];
    let sizeBytes = 0;
    const stream = new Stream((chunk: Uint8Array) => {
        chunks.push(chunk);
        sizeBytes += chunk.length;
    });
    for (let start = 0; start < packed.length; start += INFLATE_STEP_BYTES) {
        const end = start + INFLATE_STEP_BYTES;
        try {
            stream.push(packed.subarray(start, end), end >= packed.length);
        } catch (error) {
            throw new GpxError('bad_archive', String(error));
        }
        if (sizeBytes > GPX_MAX_BYTES) throw new GpxError('too_big');
        await pause();
    }
    const bytes = new Uint8Array(sizeBytes);
    chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
    return bytes;
}

function sourceOf(name: string, sizeBytes: number, read: GpxSource['read']): GpxSource {
    return {
        name,
        async read(pause) {
            if (sizeBytes > GPX_MAX_BYTES) throw new GpxError('too_big');
            const bytes = await read(pause);
            return startsWith(bytes, 0x1f, 0x8b) ? inflate(bytes, Gunzip, pause) : bytes;
        },
    };
}

function asGpxError(error: unknown): never {
    if (!(error instanceof PackageError)) throw error;
    throw new GpxError(error.fault === 'unsupported_zip' ? 'locked_archive' : 'bad_archive');
}

/** None for what is no kind of route or track, such as a photograph. */
function sourcesOfEntry(zip: RandomAccess, entry: ZipEntry): GpxSource[] {
    // The directory gives a name's bytes, one to a character.
    const name = strFromU8(strToU8(entry.name, true)).split(/[/\\]/).at(-1)!;
    const refusal = /\.zip$/i.test(name)
        ? new GpxError('not_gpx', name, NESTED_ZIP)
        : notGpxByName(name);
    if (HIDDEN_ENTRY.test(entry.name) || !(refusal || GPX_ENTRY.test(name))) return [];
    const read = async (pause: Pause) => {
        if (refusal) throw refusal;
        const { packed, isDeflated } = await readPackedEntry(zip, entry).catch(asGpxError);
        return isDeflated ? inflate(packed, Inflate, pause) : packed;
    };
    return [sourceOf(name, entry.sizeBytes, read)];
}

/** Lists the GPX in a plain file, a .gpx.gz or a zip of many, without reading any of it yet. */
export async function gpxSourcesIn(file: RandomAccess & { name: string }): Promise<GpxSource[]> {
    const { name, sizeBytes } = file;
    if (sizeBytes < 2 || !startsWith(await file.read(0, 2), 0x50, 0x4b))
        return [sourceOf(name, sizeBytes, () => file.read(0, sizeBytes))];
    const entries = await readZipDirectory(file).catch(asGpxError);
    const sources = entries.flatMap((entry) => sourcesOfEntry(file, entry));
    if (sources.some((source) => GPX_ENTRY.test(source.name))) return sources;
    if (sources.length > 0 && !notGpxByName(name)) return sources.slice(0, 1);
    throw notGpxByName(name) ?? new GpxError('not_gpx', name, NO_GPX);
}
