// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Whatever compiles core's source needs these types too.
/// <reference path="./saxen.d.ts" />
import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Parser } from 'saxen';
import { runSteps, runStepsAsync } from '../steps';
import type { GpxContents } from './contents';
import { GpxCollector } from './GpxCollector';
import { GPX_MAX_BYTES, GpxError } from './GpxError';
import { notGpx } from './otherFormats';

/** Under a frame's work without a JIT. */
const SLICE_BYTES = 32_000;
const HEAD_BYTES = 1024;

/** Reads GPX 1.0 or 1.1, or throws a `GpxError`. */
export function readGpx(bytes: Uint8Array): GpxContents {
    return runSteps(readSlices(bytes));
}

/** `readGpx`, waiting on `pause` between slices. That is given the share read so far, from 0 to 1. */
export function readGpxInSlices(
    bytes: Uint8Array,
    pause: (shareRead: number) => Promise<unknown>,
): Promise<GpxContents> {
    return runStepsAsync(readSlices(bytes), pause);
}

function* readSlices(bytes: Uint8Array): Generator<number, GpxContents> {
    if (bytes.length === 0) throw new GpxError('blank');
    if (bytes.length > GPX_MAX_BYTES) throw new GpxError('too_big');
    const decode = decoderFor(bytes);
    const collector = new GpxCollector();
    let readBytes = 0;
    const parser = new Parser()
        .on('openTag', collector.open)
        .on('closeTag', collector.close)
        .on('text', collector.text)
        .on('cdata', (text) => collector.text(text.replace(/&/g, '&amp;')))
        .on('error', ({ message }) => {
            throw new GpxError(readBytes < bytes.length ? 'damaged' : 'cut_short', message);
        });

    for (let sliceBytes = SLICE_BYTES; readBytes < bytes.length;) {
        if (readBytes > 0) yield readBytes / bytes.length;
        const { elementsSeen } = collector;
        parser.write(decode(bytes.subarray(readBytes, readBytes + sliceBytes)));
        readBytes += sliceBytes;
        // The parser rereads an unfinished text with each slice, so a huge one needs longer strides.
        sliceBytes = collector.elementsSeen > elementsSeen ? SLICE_BYTES : sliceBytes * 2;
    }
    parser.end();
    if (collector.elementsSeen === 0) throw new GpxError('not_gpx');
    if (collector.contents.unreadablePoints && !hasPoints(collector.contents))
        throw new GpxError('bad_position');
    return collector.contents;
}

function hasPoints({ routes, tracks, waypoints }: GpxContents): boolean {
    const lines = [
        waypoints,
        ...routes.map(({ points }) => points),
        ...tracks.flatMap(({ segments }) => segments),
    ];
    return lines.some((line) => line.length > 0);
}

/** XML names its encoding by a byte order mark or in its declaration, and is otherwise UTF-8. */
function decoderFor(bytes: Uint8Array): (slice: Uint8Array) => string {
    const head = legacyHookDecode(bytes.subarray(0, HEAD_BYTES)).trimStart();
    if (!head.startsWith('<')) throw notGpx(head);
    // .NET programs declare UTF-16 over UTF-8. Real UTF-16 has the mark.
    const declared = /^<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([^"']+)/i.exec(head)?.[1];
    const encoding = getBOMEncoding(bytes) ?? declared ?? 'utf-8';

    let decoder: InstanceType<typeof TextDecoder>;
    return (slice) => {
        try {
            decoder ??= new TextDecoder(encoding, { fatal: true });
            return decoder.decode(slice, { stream: true });
        } catch {
            throw new GpxError('encoding', `It cannot be read as ${encoding}.`);
        }
    };
}
