import { centredBox, GAP, row, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ colors }) => ({
    fill: { flex: 1 },
    form: { gap: 16 },
    identity: row(GAP),
    avatar: { ...centredBox(52), backgroundColor: colors.slate },
}));
