import { centredBox, GAP, row, themedStyles } from '../../theme/theme';

const DOT = 14;

export const useStyles = themedStyles(({ colors }) => ({
    fill: { flex: 1 },
    profile: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
    heights: { justifyContent: 'space-between', alignItems: 'flex-end' },
    plot: { flex: 1, gap: 2, pointerEvents: 'box-only', userSelect: 'none' },
    chart: { borderBottomWidth: 1, borderColor: colors.outline },
    distances: { flexDirection: 'row', justifyContent: 'space-between' },
    cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.text },
    dot: {
        ...centredBox(DOT),
        borderWidth: 2,
        borderColor: colors.mapHalo,
        backgroundColor: colors.mapInk,
    },
    onCursor: { position: 'absolute', left: -DOT / 2, marginTop: -DOT / 2 },
    onMap: { ...centredBox(20), borderWidth: 3 },

    aboveLine: { paddingBottom: 44 },
    warning: {
        ...centredBox(24),
        borderWidth: 2,
        borderColor: colors.mapHalo,
        backgroundColor: colors.dangerButton,
    },
    hazard: { ...row(GAP), alignItems: 'flex-start' },

    stop: row(GAP),
    number: { ...centredBox(28), backgroundColor: colors.button },
    leg: {
        marginLeft: 13,
        paddingLeft: 13 + GAP,
        paddingVertical: 10,
        borderLeftWidth: 2,
        borderColor: colors.rule,
    },
}));
