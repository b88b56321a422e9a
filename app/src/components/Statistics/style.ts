import { GAP, GUTTER, row, themedStyles } from '../../theme/theme';

export const CHART_HEIGHT = 220;

export const useStyles = themedStyles(({ colors, card, edge }) => ({
    stepper: { ...row(0), marginBottom: -4, marginTop: 4 },
    period: { flex: 1, textAlign: 'center' },
    totals: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
    total: {
        ...card,
        flexGrow: 1,
        flexBasis: 135,
        padding: GUTTER - 2,
        paddingVertical: GAP,
        borderWidth: 2,
        borderColor: edge.borderWidth ? edge.borderColor : colors.card,
    },
    charted: { borderColor: colors.teal, boxShadow: `0 0 0 ${edge.borderWidth}px ${colors.teal}` },
    icons: { flexDirection: 'row', justifyContent: 'space-between' },
    withoutAxis: { marginLeft: -24 },
    chart: { height: CHART_HEIGHT, marginHorizontal: -8 },
}));
