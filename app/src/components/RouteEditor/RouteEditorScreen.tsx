import { bboxOf, outlineOf, type Position } from '@hachure/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useServices } from '../../providers/services';
import {
    draftOpened,
    editUndone,
    pointAdded,
    pointRemoved,
    routeReversed,
    selectUnsavedDraft,
} from '../../reducer/draft.reducer';
import type { MapRequest } from '../../reducer/map.reducer';
import type { Draft } from '../../storage/drafts';
import type { State } from '../../store/store';
import { SquareButton } from '../Common/Button';
import { BackButton } from '../Common/Page';
import { Attribution } from '../Map/Attribution';
import { CasedLine } from '../Map/CasedLine';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { MapOverlay } from '../Map/MapFrame';
import { usePrompts } from '../Prompts/usePrompts';
import { WalkerOnMap } from '../Walking/WalkerOnMap';
import { EditorPanel } from './EditorPanel';
import { Handles } from './Handles';
import { useStyles } from './style';

const POINT_ZOOM = 13;
const LEAVING = {
    title: 'Leave without saving?',
    message: 'Your changes to this route will be lost.',
    yes: 'Discard',
    no: 'Keep editing',
    danger: true,
};

function openingView(points: Position[], { map }: State): MapRequest {
    if (points.length > 1) return { bbox: bboxOf(outlineOf(points)) };
    return { centre: points[0] ?? map.camera.centre, zoom: map.camera.zoom };
}

function Tools({ pointCount }: { pointCount: number }) {
    const styles = useStyles();
    const dispatch = useDispatch();
    const { past, selected } = useAppSelector((state) => state.draft);
    return (
        <MapOverlay edges={['top', 'left', 'right']}>
            <View style={styles.top}>
                <BackButton />
                <View style={styles.spacer} />
                {selected !== null && (
                    <SquareButton
                        hot
                        label="Remove the selected point"
                        icon="delete-outline"
                        onPress={() => dispatch(pointRemoved(selected))}
                    />
                )}
                <SquareButton
                    label="Reverse"
                    icon="swap-horizontal"
                    disabled={pointCount < 2}
                    onPress={() => dispatch(routeReversed())}
                />
                <SquareButton
                    label="Undo"
                    icon="undo"
                    disabled={past.length === 0}
                    onPress={() => dispatch(editUndone())}
                />
            </View>
            <View style={styles.credit}>
                <Attribution />
            </View>
        </MapOverlay>
    );
}

function Editor({ draft }: { draft: Draft }) {
    const styles = useStyles();
    const { store } = useServices();
    const { isLandscape } = useFrame();
    const leftHanded = useAppSelector((state) => state.settings.hand === 'left');
    const chosenLayer = useAppSelector((state) => state.map.saved.chosenLayer);
    const map = useRef<LayeredMapHandle>(null);
    const zoom = useRef(0);
    const [opensOn] = useState(() => openingView(draft.points, store.getState()));
    return (
        <View style={[styles.fill, isLandscape && (leftHanded ? styles.mirrored : styles.beside)]}>
            <LayeredMap
                ref={map}
                opensOn={opensOn}
                chosenLayer={chosenLayer}
                onMove={(camera) => (zoom.current = camera.zoom)}
                onPress={(at) => store.dispatch(pointAdded(at))}
                overlay={<Tools pointCount={draft.points.length} />}
            >
                <CasedLine kind="route" points={draft.points} />
                <WalkerOnMap />
                <Handles points={draft.points} />
            </LayeredMap>
            <EditorPanel
                draft={draft}
                onShow={(centre) =>
                    map.current?.show({ centre, zoom: Math.max(zoom.current, POINT_ZOOM) })
                }
            />
        </View>
    );
}

export function RouteEditorScreen() {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const { confirm } = usePrompts();
    const draft = useAppSelector((state) => state.draft.current);
    usePreventRemove(useAppSelector(selectUnsavedDraft) !== null, async () => {
        if (await confirm(LEAVING)) dispatch(draftOpened(null));
    });
    // Saving and discarding both end the draft, and the screen goes with it.
    useEffect(() => {
        if (!draft) navigation.goBack();
    }, [draft, navigation]);
    return draft && <Editor draft={draft} />;
}
