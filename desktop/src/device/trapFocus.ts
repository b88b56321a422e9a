import { createFocusTrap } from 'focus-trap';
import type { Desktop } from '../../../app/src/ports/Desktop';

export const trapFocus: Desktop['trapFocus'] = (view, onEscape) => {
    const trap = createFocusTrap(view as HTMLElement, {
        allowOutsideClick: true,
        escapeDeactivates() {
            onEscape();
            return false;
        },
    }).activate();
    return () => void trap.deactivate();
};
