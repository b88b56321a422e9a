import type { Sheet } from '@hachure/core';
import { useCallback } from 'react';
import { useAppSelector } from '../../providers/services';
import type { Services } from '../../services/createServices';
import { routesServedBy, selectCompleteSheets } from '../../services/routes/coverage';
import { Status } from '../Common/Status';
import { useLibrary } from '../Common/useLibrary';
import { useUnits } from '../Common/useUnits';

/** Names the user's routes that lack this sheet. */
export function RoutesCompleted({ sheet }: { sheet: Sheet }) {
    const units = useUnits();
    const installed = useAppSelector(selectCompleteSheets);
    const served = useLibrary(
        useCallback(
            ({ library }: Services) => routesServedBy(sheet, installed, library),
            [sheet, installed],
        ),
    );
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
