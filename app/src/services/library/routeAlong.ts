import { lineToRoute, runStepsAsync, type Track } from '@hachure/core';
import { yieldToUi } from '../../concurrency/yieldToUi';
import type { NewItem } from './writeEdit';

/** A new route along a track, with a straight leg across each gap. */
export async function routeAlong(
    { segments }: Pick<Track, 'segments'>,
    name: string,
): Promise<NewItem> {
    const route = await runStepsAsync(lineToRoute(segments), yieldToUi);
    return { kind: 'route', record: { ...route, name } };
}
