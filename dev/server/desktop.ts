import type { OperatorContext } from '@hachure/api';
import type { Route, SyncItem } from '@hachure/core';
import { randomUUID } from 'node:crypto';
import { routeAlong } from './seed/library';
import { WALKS } from './seed/walks';

/** About 300 m, which shows on a thumbnail. */
const DETOUR_DEG = 0.003;

/** A plain INSERT of the record's own fields. One that is there already is left as it is. */
export async function insertRecord({ database }: OperatorContext, user_id: string, item: SyncItem) {
    const row = { ...item.record, user_id };
    const [table, columns] = [`${item.kind}s`, Object.keys(row).join(', ')];
    await database.query(
        `INSERT INTO ${table} (${columns})
         SELECT ${columns} FROM json_populate_record(NULL::${table}, $1) ON CONFLICT DO NOTHING`,
        [JSON.stringify(row)],
    );
}

async function addRoute(operator: OperatorContext, userId: string): Promise<string> {
    const [{ count }] = await operator.database.query(
        'SELECT count(*)::integer FROM routes WHERE user_id = $1',
        [userId],
    );
    const { name, points } = WALKS[count % WALKS.length]!;
    const record: Route = {
        id: randomUUID(),
        name,
        ...routeAlong(points),
        updated_at: new Date().toISOString(),
        deleted: false,
        origin: 'desktop',
    };
    await insertRecord(operator, userId, { kind: 'route', record });
    return name;
}

/** Drags the middle of the latest route northwards. */
async function editRoute({ database }: OperatorContext, userId: string): Promise<string> {
    const [route]: Route[] = await database.query(
        'SELECT * FROM routes WHERE user_id = $1 AND NOT deleted ORDER BY updated_at DESC LIMIT 1',
        [userId],
    );
    if (!route) throw new Error('This account has no route in the cloud to edit.');
    const middle = Math.floor(route.points.length / 2);
    const { points, distance_m } = routeAlong(
        route.points.map((at, index) =>
            index === middle ? { ...at, lat: at.lat + DETOUR_DEG } : at,
        ),
    );
    await database.query(
        'UPDATE routes SET points = $3, distance_m = $4 WHERE user_id = $1 AND id = $2',
        [userId, route.id, JSON.stringify(points), distance_m],
    );
    return route.name;
}

/** Edits by plain SQL, which bypass the API as another client might. Each gives the route's name. */
export const DESKTOP_ACTIONS = new Map([
    ['add', addRoute],
    ['edit', editRoute],
]);
