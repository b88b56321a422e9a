import { GAP, GUTTER, themedStyles } from '../../../../app/src/theme/theme';

export const RAIL_PT = 88;
export const SIDE_PANEL_PT = 400;

export const useStyles = themedStyles(({ colors, edge, card, lifted }) => ({
    window: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
    fill: { flex: 1 },
    wholeHeight: { height: '100%' },
    rail: { flexGrow: 0, flexShrink: 0, width: RAIL_PT, backgroundColor: colors.slate },
    railItems: { flexGrow: 1, padding: 8, gap: 4 },
    mark: { width: 48, height: 48, alignSelf: 'center', marginVertical: GAP },
    railItem: { alignItems: 'center', gap: 2, paddingVertical: 10, borderRadius: 8 },
    currentItem: { backgroundColor: colors.slateWell },
    sidePanel: {
        width: SIDE_PANEL_PT,
        borderRightWidth: Math.max(1, edge.borderWidth),
        borderColor: colors.rule,
    },
    menu: { ...card, ...lifted, width: 300, padding: GUTTER, paddingBottom: 4, gap: 4 },
    profile: {
        height: 200,
        padding: GUTTER,
        gap: GAP,
        borderTopWidth: Math.max(1, edge.borderWidth),
        borderColor: colors.rule,
        backgroundColor: colors.card,
    },
}));
