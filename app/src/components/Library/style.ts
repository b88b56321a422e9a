import { StyleSheet } from 'react-native';
import { GAP, GUTTER, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ colors }) => ({
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: GUTTER,
        paddingHorizontal: 4,
        marginBottom: -8,
        marginTop: -4,
    },
    tile: { position: 'absolute' },
    overTiles: StyleSheet.absoluteFill,
    profile: { flexDirection: 'row', gap: 8 },
    heights: { justifyContent: 'space-between', alignItems: 'flex-end', paddingBottom: 16 },
    plot: { flex: 1, gap: 4 },
    distances: { flexDirection: 'row', justifyContent: 'space-between' },
    offer: { gap: 8, paddingTop: GAP, borderTopWidth: 1, borderColor: colors.rule },
}));
