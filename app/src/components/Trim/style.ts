import { CARD_RADIUS, GAP, GUTTER, row, TARGET, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ edge }) => ({
    body: { flex: 1, gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
    sideBySide: { flexDirection: 'row' },
    map: { flex: 1, minHeight: 120, borderRadius: CARD_RADIUS, overflow: 'hidden', ...edge },
    controls: { flexGrow: 0 },
    sideControls: { width: 340 },
    end: { ...row(8), justifyContent: 'space-between', flexWrap: 'wrap' },
    sliderRow: { ...row(0), marginHorizontal: -GAP, marginBottom: -8 },
    slider: { flex: 1, height: TARGET },
}));
