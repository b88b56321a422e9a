import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { Text } from '../../../../app/src/components/Common/Text';
import type { MenuProps } from '../../../../app/src/ports/Desktop';
import { useStyles } from './style';

const MARGIN_PT = 8;

/** Where the last click was, or the control that the last key went to. */
let opensAt = { x: 0, y: 0 };
window.addEventListener('pointerdown', (event) => (opensAt = event), true);
window.addEventListener(
    'keydown',
    ({ target }) => (opensAt = (target as Element).getBoundingClientRect()),
    true,
);

function open(dialog: HTMLDialogElement) {
    dialog.showModal();
    dialog.style.left = `${Math.min(opensAt.x, innerWidth - dialog.offsetWidth - MARGIN_PT)}px`;
    dialog.style.top = `${Math.min(opensAt.y, innerHeight - dialog.offsetHeight - MARGIN_PT)}px`;
    return () => dialog.close();
}

export function PopupMenu({ title, onClose, children }: MenuProps) {
    const styles = useStyles();
    return createPortal(
        <dialog
            ref={open}
            aria-label={title}
            className="popup-menu"
            onCancel={onClose}
            onPointerDown={(event) => event.target === event.currentTarget && onClose()}
            onContextMenu={(event) => event.preventDefault()}
        >
            <View style={styles.menu}>
                <Text type="strong">{title}</Text>
                {children}
            </View>
        </dialog>,
        document.body,
    );
}
