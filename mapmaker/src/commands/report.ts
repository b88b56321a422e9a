import { carries, type Manifest } from '@hachure/core';

const CLEAR_LINE = '\r\x1b[K';

/** Counts up on one line in a terminal, and by quarters in a log. */
export function progressOf(title: string): (done: number, total: number) => void {
    let quartersShown = 0;
    return (done, total) => {
        const line = `${title}: ${done} of ${total} tiles`;
        const quarters = Math.floor((4 * done) / total);
        if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + (done < total ? line : ''));
        else if (quarters > quartersShown) console.error(line);
        quartersShown = quarters;
    };
}

export function summaryOf(manifest: Manifest): string {
    const { id, name, version, min_zoom, max_zoom, size_bytes } = manifest;
    const size = `${(size_bytes / 1e6).toFixed(1)} MB`;
    const carried = (['names', 'heights', 'paths'] as const).filter((kind) =>
        carries(manifest, kind),
    );
    const extras =
        carried.length > 0 ? `, with ${new Intl.ListFormat('en-GB').format(carried)}` : '';
    return `${id} "${name}", edition ${version}, zoom ${min_zoom} to ${max_zoom}, ${size}${extras}`;
}
