import { useIsDesktop } from '../../providers/services';

/** In a browser, tabs that are resized take the focus from any field, even while they are hidden. */
export const useTabsKeyboardMode = () => (useIsDesktop() ? 'none' : 'auto');
