import { useCallback } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { selectUserId } from '../../reducer/account.reducer';
import type { Services } from '../../services/createServices';
import { useLoaded } from './useLoaded';

/** A read of the library that is made again whenever it changes. `read` must be memoised. */
export function useLibrary<Value>(read: (services: Services) => Promise<Value>): Value | undefined {
    const services = useServices();
    const revision = useAppSelector((state) => state.library.revision);
    const userId = useAppSelector(selectUserId);
    const loaded = useLoaded(
        useCallback(
            async () => ({ revision, userId, value: await read(services) }),
            [read, services, revision, userId],
        ),
    );
    // One account's records must not linger on another's screen, even for a moment.
    return loaded?.userId === userId ? loaded.value : undefined;
}

const readWaypoints = ({ library }: Services) => library.newest('waypoint');

export const useWaypoints = () => useLibrary(readWaypoints);

/** Null if there is no such record. */
export function useRecord(id: string | null) {
    const opened = useLibrary(
        useCallback(async ({ library }: Services) => (id ? library.open(id) : null), [id]),
    );
    return opened && opened.summary.id !== id ? undefined : opened;
}
