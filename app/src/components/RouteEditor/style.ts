import { centredBox, GAP, GUTTER, row, TARGET, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ colors, edge, lifted }) => ({
    fill: { flex: 1 },
    beside: { flexDirection: 'row' },
    mirrored: { flexDirection: 'row-reverse' },
    top: { ...row(10), pointerEvents: 'box-none' },
    spacer: { flex: 1, pointerEvents: 'none' },
    credit: {
        alignItems: 'flex-start',
        marginTop: 'auto',
        marginBottom: -GAP,
        pointerEvents: 'box-none',
    },

    panel: { ...lifted, ...edge, backgroundColor: colors.card },
    sidePanel: { width: 320 },
    summary: { padding: GUTTER, paddingVertical: GAP, gap: 10 },
    point: { ...row(0), borderTopWidth: 1, borderColor: colors.rule, paddingRight: 4 },
    pointBody: { ...row(GAP), flex: 1, minHeight: TARGET, paddingLeft: GUTTER },
    selectedPoint: { backgroundColor: colors.well },
    number: { minWidth: 24 },

    grip: centredBox(40),
    handle: {
        ...centredBox(18),
        borderWidth: 3,
        borderColor: colors.routeCasing,
        backgroundColor: colors.mapHalo,
    },

    selectedGrip: { borderWidth: 3, borderColor: colors.raspberry },
    insertHandle: { ...centredBox(18), backgroundColor: colors.mapVeil },
}));
