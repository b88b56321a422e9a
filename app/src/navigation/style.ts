import { CARD_RADIUS, DRAWER_WIDTH, GAP, GUTTER, row, TARGET, themedStyles } from '../theme/theme';

export const useStyles = themedStyles(({ colors }) => ({
    tabBar: {
        flexDirection: 'row',
        backgroundColor: colors.slate,
        borderTopLeftRadius: CARD_RADIUS,
        borderTopRightRadius: CARD_RADIUS,
        marginTop: -CARD_RADIUS,
    },
    // The bar's rounded corners overlap the screen, so that a map shows behind them.
    underTabBar: { paddingBottom: CARD_RADIUS },
    tab: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 2 },
    flatTab: { ...row(8), minHeight: TARGET },
    drawer: {
        width: DRAWER_WIDTH,
        backgroundColor: colors.slate,
        borderLeftWidth: 0,
        borderRightWidth: 0,
    },
    menu: { flexGrow: 1, padding: GAP, gap: 2 },
    brand: { ...row(GAP), padding: 8, paddingTop: GUTTER, paddingBottom: 20 },
    mark: { width: 44, height: 44 },
    item: { ...row(GUTTER), minHeight: TARGET, paddingHorizontal: GAP, borderRadius: 8 },
    current: { backgroundColor: colors.slateWell },
    label: { flex: 1 },
    divider: { height: 1, margin: GAP, backgroundColor: colors.slateWell },
    who: { marginTop: 'auto', padding: GAP },
}));
