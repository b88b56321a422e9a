import type { Route, RoutePoint } from '@hachure/core';
import type { Sql } from './Database';
import { Document } from './Document';

/** A route that is being drawn. */
export interface Draft {
    points: RoutePoint[];
    /** The saved route that it will replace, as that stood when editing began. */
    basedOn: Route | null;
    changed: boolean;
}

/** Each account has one, and so does the guest. */
export function draftOf(sql: Sql, userId: string | null): Document<Draft> {
    return new Document(sql, `draft/${userId}`);
}

/** Does nothing if there is none to hand over. Call it inside a transaction. */
export async function moveDraft(
    sql: Sql,
    fromId: string | null,
    toId: string | null,
): Promise<void> {
    const draft = await draftOf(sql, fromId).read();
    if (!draft) return;
    await draftOf(sql, fromId).write(null);
    await draftOf(sql, toId).write(draft);
}
