import { GZIPPED_JSON_TYPE, PUSH_MAX_BYTES } from '@hachure/core';
import { BadRequestException, PayloadTooLargeException } from '@nestjs/common';
import type { Request } from 'express';
import { finished, PassThrough, type Transform } from 'node:stream';
import { json } from 'node:stream/consumers';
import { createUnzip } from 'node:zlib';
import { spool, type Spooled } from '../http/spool';

/** Real points take over 25 bytes each. A body of nothing but `{},` would parse to gigabytes. */
const MAX_OBJECTS_AND_ARRAYS = PUSH_MAX_BYTES / 25;
const OPENING_BRACKETS = Buffer.from('{[');

function countOpeningBrackets(chunk: Buffer): number {
    let count = 0;
    for (const bracket of OPENING_BRACKETS)
        for (let at = chunk.indexOf(bracket); at >= 0; at = chunk.indexOf(bracket, at + 1)) count++;
    return count;
}

function decompressed(request: Request): Transform {
    const isCompressed =
        request.is(GZIPPED_JSON_TYPE) ||
        /gzip|deflate/i.test(request.get('Content-Encoding') ?? '');
    const body = isCompressed ? createUnzip({ chunkSize: 1 << 18 }) : new PassThrough();
    // Not `pipeline`, which would close the socket before a refusal could be sent.
    finished(request, (error) => error && body.destroy(new BadRequestException()));
    return request.pipe(body).once('close', () => request.resume());
}

async function* withinLimits(chunks: AsyncIterable<Buffer>) {
    let [sizeBytes, brackets] = [0, 0];
    for await (const chunk of chunks) {
        sizeBytes += chunk.length;
        brackets += countOpeningBrackets(chunk);
        if (sizeBytes > PUSH_MAX_BYTES || brackets > MAX_OBJECTS_AND_ARRAYS)
            throw new PayloadTooLargeException();
        yield chunk;
    }
}

function refuseIfMalformed(error: NodeJS.ErrnoException): never {
    const isMalformed = error.name === 'SyntaxError' || error.code?.startsWith('Z_');
    throw isMalformed ? new BadRequestException() : error;
}

/** Takes in a push without parsing it, so that a slow upload holds up no other. */
export async function receivePush(request: Request): Promise<Spooled> {
    if (Number(request.get('Content-Length')) > PUSH_MAX_BYTES)
        throw new PayloadTooLargeException();
    return spool(withinLimits(decompressed(request))).catch(refuseIfMalformed);
}

export function parsePush({ stream }: Spooled): Promise<unknown> {
    return json(stream).catch(refuseIfMalformed);
}
