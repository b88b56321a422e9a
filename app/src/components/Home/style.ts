import { StyleSheet } from 'react-native';
import { CARD_RADIUS, GAP, GUTTER, row, TARGET, themedStyles } from '../../theme/theme';

const CROSS = 30;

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

    top: { alignItems: 'flex-start', gap: 8, pointerEvents: 'box-none' },
    pill: { ...card, ...lifted, flexDirection: 'row', maxWidth: '100%' },
    pillBody: { ...row(8), flexShrink: 1, minHeight: TARGET, paddingHorizontal: GAP },
    beforeClose: { paddingRight: 0 },
    centre: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 8 },
    me: {
        minWidth: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderLeftWidth: 1,
        borderColor: colors.rule,
    },

    foot: { marginTop: 'auto', gap: 8, pointerEvents: 'box-none' },
    sides: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP, pointerEvents: 'box-none' },
    mirrored: { flexDirection: 'row-reverse' },
    margin: { flex: 1, gap: 6, alignItems: 'flex-start', pointerEvents: 'box-none' },
    marginMirrored: { alignItems: 'flex-end' },
    controls: { gap: 10, pointerEvents: 'box-none' },
    controlsAcross: { flexDirection: 'row' },
    scaleBar: {
        alignItems: 'center',
        borderWidth: 2,
        borderTopWidth: 0,
        borderColor: colors.mapInk,
        backgroundColor: colors.mapVeil,
        pointerEvents: 'none',
    },
    panel: { width: '100%', maxWidth: 440 },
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
