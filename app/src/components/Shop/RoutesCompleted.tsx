import type { Sheet } from '@hachure/core';
import { useAppSelector } from '../../providers/services';
import { useRoutesServedQuery } from '../../queries/routes.queries';
import { selectCompleteSheets } from '../../services/routes/coverage';
import { Status } from '../Common/Status';
import { useUnits } from '../Common/useUnits';

/** Names the user's routes that lack this sheet. */
export function RoutesCompleted({ sheet }: { sheet: Sheet }) {
    const units = useUnits();
    const installedIds = useAppSelector(selectCompleteSheets).map(({ id }) => id);
    const served = useRoutesServedQuery({ sheet, installedIds }).currentData;
    return served?.map(({ id, name, coveredM, missingM }) => {
        const part = coveredM < missingM ? `${units.distance(coveredM)} of ` : '';
        return (
            <Status
                key={id}
                icon="hiking"
                tone="good"
                text={`Covers ${part}the missing ${units.distance(missingM)} of ${name}`}
            />
        );
    });
}
