import { GAP, GUTTER, READABLE, row, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(() => ({
    heading: row(GAP),
    text: { flex: 1, gap: 2 },
    report: { gap: 6 },
    foot: { ...READABLE, gap: 8, paddingHorizontal: GUTTER, paddingVertical: GAP },
}));
