import { routeFigures, stopsOf } from '@hachure/core';
import type { Draft } from '../../storage/drafts';

/** A draft as the library saves it. `withHeights` is its line with the maps' heights filled in. */
export function routeFromDraft(draft: Draft, name: string, withHeights = draft.points) {
    const { descent_m, ...figures } = routeFigures(withHeights);
    const line = { points: draft.points, stops: stopsOf(draft) };
    return {
        kind: 'route',
        record: { name, ...line, ...figures, origin: draft.basedOn?.origin ?? 'phone' },
    } as const;
}
