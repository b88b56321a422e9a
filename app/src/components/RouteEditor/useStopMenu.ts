import { LEG_MODES, legPoints, lineDistanceM, positionAtDistance } from '@hachure/core';
import { useServices } from '../../providers/services';
import { selectPlan } from '../../reducer/draft.reducer';
import { type MenuItem, usePrompts } from '../Prompts/usePrompts';
import { snapDistanceM } from './snapping';
import { LEG_ICONS } from './LegMode';

const LEG_LABELS = {
    walk: 'Walk here along paths',
    cycle: 'Cycle here',
    straight: 'Go straight here',
};

/** Opens the menu of what can be done to a stop, and to the leg that leads to it. */
export function useStopMenu() {
    const { store, planner } = useServices();
    const { askName, menu } = usePrompts();
    return (order: number) => {
        const plan = selectPlan(store.getState());
        const { name, leg: mode } = plan[order]!;
        const rename = () =>
            askName({
                title: 'Name this stop',
                suggestion: name ?? '',
                save: async (chosen) => planner.rename(order, chosen),
                other: name
                    ? { label: 'Remove the name', onPress: () => planner.rename(order, undefined) }
                    : undefined,
            });
        // For those who cannot drag: with a keyboard, a screen reader or gloves.
        function moveToCentre() {
            const { camera } = store.getState().map;
            planner.move(order, camera.centre, snapDistanceM(camera));
        }
        function insert() {
            const points = legPoints(plan, order);
            planner.insertBefore(order, positionAtDistance(points)(lineDistanceM(points) / 2));
        }
        const legItems: MenuItem[] = [
            ...LEG_MODES.filter((leg) => leg !== mode).map((leg) => ({
                label: LEG_LABELS[leg],
                icon: LEG_ICONS[leg],
                onPress: () => planner.setLeg(order, leg),
            })),
            { label: 'Insert a stop before', icon: 'plus', onPress: insert },
        ];
        return menu(name ?? `Stop ${order + 1}`, [
            { label: name ? 'Rename' : 'Name', icon: 'form-textbox', onPress: rename },
            { label: 'Move to the map’s centre', icon: 'crosshairs', onPress: moveToCentre },
            ...(order > 0 ? legItems : []),
            { label: 'Remove', icon: 'close', danger: true, onPress: () => planner.remove(order) },
        ]);
    };
}
