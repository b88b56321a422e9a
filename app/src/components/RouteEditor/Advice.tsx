import { hazardTotals, PATH_LEG_MAX_M, type RoutePoint } from '@hachure/core';
import { View } from 'react-native';
import { useAppSelector, useIsDesktop, useServices } from '../../providers/services';
import { type LegNote, selectPlan } from '../../reducer/draft.reducer';
import { Button } from '../Common/Button';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { useHazards } from '../Route/useTerrain';
import { useStyles } from './style';

const HAZARDS_NAMED = 2;
const MOUSE_HINTS = [
    'Click the map where the route starts.',
    'Now click where you want to go.',
    'Click to add a stop. Drag one to move it, or a small dot to add one between.',
];
const TOUCH_HINTS = [
    'Tap the map where the route starts.',
    'Now tap where you want to go.',
    'Tap to add a stop. Hold one to move it, or a small dot to add one between.',
];

function noteText({ reason }: LegNote, way: string, longestLeg: string): string {
    return {
        no_data: 'Straight, as your maps have no routing data here.',
        too_far: `Straight: paths are followed for up to ${longestLeg} a leg.`,
        no_path_near: `Straight, as one end has no ${way} near it.`,
        not_connected: `Straight, as no ${way} joins these stops.`,
        off_path: `An end of this leg is straight, with no ${way} to follow.`,
        detour: 'The paths go a long way round.',
    }[reason];
}

/** What the user most needs to know now: hazards, then how the last leg went, then what to do next. */
export function Advice({ points }: { points: RoutePoint[] }) {
    const styles = useStyles();
    const units = useUnits();
    const { planner } = useServices();
    const hints = useIsDesktop() ? MOUSE_HINTS : TOUCH_HINTS;
    const plan = useAppSelector(selectPlan);
    const note = useAppSelector((state) => state.draft.note);
    const hazards = hazardTotals(useHazards(points).data?.stretches ?? []).map(
        ({ title }) => title,
    );
    const unnamed = hazards.splice(HAZARDS_NAMED).length;
    const way = note && plan[note.stop]?.leg === 'cycle' ? 'way for cycles' : 'path';
    return (
        <View aria-live="polite" style={styles.advice}>
            <View style={styles.fill}>
                {hazards.length > 0 && (
                    <Status
                        icon="alert"
                        tone="danger"
                        text={hazards.join(' · ') + (unnamed ? ` · ${unnamed} more` : '')}
                    />
                )}
                {(note || hazards.length === 0) && (
                    <Text type="detail" tone={note ? 'text' : 'muted'}>
                        {note
                            ? noteText(note, way, units.distance(PATH_LEG_MAX_M))
                            : hints[Math.min(plan.length, 2)]}
                    </Text>
                )}
            </View>
            {note?.reason === 'detour' && (
                <Button
                    look="quiet"
                    label="Go straight"
                    onPress={() => planner.setLeg(note.stop, 'straight')}
                />
            )}
        </View>
    );
}
