import { bestFigures, isSameLine, routeFigures, stopsOf, type SyncItem } from '@hachure/core';
import type { Device } from '../../ports/Device';
import type { Draft } from '../../storage/drafts';

/** A draft as the library saves it. `withHeights` is its line with the maps' heights filled in. */
export function routeFromDraft(draft: Draft, name: string, withHeights = draft.points) {
    const { points, basedOn } = draft;
    const measured = routeFigures(withHeights);
    // The saved figures may have come from a finer line, or from maps that this device lacks.
    const { descent_m, ...figures } =
        basedOn && isSameLine(points, basedOn.points) ? bestFigures(basedOn, measured) : measured;
    const origin = basedOn?.origin ?? 'phone';
    const record = { name, points, stops: stopsOf(draft), ...figures, origin };
    return { kind: 'route', record } as const;
}

/** A draft as a whole record, for when the user has not saved it. */
export function draftAsRecord(
    draft: Draft,
    { newId, clock }: Device,
    name = 'Unsaved route',
): SyncItem {
    const { kind, record } = routeFromDraft(draft, name);
    const updated_at = new Date(clock.nowMs()).toISOString();
    return { kind, record: { ...record, id: newId(), updated_at, deleted: false } };
}
