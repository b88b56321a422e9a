// What a stored route, track or waypoint must look like to be used. Limits are the server's to check.
import type { RoutePoint, ServerCopy, Write } from '@hachure/core';
import { z } from 'zod';
import type { Sketch } from './sketch';

function isPoint(point: Partial<RoutePoint> | null): boolean {
    return (
        typeof point?.lat === 'number' &&
        typeof point.lon === 'number' &&
        (point.ele === null || typeof point.ele === 'number')
    );
}

const isOutline = (line: unknown) => Array.isArray(line) && line.every(Array.isArray);

/** Not `z.array(z.object())`, which copies every point and is many times slower with no JIT. */
export const lineSchema = z.custom<never[]>((line) => Array.isArray(line) && line.every(isPoint));

const sketch = z
    .custom<Sketch>((value) => {
        const { bbox, lines } = (value ?? {}) as Partial<Sketch>;
        return bbox?.length === 4 && Array.isArray(lines) && lines.every(isOutline);
    })
    .nullable();

const time = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const named = z.looseObject({
    id: z.string(),
    name: z.string(),
    updated_at: time,
    deleted: z.boolean(),
});
const measured = named.extend({ distance_m: z.number(), ascent_m: z.number().nullable() });

const route = measured.extend({ origin: z.enum(['phone', 'desktop']) });
const waypoint = named.extend({ lat: z.number(), lon: z.number() });
const track = measured.extend({
    started_at: time,
    ended_at: time.nullable(),
    moving_s: z.number(),
    max_speed_ms: z.number(),
});

export const SUMMARY_SCHEMAS = {
    route: route.extend({ sketch }),
    track: track.extend({ sketch }),
    waypoint,
};

const item = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('route'), record: route.extend({ points: lineSchema }) }),
    z.object({ kind: z.literal('track'), record: track.extend({ segments: z.array(lineSchema) }) }),
    z.object({ kind: z.literal('waypoint'), record: waypoint }),
]);

export const writeSchema: z.ZodType<Write> = item.and(
    z.object({ write_id: z.string(), base_version: time.nullable() }),
);

export const serverCopySchema: z.ZodType<ServerCopy> = item.and(
    z.object({ write_id: z.string().nullable(), version: time }),
);
