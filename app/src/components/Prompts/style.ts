import { CARD_RADIUS, GAP, GUTTER, row, TARGET, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ card, lifted }) => ({
    fill: { flex: 1, pointerEvents: 'box-none' },
    atFoot: { justifyContent: 'flex-end', marginBottom: 0 },
    inMiddle: { padding: GUTTER },
    sheet: {
        ...card,
        ...lifted,
        alignSelf: 'center',
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
        borderBottomWidth: 0,
    },
    aside: { alignSelf: 'flex-end' },
    wholeHeight: { height: '100%', shadowOpacity: 0 },
    dialog: {
        ...card,
        flexGrow: 0,
        width: '100%',
        maxWidth: 400,
        maxHeight: '100%',
        alignSelf: 'center',
    },
    body: { padding: 20, gap: GAP },
    shortBody: { paddingVertical: 10, gap: 6 },
    heading: { ...row(8), marginRight: -GAP, marginVertical: -4 },
    title: { flex: 1 },
    buttons: { marginTop: 6 },
    option: { ...row(GUTTER), minHeight: TARGET + 4 },
    noticeBand: { bottom: 'auto', width: 'auto', alignItems: 'center' },
    inCorner: { top: 62, alignItems: 'flex-end' },
    notice: { margin: GUTTER, minHeight: 64, alignItems: 'center', borderRadius: CARD_RADIUS },
}));
