import { ownPaceKmh, WALKING_PACE_KMH } from '@hachure/core';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../providers/services';
import { useListQuery } from '../../queries/library.queries';
import { settingsChanged } from '../../reducer/settings.reducer';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Stepper } from '../Common/Stepper';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';

const STEP_KMH = 0.2;
const RECENT_TRACKS = 30;

export function PaceCard() {
    const units = useUnits();
    const dispatch = useDispatch();
    const paceKmh = useAppSelector((state) => state.settings.pace_kmh);
    const recent = useListQuery({ kind: 'track', count: RECENT_TRACKS }).data ?? [];
    const ownKmh = ownPaceKmh(recent.filter((summary) => summary.kind === 'track'));
    const speed = (kmh: number) => units.speed(kmh / 3.6);
    const setPace = (kmh: number) => dispatch(settingsChanged({ pace_kmh: kmh }));
    function step(label: string, byKmh: number) {
        const nextKmh = Number((paceKmh + byKmh).toFixed(1));
        const disabled = nextKmh < WALKING_PACE_KMH.least || nextKmh > WALKING_PACE_KMH.most;
        return { label, disabled, onPress: () => setPace(nextKmh) };
    }
    return (
        <Card title="Route times">
            <Stepper
                label="Pace"
                hint="On the level"
                value={speed(paceKmh)}
                less={step('Slower pace', -STEP_KMH)}
                more={step('Faster pace', STEP_KMH)}
            />
            <Text type="detail" tone="muted">
                Naismith’s rule adds time for the climb.{' '}
                {ownKmh === null
                    ? 'Record a walk to find your own pace.'
                    : `Your recent walks come to ${speed(ownKmh)}.`}
            </Text>
            {ownKmh !== null && ownKmh !== paceKmh && (
                <Button look="quiet" label="Use my own pace" onPress={() => setPace(ownKmh)} />
            )}
        </Card>
    );
}
