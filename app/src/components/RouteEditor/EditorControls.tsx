import { isSamePlace } from '@hachure/core';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useServices } from '../../providers/services';
import { selectPlan } from '../../reducer/draft.reducer';
import type { Draft } from '../../storage/drafts';
import { SquareButton } from '../Common/Button';
import { BackButton } from '../Common/Page';
import { LayersButton, LocateButton } from '../Home/MapButtons';
import { ScaleBar } from '../Home/ScaleBar';
import { Attribution } from '../Map/Attribution';
import { Covering } from '../Map/Covering';
import { MapOverlay } from '../Map/MapFrame';
import { type MenuItem, usePrompts } from '../Prompts/usePrompts';
import { LegModeButton, LegModeChips } from './LegMode';
import { SMALL_HEIGHT_PT, useStyles } from './style';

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
    const { planner } = useServices();
    const { height, isShort } = useFrame();
    const isSmall = height < SMALL_HEIGHT_PT;
    const leftHanded = useAppSelector((state) => state.settings.hand === 'left');
    return (
        <MapOverlay edges={['top', 'left', 'right']}>
            <Covering style={styles.top}>
                <BackButton />
                <View style={styles.spacer} />
                {isSmall && <LegModeButton />}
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
            {!isSmall && (
                <Covering style={styles.modes}>
                    <LegModeChips />
                </Covering>
            )}
            <View style={[styles.foot, leftHanded && styles.mirrored]}>
                <Covering style={[styles.margin, leftHanded && styles.marginMirrored]}>
                    <ScaleBar />
                    <Attribution />
                </Covering>
                <Covering
                    role="toolbar"
                    aria-label="Map tools"
                    style={[styles.tools, isShort && styles.beside]}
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
