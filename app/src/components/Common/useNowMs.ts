import { useEffect, useState } from 'react';
import { useServices } from '../../providers/services';

/** The time in milliseconds, afresh every second. */
export function useNowMs(): number {
    const { clock } = useServices().device;
    const [nowMs, setNowMs] = useState(clock.nowMs);
    useEffect(
        () => clock.after(1000 - (clock.nowMs() % 1000), () => setNowMs(clock.nowMs())),
        [clock, nowMs],
    );
    return nowMs;
}
