import type { Services } from '../../../app/src/services/createServices';
import { simulation, useSimulation } from '../simulation';
import { standStill, walkUpScafellPike } from '../walker';
import { Choice } from './Choice';

export function WalkingControls({ services }: { services: Services }) {
    const { headingDeg } = useSimulation();
    function dropAtCentre() {
        standStill();
        simulation.set({ position: services.store.getState().map.camera.centre });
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
            <Choice
                label="Permission"
                setting="location"
                options={{
                    Allowed: 'granted',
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
        </>
    );
}
