import { GAP, row, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(() => ({
    storage: { gap: 8, paddingBottom: 4 },
    totals: { ...row(0), columnGap: GAP, flexWrap: 'wrap', justifyContent: 'space-between' },
    report: { gap: 4 },
    bar: { gap: 4, marginTop: 3 },
    links: { paddingLeft: 4 },
}));
