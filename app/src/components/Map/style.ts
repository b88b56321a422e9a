import { StyleSheet } from 'react-native';
import { NAME_ROOM } from '../../services/maps/bareGround';
import { CARD_RADIUS, centredBox, GUTTER, themedStyles } from '../../theme/theme';

const PLACE_DOT = 8;

export const useStyles = themedStyles(({ colors, edge }) => ({
    fill: { flex: 1 },
    behindTabBar: { marginBottom: -CARD_RADIUS },
    overlay: StyleSheet.absoluteFill,
    dim: { ...StyleSheet.absoluteFill, backgroundColor: colors.mapDim, pointerEvents: 'none' },
    controls: {
        flex: 1,
        padding: GUTTER,
        paddingBottom: CARD_RADIUS + 8,
        gap: 8,
        pointerEvents: 'box-none',
    },
    inset: { borderRadius: CARD_RADIUS, overflow: 'hidden', ...edge },
    insetCredit: { alignItems: 'flex-start', position: 'absolute', left: 6, right: 6, bottom: 6 },
    end: {
        ...centredBox(26),
        borderWidth: 2,
        borderColor: colors.mapHalo,
        backgroundColor: colors.slate,
    },
    start: { backgroundColor: colors.installed },
    bothEnds: { width: 46, flexDirection: 'row' },
    // A marker is centred on its position, so it is as tall above the dot as the name is beneath.
    place: {
        height: 2 * NAME_ROOM.downPt,
        paddingTop: NAME_ROOM.downPt - PLACE_DOT / 2,
        alignItems: 'center',
        gap: 3,
    },
    placeDot: {
        ...centredBox(PLACE_DOT),
        borderWidth: 1,
        borderColor: colors.mapHalo,
        backgroundColor: colors.mapInk,
    },
    placeName: {
        maxWidth: NAME_ROOM.acrossPt,
        paddingHorizontal: 4,
        borderRadius: 4,
        overflow: 'hidden',
        textAlign: 'center',
        backgroundColor: colors.mapVeil,
    },
    credit: {
        maxWidth: '100%',
        paddingHorizontal: 5,
        paddingVertical: 1,
        borderRadius: 4,
        backgroundColor: colors.mapVeil,
    },
}));
