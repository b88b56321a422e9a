import { StyleSheet } from 'react-native';
import { CARD_RADIUS, GAP, GUTTER, row, TARGET, themedStyles } from '../../theme/theme';

const CROSS = 30;
/** The pills give up their room before the panel does, down to this much for the readout. */
const READOUT_ROOM = 76;

export const useStyles = themedStyles(({ colors, card, lifted }) => ({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    middle: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    cross: { width: CROSS, height: CROSS },

    // Where there is no room for them all, the last pills wrap out of sight, and never the controls.
    top: {
        flexShrink: 1000,
        minHeight: READOUT_ROOM,
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        rowGap: 8,
        columnGap: 2000,
        margin: -8,
        padding: 8,
        overflow: 'hidden',
        pointerEvents: 'box-none',
    },
    topAcross: { flexDirection: 'row', columnGap: 8 },
    pill: { ...card, ...lifted, flexDirection: 'row', maxWidth: '100%' },
    pillBody: { ...row(8), flexShrink: 1, minHeight: TARGET, paddingHorizontal: GAP },
    beforeClose: { paddingRight: 0 },
    centre: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 8 },
    reference: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
    // Boxed, or the dash would read as a minus sign before the zone.
    noReference: {
        paddingHorizontal: 8,
        borderRadius: 4,
        borderWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.well,
    },
    me: {
        minWidth: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderLeftWidth: 1,
        borderColor: colors.rule,
    },

    foot: { flexShrink: 1, marginTop: 'auto', pointerEvents: 'box-none' },
    sides: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP, pointerEvents: 'box-none' },
    mirrored: { flexDirection: 'row-reverse' },
    margin: {
        flex: 1,
        alignSelf: 'stretch',
        justifyContent: 'flex-end',
        alignItems: 'flex-start',
        pointerEvents: 'box-none',
    },
    credits: { alignItems: 'flex-start', maxWidth: '100%', pointerEvents: 'box-none' },
    marginMirrored: { alignItems: 'flex-end' },
    controls: { gap: 10, pointerEvents: 'box-none' },
    controlsAcross: { flexDirection: 'row' },
    scaleBar: {
        marginBottom: 6,
        alignItems: 'center',
        borderWidth: 2,
        borderTopWidth: 0,
        borderColor: colors.mapInk,
        backgroundColor: colors.mapVeil,
        pointerEvents: 'none',
    },
    panels: { flexShrink: 1, width: '100%', maxWidth: 440, pointerEvents: 'box-none' },
    // Clear of the walker, who is at the map's centre.
    sidePanels: { maxWidth: 358 },
    walkPanel: { ...card, ...lifted, flexShrink: 1, marginTop: 8, paddingVertical: 2 },
    walkDetails: { flexGrow: 0 },
    afterRule: { borderTopWidth: 1, borderColor: colors.rule },
    wayBack: { paddingHorizontal: GAP, paddingVertical: 8 },
    welcome: { marginTop: 8 },
    smallWelcome: { marginTop: 8, alignSelf: 'flex-start' },
    titled: { ...row(8), marginRight: -GAP, marginVertical: -GAP },

    layer: {
        ...row(GAP),
        padding: 8,
        paddingRight: GUTTER,
        borderRadius: CARD_RADIUS,
        borderWidth: 2,
        borderColor: colors.card,
    },
    chosenLayer: { borderColor: colors.teal },
    layers: { gap: 2, marginHorizontal: -8 },
}));
