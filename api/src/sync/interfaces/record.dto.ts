import {
    LEG_MODES,
    NAME_MAX_CHARS,
    type Route,
    ROUTE_MAX_POINTS,
    type Track,
    type Waypoint,
} from '@hachure/core';
import { z } from 'zod';
import { component } from '../../http/openApi';

export const timeRule = z.iso
    .datetime('A time is ISO 8601 in UTC, such as 2027-05-01T09:30:00Z')
    .refine((time) => !time.startsWith('0000'), 'There is no year 0');

const name = z
    .string()
    // jsonb refuses half of a surrogate pair, as is left when a name is cut short.
    .overwrite((text) => Buffer.from(text).toString())
    .regex(
        new RegExp(`^[^\\0]{1,${NAME_MAX_CHARS}}$`, 'u'),
        `A name has 1 to ${NAME_MAX_CHARS} characters`,
    );

const named = { id: z.guid(), name, updated_at: timeRule, deleted: z.boolean() };
const position = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };
const amount = z.number().min(0);
const reading = z.number().nullable();

/** Gives up at the first bad point. Listing every fault in a long line could take gigabytes. */
function line<Points>(points: z.ZodType<Points>, message: string) {
    return z.preprocess((value, context) => {
        if (!points.validate(value)) context.addIssue(message);
        return value;
    }, points);
}

export const stopsRule = z
    .array(
        z.object({
            ...position,
            index: z.int().min(0),
            leg: z.enum(LEG_MODES),
            name: name.optional(),
        }),
    )
    .max(ROUTE_MAX_POINTS);

const route = component<Route>(
    'Route',
    z.object({
        ...named,
        points: line(
            z.array(z.object({ ...position, ele: reading })).max(ROUTE_MAX_POINTS),
            `A route has at most ${ROUTE_MAX_POINTS} points, each with lat, lon and ele`,
        ),
        stops: line(stopsRule, 'Each stop has an index, lat, lon and leg').optional(),
        distance_m: amount,
        ascent_m: amount.nullable(),
        ascent_partial: z.boolean().optional(),
        origin: z.enum(['phone', 'desktop']),
    }),
);

const trackPoint = z.object({
    ...position,
    ele: reading,
    t: reading.describe('Milliseconds since 1970'),
    acc_m: reading,
    speed_ms: reading,
});

const track = component<Track>(
    'Track',
    z.object({
        ...named,
        started_at: timeRule,
        ended_at: timeRule.nullable(),
        distance_m: amount,
        moving_s: amount,
        ascent_m: amount.nullable(),
        max_speed_ms: amount,
        segments: line(
            z.array(z.array(trackPoint)),
            'Each point has lat, lon, ele, t, acc_m and speed_ms',
        ),
    }),
);

const waypoint = component<Waypoint>('Waypoint', z.object({ ...named, ...position }));

/** A record of any kind, with these fields beside it. */
export function recordWith<Fields extends z.ZodRawShape>(fields: Fields) {
    return z.discriminatedUnion('kind', [
        z.object({ kind: z.literal('route'), record: route }).extend(fields),
        z.object({ kind: z.literal('track'), record: track }).extend(fields),
        z.object({ kind: z.literal('waypoint'), record: waypoint }).extend(fields),
    ]);
}
