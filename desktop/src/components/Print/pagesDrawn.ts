import type { ReduxStore } from '../../../../app/src/store/store';

/** One piece of work can start the next, so it takes a few quiet frames to be sure. */
const QUIET_FRAMES = 10;

/** Resolves once every map has its tiles, and the route card its heights and hazards. */
export async function pagesDrawn(store: ReduxStore): Promise<void> {
    const isBusy = () =>
        document.querySelector('.pages [data-drawing]') ||
        Object.values(store.getState().queries.queries).some(
            (query) => query?.status === 'pending',
        );
    for (let quiet = 0; quiet < QUIET_FRAMES; quiet = isBusy() ? 0 : quiet + 1)
        await new Promise(requestAnimationFrame);
}
