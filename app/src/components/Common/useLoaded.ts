import { useEffect, useState } from 'react';
import { useServices } from '../../providers/services';
import { reportFailure } from '../../services/Context';

/**
 * The result of a read from the device, undefined until it first arrives. `load` must be memoised:
 * a new one reads again, and the old result stays meanwhile.
 */
export function useLoaded<Value>(load: () => Promise<Value>): Value | undefined {
    const { store } = useServices();
    const [value, setValue] = useState<Value>();
    useEffect(() => {
        let wanted = true;
        reportFailure(
            store,
            load().then((loaded) => wanted && setValue(loaded)),
        );
        return () => {
            wanted = false;
        };
    }, [load, store]);
    return value;
}
