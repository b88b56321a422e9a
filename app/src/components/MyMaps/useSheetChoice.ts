import type { MapProduct, Route, Sheet } from '@hachure/core';
import { useCallback, useState } from 'react';
import { useServices } from '../../providers/services';
import { selectCompleteSheets, totalM, uncovered } from '../../services/routes/coverage';
import { mostDetailed, sheetsAlong } from '../../services/shop/routePlan';

/** Which of a collection's sheets the user has picked, by tapping them or by naming a route. */
export function useSheetChoice(sheets: MapProduct[]) {
    const { store } = useServices();
    const [chosen, setChosen] = useState<Sheet[]>([]);
    /** `outsideM` is how much of it neither this collection nor an installed sheet covers. */
    const [route, setRoute] = useState<Route & { outsideM: number }>();

    const toggle = useCallback(
        (sheet: Sheet) => {
            if (selectCompleteSheets(store.getState()).some(({ id }) => id === sheet.id)) return;
            setChosen((before) => {
                const others = before.filter(({ id }) => id !== sheet.id);
                return others.length < before.length ? others : [...before, sheet];
            });
        },
        [store],
    );

    /** Gives all the sheets that a route crosses, in walking order, and chooses those not installed. */
    function chooseFor(next: Route) {
        const installed = selectCompleteSheets(store.getState());
        const parts = mostDetailed(sheetsAlong(uncovered(next.points, []), sheets));
        const needed = [...new Set(parts.flatMap((part) => part.sheets.slice(0, 1)))];
        setChosen(needed.filter(({ id }) => !installed.some((sheet) => sheet.id === id)));
        setRoute({ ...next, outsideM: totalM(uncovered(next.points, [...needed, ...installed])) });
        return needed;
    }
    return { chosen, route, toggle, chooseFor };
}
