import { isSamePlace } from '@hachure/core';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useServices } from '../../providers/services';
import { selectPlan } from '../../reducer/draft.reducer';
import { settingsChanged } from '../../reducer/settings.reducer';
import type { Draft } from '../../storage/drafts';
import { SquareButton } from '../Common/Button';
import { Chips } from '../Common/Chips';
import { BackButton } from '../Common/Page';
import { LayersButton, LocateButton } from '../Home/MapButtons';
import { ScaleBar } from '../Home/ScaleBar';
import { Attribution } from '../Map/Attribution';
import { Covering } from '../Map/Covering';
import { MapOverlay } from '../Map/MapFrame';
import { type MenuItem, usePrompts } from '../Prompts/usePrompts';
import { SMALL_HEIGHT_PT, useStyles } from './style';

const LEG_MODES = [
    ['walk', 'Walk'],
    ['cycle', 'Cycle'],
    ['straight', 'Straight'],
] as const;

function WholeRouteButton() {
    const { planner } = useServices();
    const { menu } = usePrompts();
    const plan = useAppSelector(selectPlan);
    const closing: MenuItem[] = [
        { label: 'Back to start', icon: 'restore', onPress: () => planner.revisit(0) },
        {
            label: 'Return the same way',
            icon: 'arrow-u-left-top',
            onPress: () => planner.returnSameWay(),
        },
    ];
    const open = () =>
        menu('Route', [
            ...(isSamePlace(plan[0]!.point, plan.at(-1)!.point) ? [] : closing),
            { label: 'Reverse', icon: 'swap-horizontal', onPress: () => planner.reverse() },
        ]);
    return (
        <SquareButton label="More" icon="dots-vertical" disabled={plan.length < 2} onPress={open} />
    );
}

export function EditorControls({ draft }: { draft: Draft }) {
    const styles = useStyles();
    const go = useGo();
    const { store, planner } = useServices();
    const { leg_mode, hand } = useAppSelector((state) => state.settings);
    const isSmall = useFrame().height < SMALL_HEIGHT_PT;
    const leftHanded = hand === 'left';
    return (
        <MapOverlay edges={['top', 'left', 'right']}>
            <Covering style={styles.top}>
                <BackButton />
                <View style={styles.spacer} />
                <SquareButton
                    label="Undo"
                    icon="undo"
                    disabled={draft.undo.length === 0}
                    onPress={() => planner.undo()}
                />
                <SquareButton
                    label="Redo"
                    icon="redo"
                    disabled={draft.redo.length === 0}
                    onPress={() => planner.redo()}
                />
                <WholeRouteButton />
            </Covering>
            <Covering style={styles.modes}>
                <Chips
                    on="map"
                    label="Next leg"
                    options={LEG_MODES}
                    value={leg_mode}
                    onChange={(mode) => store.dispatch(settingsChanged({ leg_mode: mode }))}
                />
            </Covering>
            <View style={[styles.foot, leftHanded && styles.mirrored]}>
                <Covering style={[styles.margin, leftHanded && styles.marginMirrored]}>
                    <ScaleBar />
                    <Attribution />
                </Covering>
                <Covering
                    role="toolbar"
                    aria-label="Map tools"
                    style={[styles.tools, isSmall && styles.beside]}
                >
                    <SquareButton
                        label="Find"
                        icon="magnify"
                        onPress={() => go.page('EditorFind')}
                    />
                    <LayersButton />
                    <LocateButton />
                </Covering>
            </View>
        </MapOverlay>
    );
}
