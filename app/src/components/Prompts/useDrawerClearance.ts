import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { DRAWER_WIDTH } from '../../theme/theme';

/** The edges within which a panel or a notice is centred: on a tablet, those beside the open drawer. */
export function useDrawerClearance() {
    const hand = useAppSelector((state) => state.settings.hand);
    const isDesktop = useIsDesktop();
    return { left: 0, right: 0, [hand]: useFrame().isTablet && !isDesktop ? DRAWER_WIDTH : 0 };
}
