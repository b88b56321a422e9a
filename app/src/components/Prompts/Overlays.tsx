import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFrame } from '../../providers/FrameProvider';
import { useIsDesktop } from '../../providers/services';
import { GUTTER } from '../../theme/theme';
import { IconButton } from '../Common/Button';
import { Text } from '../Common/Text';
import { useStyles } from './style';
import { useDrawerClearance } from './useDrawerClearance';
import { useFocusTrap } from './useFocusTrap';

interface OverlayProps extends PropsWithChildren {
    title: string;
    onClose(): void;
}

function PanelHeading({ title, onClose }: OverlayProps) {
    const styles = useStyles();
    return (
        <View style={styles.heading}>
            <Text
                role="heading"
                type={title.length > 18 ? 'subheading' : 'heading'}
                style={styles.title}
            >
                {title}
            </Text>
            <IconButton label="Close" icon="close" tone="text" onPress={onClose} />
        </View>
    );
}

const PANEL_WIDTH = 520;
const ASIDE_WIDTH = 390;
const UNDIMMED = { colors: { backdrop: 'transparent' } };

export function BottomPanel({
    title,
    onClose,
    undimmed,
    children,
}: OverlayProps & { undimmed?: boolean }) {
    const styles = useStyles();
    const { top, right, bottom } = useSafeAreaInsets();
    const { width, height, isShort } = useFrame();
    const isAside = useIsDesktop() || isShort;
    const sides = useDrawerClearance();
    // In points, since on iOS Paper shares a style out between two views and percentages go astray.
    const frame = {
        width: Math.min(width - sides.left - sides.right, isAside ? ASIDE_WIDTH : PANEL_WIDTH),
        maxHeight: height - top - GUTTER,
        marginRight: right,
        paddingBottom: bottom,
    };
    return (
        <Portal>
            <Modal
                visible
                onDismiss={onClose}
                overlayAccessibilityLabel="Dismiss"
                theme={undimmed ? UNDIMMED : undefined}
                style={[styles.atFoot, sides]}
                contentContainerStyle={[styles.sheet, isAside && styles.aside, frame]}
            >
                <ScrollView
                    ref={useFocusTrap(onClose)}
                    role="dialog"
                    aria-label={title}
                    contentContainerStyle={[styles.body, isShort && styles.shortBody]}
                >
                    <PanelHeading title={title} onClose={onClose} />
                    {children}
                </ScrollView>
            </Modal>
        </Portal>
    );
}

/** A tap outside does not close it, since it may hold typed text. */
export function Dialog({ title, onClose, children }: OverlayProps) {
    const styles = useStyles();
    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={styles.fill}>
                    <Modal
                        visible
                        dismissable={false}
                        dismissableBackButton
                        onDismiss={onClose}
                        overlayAccessibilityLabel="Background"
                        style={styles.inMiddle}
                        contentContainerStyle={styles.wholeHeight}
                    >
                        <ScrollView
                            ref={useFocusTrap(onClose)}
                            role="alertdialog"
                            style={styles.dialog}
                            aria-label={title}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.body}
                        >
                            <Text role="heading" type="subheading">
                                {title}
                            </Text>
                            {children}
                        </ScrollView>
                    </Modal>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
}
