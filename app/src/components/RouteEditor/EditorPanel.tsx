import { routeFigures, travelOf } from '@hachure/core';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useIsDesktop, useServices } from '../../providers/services';
import { selectPlan } from '../../reducer/draft.reducer';
import { formatCount } from '../../services/format/quantities';
import type { Draft } from '../../storage/drafts';
import { Button, ButtonRow } from '../Common/Button';
import type { ProfileMark } from '../Route/HeightProfile';
import { RouteFigureRow } from '../Route/RouteFigureRow';
import { useHeights } from '../Route/useTerrain';
import { Advice } from './Advice';
import { EditorProfile } from './EditorProfile';
import { StopList, StopRow } from './StopList';
import { SMALL_HEIGHT_PT, useStyles } from './style';
import { useSaveDraft } from './useSaveDraft';

// Each part keeps its height while it is empty, so that the map does not move between taps.
export function EditorPanel({ draft, ...marker }: { draft: Draft } & ProfileMark) {
    const styles = useStyles();
    const { isLandscape, isTablet, height } = useFrame();
    const { planner } = useServices();
    const save = useSaveDraft();
    const plan = useAppSelector(selectPlan);
    const selected = useAppSelector((state) => state.draft.selected);
    const [listOpen, setListOpen] = useState(false);
    const heights = useHeights(draft.points).data;

    const hasRoomForAll = isTablet && isLandscape;
    const isSmall = height < SMALL_HEIGHT_PT;
    const profilePt = isTablet || isLandscape ? 110 : isSmall ? 34 : 60;
    const stop = selected !== null && !listOpen && !hasRoomForAll && plan[selected];
    const list = (
        <View
            style={[
                styles.list,
                isLandscape ? styles.fill : { height: height * (isSmall ? 0.22 : 0.28) },
            ]}
        >
            <StopList />
        </View>
    );
    const chart = !useIsDesktop() && (
        <EditorProfile points={draft.points} heightPt={profilePt} {...marker} />
    );
    return (
        <SafeAreaView
            edges={isLandscape ? ['top', 'bottom', 'left', 'right'] : ['bottom']}
            style={[styles.panel, isLandscape && styles.sidePanel]}
        >
            <View style={[styles.summary, isLandscape && styles.fill]}>
                <RouteFigureRow
                    figures={heights?.figures ?? routeFigures(draft.points)}
                    travel={travelOf(draft)}
                />
                {listOpen && !hasRoomForAll ? list : chart}
                {stop ? (
                    <StopRow
                        stop={stop}
                        order={selected}
                        onRemove={(order) => planner.remove(order)}
                    />
                ) : (
                    <Advice points={draft.points} />
                )}
                {hasRoomForAll && list}
                <View style={styles.actions}>
                    <ButtonRow>
                        {!hasRoomForAll && (
                            <Button
                                look="quiet"
                                icon={listOpen ? 'chart-areaspline' : 'format-list-numbered'}
                                label={listOpen ? 'Profile' : formatCount(plan.length, 'stop')}
                                disabled={plan.length === 0 && !listOpen}
                                onPress={() => setListOpen(!listOpen)}
                            />
                        )}
                        <Button label="Save" disabled={plan.length < 2} onPress={save} />
                    </ButtonRow>
                </View>
            </View>
        </SafeAreaView>
    );
}
