import type { Services } from '../../../app/src/services/createServices';
import { simulation, useSimulation } from '../simulation';
import { returnToLine, standStill, stray, walkAlong, walkUpScafellPike } from '../walker';
import { ActionButton } from './ActionButton';
import { Choice } from './Choice';
import { NotificationList } from './NotificationList';

export function WalkingControls({ services }: { services: Services }) {
    const { headingDeg } = useSimulation();
    function dropAtCentre() {
        standStill();
        simulation.set({ position: services.store.getState().map.camera.centre });
    }
    async function walkRoute(metresPerS: number) {
        const { following, map } = services.store.getState();
        const shown = (await services.library.open(map.saved.shown.route ?? ''))?.item;
        const route = following.route ?? (shown?.kind === 'route' ? shown.record : null);
        if (!route) return 'Show a route on the map first.';
        walkAlong(route.points, metresPerS);
        return `Walking ${route.name}.`;
    }
    return (
        <>
            <h2>Position</h2>
            <div className="actions">
                <button onClick={() => walkUpScafellPike(1.3)}>Walk up Scafell Pike</button>
                <button onClick={() => walkUpScafellPike(26)}>× 20</button>
                <button onClick={standStill}>Stand still</button>
                <button onClick={dropAtCentre}>Drop at map centre</button>
            </div>
            <ActionButton label="Walk the shown route" run={() => walkRoute(1.3)} />
            <ActionButton label="Walk it × 8" run={() => walkRoute(10.4)} />
            <div className="actions">
                <button onClick={stray}>Stray 150 m</button>
                <button onClick={returnToLine}>Return and walk on</button>
            </div>
            <Choice
                label="Permission"
                setting="location"
                options={{
                    Allowed: 'granted',
                    'While in use': 'while_in_use',
                    'No background': 'foreground_only',
                    Refused: 'refused',
                }}
            />
            <Choice
                label="GPS signal"
                setting="hasSignal"
                options={{ Present: true, Lost: false }}
            />
            <Choice
                label="Accuracy"
                setting="accuracyM"
                options={{ '6 m': 6, '30 m': 30, '120 m': 120 }}
            />
            <Choice label="Fixes" setting="gpsWander" options={{ Wander: 1 / 3, Exact: 0 }} />
            <Choice
                label="Compass"
                setting="compass"
                options={{ Good: 'good', Disturbed: 'poor', Absent: 'absent' }}
            />
            <label>
                Heading {headingDeg}°
                <input
                    type="range"
                    max={359}
                    value={headingDeg}
                    onChange={({ target }) => simulation.set({ headingDeg: target.valueAsNumber })}
                />
            </label>
            <NotificationList />
        </>
    );
}
