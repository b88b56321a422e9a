import { watch } from '../store/store';
import type { Context } from './Context';

/** Fills the disk reserve now, and again whenever the free space has been measured. */
export function refillReserve({ store, reserve, reportFailure }: Context, signal: AbortSignal) {
    const refill = () => reportFailure(reserve.fill());
    watch(store, (state) => state.device.space, refill, signal);
    return reserve.fill();
}
