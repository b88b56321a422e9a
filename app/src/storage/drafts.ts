import {
    LEG_MODES,
    type Route,
    type RouteLine,
    type RoutePoint,
    type RouteStop,
} from '@hachure/core';
import { z } from 'zod';
import type { Sql } from './Database';
import { Document } from './Document';
import { lineSchema, SUMMARY_SCHEMAS } from './recordSchemas';
import { findVisible } from './visibleRecords';

/** One step of undo or redo: a splice of the points, and all the stops as they then are. */
export interface LineEdit {
    start: number;
    removeCount: number;
    points: RoutePoint[];
    stops: RouteStop[];
}

/** A route that is being drawn. */
export interface Draft extends RouteLine {
    /** The saved route that it will replace, as that stood when editing began. */
    basedOn: Route | null;
    /** What Undo and Redo would do, next last. */
    undo: LineEdit[];
    redo: LineEdit[];
}

const stops = z.array(
    z.object({
        index: z.int(),
        lat: z.number(),
        lon: z.number(),
        leg: z.enum(LEG_MODES),
        name: z.string().optional(),
    }),
);
const edits = z.array(
    z.object({ start: z.int(), removeCount: z.int(), points: lineSchema, stops }),
);

/** The first release stored neither stops nor edits. */
const draftSchema: z.ZodType<Draft> = z.object({
    points: lineSchema,
    stops: stops.catch([]),
    basedOn: SUMMARY_SCHEMAS.route.omit({ sketch: true }).extend({ points: lineSchema }).nullable(),
    undo: edits.catch([]),
    redo: edits.catch([]),
});

/** Each account has one, and so does the guest. */
export function draftOf(sql: Sql, userId: string | null): Document<Draft> {
    return new Document(sql, `draft/${userId}`, draftSchema);
}

/**
 * A guest who signs in part of the way through a route takes it along, unless the account has a
 * draft of its own, or may not see the route being edited. Call it inside a transaction.
 */
export async function takeGuestDraft(sql: Sql, userId: string): Promise<void> {
    const draft = await draftOf(sql, null).read();
    if (!draft || (await draftOf(sql, userId).read())) return;
    if (draft.basedOn && !(await findVisible(sql, userId, draft.basedOn.id))) return;
    await draftOf(sql, null).write(null);
    await draftOf(sql, userId).write(draft);
}
