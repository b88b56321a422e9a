import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS, GAP, GUTTER, READABLE, row, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ colors, edge }) => ({
    fill: { flex: 1 },
    picture: StyleSheet.absoluteFill,
    bar: { ...row(8), justifyContent: 'space-between', pointerEvents: 'box-none' },
    filters: { flexDirection: 'row', gap: GUTTER },
    foot: {
        alignItems: 'flex-start',
        marginTop: 'auto',
        gap: 8,
        width: '100%',
        maxWidth: 440,
        pointerEvents: 'box-none',
    },
    selection: { alignSelf: 'stretch', padding: GAP },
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
    sheetTag: { flexDirection: 'column', gap: 0, maxWidth: 130 },
    ownership: row(4),
    installedTag: { backgroundColor: colors.mint },
    key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER },
    keyEntry: row(6),
    swatchGround: { backgroundColor: colors.paper },
    swatch: { width: 14, height: 14, borderWidth: 2 },

    product: { flex: 1, backgroundColor: colors.page },
    beside: { flexDirection: 'row' },
    preview: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        backgroundColor: colors.paper,
    },
    previewTag: { position: 'absolute', right: GUTTER, marginTop: 36 },
    back: { position: 'absolute', marginLeft: GUTTER, marginTop: 24 },
    facts: { ...READABLE, padding: GUTTER, gap: GAP },
    overPreview: { marginTop: -56 },
    purchasePanel: { ...READABLE, paddingHorizontal: GUTTER, paddingVertical: GAP },
    purchaseBand: {
        backgroundColor: colors.card,
        borderTopWidth: edge.borderWidth || 1,
        borderColor: colors.rule,
    },
}));
