import {
    centredBox,
    CONTROL_RADIUS,
    GAP,
    GUTTER,
    row,
    TARGET,
    themedStyles,
} from '../../theme/theme';

/** On a screen lower than this, the map needs the room more than the controls do. */
export const SMALL_HEIGHT_PT = 700;

export const useStyles = themedStyles(({ colors, edge, lifted }) => ({
    fill: { flex: 1 },
    beside: { flexDirection: 'row' },
    mirrored: { flexDirection: 'row-reverse' },
    top: { ...row(7), pointerEvents: 'box-none' },
    spacer: { flex: 1, pointerEvents: 'none' },
    modes: { alignSelf: 'flex-start', pointerEvents: 'box-none' },
    foot: {
        ...row(8),
        alignItems: 'flex-end',
        marginTop: 'auto',
        marginBottom: -GAP,
        pointerEvents: 'box-none',
    },
    margin: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
    marginMirrored: { alignItems: 'flex-end' },
    tools: { gap: 8, pointerEvents: 'box-none' },

    panel: { ...lifted, ...edge, backgroundColor: colors.card },
    sidePanel: { width: 350 },
    summary: { padding: GUTTER, paddingVertical: GAP, gap: 6 },
    noProfile: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.rule,
    },
    advice: { ...row(GAP), minHeight: TARGET },
    actions: { marginTop: 'auto' },
    list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
    stop: { ...row(0), borderRadius: CONTROL_RADIUS },
    stopBody: { ...row(8), flex: 1, minHeight: TARGET, paddingLeft: 8 },
    selectedStop: { backgroundColor: colors.well, ...edge },
    number: { minWidth: 20 },

    grip: centredBox(40),
    wideGrip: { width: 56 },
    selectedGrip: { borderWidth: 3, borderColor: colors.raspberry },
    handle: {
        ...centredBox(18),
        borderWidth: 3,
        borderColor: colors.routeCasing,
        backgroundColor: colors.mapHalo,
    },
    legHandle: {
        ...centredBox(11),
        borderWidth: 1.5,
        borderColor: colors.routeCasing,
        backgroundColor: colors.mapVeil,
    },
}));
