import { Zip, ZipDeflate } from 'fflate';
import { gpxFileName } from './names';

type Write = (bytes: Uint8Array) => void;

/** Streams a zip of GPX files, so that no more than a piece of one is ever in memory. */
export class GpxZipWriter {
    private readonly zip: Zip;
    private readonly paths = new Set<string>();

    constructor(write: Write) {
        this.zip = new Zip((error, bytes) => {
            if (error) throw error;
            write(bytes);
        });
    }

    /** The file's path is `prefix` and then the name, made safe, and numbered if it is taken. */
    async add(prefix: string, name: string, fill: (write: Write) => Promise<void>): Promise<void> {
        const plainPath = prefix + gpxFileName(name);
        let path = plainPath;
        for (let copy = 2; this.paths.has(path.toLowerCase()); copy++)
            path = plainPath.replace(/\.gpx$/, ` ${copy}.gpx`);
        this.paths.add(path.toLowerCase());
        // The lightest level: GPX still shrinks severalfold, and higher ones are slow with no JIT.
        const entry = new ZipDeflate(path, { level: 1 });
        this.zip.add(entry);
        await fill((bytes) => entry.push(bytes));
        entry.push(new Uint8Array(), true);
    }

    end(): void {
        this.zip.end();
    }
}
