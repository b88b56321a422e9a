import { StyleSheet } from 'react-native';
import { centredBox, GAP, row, TARGET, themedStyles } from '../../theme/theme';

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

    fill: { flex: 1 },
    grow: { flexGrow: 1, flexShrink: 0 },
    shrink: { flexShrink: 1 },
    row: { ...row(0), minHeight: TARGET, paddingLeft: GAP },
    rowBody: { ...row(8), flex: 1, minHeight: TARGET, paddingVertical: 3 },
    figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 9 },
    line: { ...row(6), paddingHorizontal: GAP, paddingBottom: 2 },
    warning: { ...row(0), paddingLeft: GAP },
    warningText: { flex: 1, paddingVertical: 6, paddingRight: 4 },
    block: { paddingHorizontal: GAP, paddingVertical: 8, gap: 8 },
}));
