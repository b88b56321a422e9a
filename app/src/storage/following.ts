import type { RouteProgress } from '@hachure/core';
import { z, type ZodType } from 'zod';
import type { Sql } from './Database';
import { Document } from './Document';

const position = z.object({ lat: z.number(), lon: z.number() });
const place = z.object({ alongM: z.number(), reversed: z.boolean() });

const followedRoute = z.object({
    /** The route or track that it was copied from. Null for the way back along a recording. */
    id: z.string().nullable(),
    name: z.string(),
    points: z.array(position.extend({ ele: z.number().nullable() })).min(1),
    travel: z.enum(['walk', 'cycle']),
    lengthM: z.number(),
    stops: z.array(z.object({ name: z.string(), alongM: z.number() })),
    climbs: z.array(z.object({ alongM: z.number(), upM: z.number(), downM: z.number() })),
    ascentPartial: z.boolean(),
    profile: z.array(z.object({ distance_m: z.number(), ele: z.number() })),
});

const progress: ZodType<RouteProgress> = z.object({
    place: place.nullable(),
    nearest: position.extend({ alongM: z.number() }),
    straying: z.object({
        offRoute: z.boolean(),
        pendingChange: z.object({ fixes: z.int(), sinceMs: z.number() }).nullable(),
    }),
    arrived: z.boolean(),
    match: z
        .object({
            candidates: z.array(place.extend({ cost: z.number() })),
            from: position,
            lastMs: z.number(),
            joinedAt: position,
            farthestM: z.number(),
        })
        .nullable(),
});

const guidance = z.object({
    /** Null until the first fix. */
    progress: progress.nullable(),
    /** The effort made on the route so far, as a distance on the level, and the time it took. */
    pace: z.object({
        levelM: z.number(),
        takenS: z.number(),
        since: place.extend({ t: z.number() }).nullable(),
    }),
    silenced: z.boolean(),
    /** When the off-route alert last sounded. */
    warnedAtMs: z.number(),
    /** When the system will say that the GPS is lost, unless a fix postpones it. */
    lostAlertAtMs: z.number(),
});

/** A copy of the line being followed, so that no deletion or sync changes it on the hill. */
export type FollowedRoute = z.infer<typeof followedRoute>;
/** The part of following that changes with each fix. */
export type Guidance = z.infer<typeof guidance>;

export const followedRouteDocument = (sql: Sql) =>
    new Document(sql, 'followed_route', followedRoute);
export const guidanceDocument = (sql: Sql) => new Document(sql, 'guidance', guidance);

/** Starts or stops following. Call it inside a transaction. */
export async function writeFollowedRoute(sql: Sql, route: FollowedRoute | null): Promise<void> {
    await followedRouteDocument(sql).write(route);
    await guidanceDocument(sql).write(null);
}
