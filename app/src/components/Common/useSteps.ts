import { runStepsAsync, type Steps } from '@hachure/core';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../providers/services';
import { yieldToUi } from '../../concurrency/yieldToUi';

/**
 * A computed value that may take too long for one frame. Work of one step is ready at once. Longer
 * work runs in slices, and the last such result stays meanwhile. `compute` must be memoised.
 */
export function useSteps<Result>(compute: () => Steps<Result>): Result | undefined {
    const { reportFailure } = useServices();
    const firstStep = useMemo(() => compute().next(), [compute]);
    const [result, setResult] = useState<Result>();
    useEffect(() => {
        if (firstStep.done) return;
        const steps: Steps<Result | undefined> = compute();
        reportFailure(
            runStepsAsync(steps, yieldToUi).then(
                (value) => value !== undefined && setResult(value),
            ),
        );
        return () => void steps.return(undefined);
    }, [compute, firstStep, reportFailure]);
    return firstStep.done ? firstStep.value : result;
}
