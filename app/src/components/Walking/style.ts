import { StyleSheet } from 'react-native';
import { centredBox, GAP, themedStyles } from '../../theme/theme';

export const BEAM = 76;

export const useStyles = themedStyles(({ colors, lifted }) => ({
    here: centredBox(BEAM),
    beam: StyleSheet.absoluteFill,
    dot: {
        ...centredBox(22),
        ...lifted,
        borderWidth: 3,
        borderColor: colors.mapHalo,
        backgroundColor: colors.here,
    },
    // Hollow as well as grey, so that the difference is not in colour alone.
    staleDot: { borderWidth: 6, borderColor: colors.stale, backgroundColor: colors.mapHalo },
    bar: { padding: GAP, gap: 10, marginTop: 8 },
}));
