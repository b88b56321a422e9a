import { useEffect, useState } from 'react';
import { useServices } from '../../providers/services';

/**
 * The result of a read from the device, undefined until it first arrives. `load` must be memoised:
 * a new one reads again, and the old result stays meanwhile.
 */
export function useLoaded<Value>(load: () => Promise<Value>): Value | undefined {
    const { reportFailure } = useServices();
    const [value, setValue] = useState<Value>();
    useEffect(() => {
        let wanted = true;
        reportFailure(load().then((loaded) => wanted && setValue(loaded)));
        return () => {
            wanted = false;
        };
    }, [load, reportFailure]);
    return value;
}
