import { CONTROL_RADIUS, GAP, GUTTER, row, TARGET, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ colors, edge }) => ({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    stack: { gap: 8 },
    storage: { gap: 8, paddingBottom: 4 },
    totals: { ...row(0), columnGap: GAP, flexWrap: 'wrap', justifyContent: 'space-between' },
    report: { gap: 4 },
    bar: { gap: 4, marginTop: 3 },
    links: { paddingLeft: 4 },

    collection: { padding: 0, gap: 0 },
    collectionTop: { padding: GAP, paddingRight: 0 },
    controls: { justifyContent: 'center' },
    expander: {
        ...row(8),
        justifyContent: 'space-between',
        minHeight: TARGET,
        paddingHorizontal: GAP,
        borderTopWidth: 1,
        borderColor: colors.rule,
    },
    nested: { marginLeft: GUTTER },

    scales: { alignSelf: 'flex-start' },
    foot: {
        alignItems: 'flex-start',
        marginTop: 'auto',
        gap: 8,
        width: '100%',
        maxWidth: 440,
        pointerEvents: 'box-none',
    },
    choice: { alignSelf: 'stretch', padding: GAP },
    route: { ...row(GUTTER), minHeight: TARGET + 4 },
    tag: {
        ...row(3),
        ...edge,
        maxWidth: 112,
        paddingHorizontal: 5,
        paddingVertical: 4,
        borderRadius: CONTROL_RADIUS,
        backgroundColor: colors.mapHalo,
    },
    chosenTag: { backgroundColor: colors.slate },
    heldTag: { backgroundColor: colors.mint },
}));
