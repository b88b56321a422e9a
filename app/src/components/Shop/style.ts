import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS, GAP, GUTTER, READABLE, row, themedStyles } from '../../theme/theme';

/** How far the first card rides up over a product's picture. */
export const OVERLAP_PT = 24;
export const TOP_BAR_PT = 74;

export const useStyles = themedStyles(({ colors, edge }) => ({
    fill: { flex: 1 },
    picture: StyleSheet.absoluteFill,
    bar: { ...row(8), justifyContent: 'space-between', pointerEvents: 'box-none' },
    filters: { flexDirection: 'row', gap: GUTTER },
    foot: {
        flexShrink: 1,
        alignItems: 'flex-start',
        marginTop: 'auto',
        gap: 8,
        width: '100%',
        maxWidth: 440,
        pointerEvents: 'box-none',
    },
    selection: { flexShrink: 1, alignSelf: 'stretch', padding: GAP },
    selectionContent: { gap: GAP },
    ruledOff: { paddingTop: GAP, borderTopWidth: 1, borderColor: colors.rule },
    stack: { gap: 8 },
    centred: { textAlign: 'center' },

    tag: {
        ...row(4),
        ...edge,
        paddingHorizontal: 8,
        paddingVertical: 3,
        borderRadius: CONTROL_RADIUS,
        backgroundColor: colors.mapHalo,
    },
    sheetTag: { flexDirection: 'column', gap: 0, maxWidth: 104 },
    ownership: row(4),
    installedTag: { backgroundColor: colors.mint },
    key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER },
    keyEntry: row(6),
    swatchGround: { backgroundColor: colors.paper },
    swatch: { width: 14, height: 14, borderWidth: 2 },
    quartered: { alignItems: 'stretch', gap: 2, backgroundColor: colors.card },
    quarterRow: { flex: 1, flexDirection: 'row', gap: 2 },
    quarter: { flex: 1, backgroundColor: colors.paper },

    product: { flex: 1, backgroundColor: colors.page },
    beside: { flexDirection: 'row' },
    pictureFrame: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        backgroundColor: colors.paper,
    },
    explore: { position: 'absolute', right: GUTTER, bottom: OVERLAP_PT + GAP },
    pictureCredit: { position: 'absolute', right: 6, bottom: 6 },
    topBar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
    solidBar: {
        pointerEvents: 'auto',
        backgroundColor: colors.page,
        borderBottomWidth: edge.borderWidth || 1,
        borderColor: colors.rule,
    },
    topBarRow: {
        ...row(GAP),
        height: TOP_BAR_PT,
        paddingHorizontal: GUTTER,
        pointerEvents: 'box-none',
    },
    facts: { ...READABLE, padding: GUTTER, paddingBottom: GAP, gap: GAP },
    overPicture: { marginTop: -OVERLAP_PT, paddingTop: 0 },
    productRow: { ...READABLE, paddingHorizontal: GUTTER, paddingBottom: GAP },
    purchasePanel: { ...READABLE, paddingHorizontal: GUTTER, paddingVertical: GAP },
    purchaseBand: {
        backgroundColor: colors.card,
        borderTopWidth: edge.borderWidth || 1,
        borderColor: colors.rule,
    },
}));
