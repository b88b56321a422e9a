import { StyleSheet } from 'react-native';
import { GUTTER, row, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(() => ({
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
    tools: row(8),
    search: { flex: 1 },
}));
