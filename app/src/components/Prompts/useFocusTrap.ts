import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../providers/services';

/** A ref for a dialog. On a desktop, Tab then stays inside it and Escape closes it. */
export function useFocusTrap(onClose: () => void) {
    const { desktop } = useServices().device;
    const [view, setView] = useState<unknown>(null);
    const onEscape = useEffectEvent(onClose);
    useEffect(() => (view ? desktop?.trapFocus(view, onEscape) : undefined), [desktop, view]);
    return desktop && setView;
}
