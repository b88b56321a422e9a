import { centredBox, GAP, row, themedStyles } from '../../theme/theme';

export const PIN = 40;

export const useStyles = themedStyles(({ colors }) => ({
    fill: { flex: 1 },
    reference: { ...row(0), marginRight: -GAP },
    way: { marginTop: -GAP },
    // A marker is centred on its position, so each is as tall beneath its point as above it.
    pin: { width: PIN, height: PIN * 2 - 6 },
    waypoint: { height: 76, minWidth: 44, alignItems: 'center', paddingTop: 24, gap: 2 },
    flag: {
        ...centredBox(28),
        borderWidth: 2,
        borderColor: colors.mapHalo,
        backgroundColor: colors.slate,
    },
    name: {
        maxWidth: 160,
        paddingHorizontal: 5,
        borderRadius: 4,
        overflow: 'hidden',
        backgroundColor: colors.mapVeil,
    },
}));
