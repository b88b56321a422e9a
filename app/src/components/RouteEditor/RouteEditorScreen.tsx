import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { draftOpened, selectUnsavedDraft } from '../../reducer/draft.reducer';
import type { Draft } from '../../storage/drafts';
import { usePrompts } from '../Prompts/usePrompts';
import { EditorControls } from './EditorControls';
import { EditorMap } from './EditorMap';
import { EditorPanel } from './EditorPanel';
import { EditorProfile } from './EditorProfile';
import { useStyles } from './style';

const LEAVING = {
    title: 'Leave without saving?',
    message: 'Your changes to this route will be lost.',
    yes: 'Discard',
    no: 'Keep editing',
    danger: true,
};

function Editor({ draft }: { draft: Draft }) {
    const styles = useStyles();
    const { isLandscape } = useFrame();
    const isDesktop = useIsDesktop();
    const leftHanded = useAppSelector((state) => state.settings.hand === 'left');
    // The mark belongs to the line that it was put on, and goes with the next edit.
    const [mark, setMark] = useState<{ on: Draft; distanceM: number }>();
    const markM = mark?.on === draft ? mark.distanceM : null;
    const marker = { markM, onMark: (distanceM: number) => setMark({ on: draft, distanceM }) };
    const across = leftHanded || isDesktop ? styles.mirrored : styles.beside;
    return (
        <View style={[styles.fill, isLandscape && across]}>
            <View style={styles.fill}>
                <EditorMap
                    points={draft.points}
                    markM={markM}
                    overlay={<EditorControls draft={draft} />}
                />
                {isDesktop && (
                    <View style={[styles.panel, styles.summary]}>
                        <EditorProfile points={draft.points} heightPt={110} {...marker} />
                    </View>
                )}
            </View>
            <EditorPanel draft={draft} {...marker} />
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
    const isFocused = useIsFocused();
    useEffect(() => {
        // While it is covered, going back would close the page on top.
        if (!draft && isFocused) navigation.goBack();
    }, [draft, isFocused, navigation]);
    return draft && <Editor draft={draft} />;
}
