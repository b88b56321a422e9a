import { isSamePlace, routeFigures, stopsOf } from '@hachure/core';
import type { Draft } from '../../storage/drafts';
import { lacksAscent } from './routeCardText';

/** An unchanged line keeps figures that came from a finer line, or from maps that this device lacks. */
function figuresOf({ points, basedOn }: Draft, withHeights: Draft['points']) {
    const isSameLine =
        basedOn?.points.length === points.length &&
        basedOn.points.every((point, index) => isSamePlace(point, points[index]!));
    const measured = routeFigures(withHeights);
    const knowsMoreNow = basedOn && lacksAscent(basedOn) && measured.ascent_m !== null;
    const { distance_m, ascent_m, ascent_partial } =
        isSameLine && !knowsMoreNow ? basedOn : measured;
    return { distance_m, ascent_m, ascent_partial };
}

/** A draft as the library saves it. `withHeights` is its line with the maps' heights filled in. */
export function routeFromDraft(draft: Draft, name: string, withHeights = draft.points) {
    const line = { points: draft.points, stops: stopsOf(draft) };
    const origin = draft.basedOn?.origin ?? 'phone';
    const record = { name, ...line, ...figuresOf(draft, withHeights), origin };
    return { kind: 'route', record } as const;
}
