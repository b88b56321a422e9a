import { CARD_RADIUS, GUTTER, row, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ colors }) => ({
    choice: { gap: 6 },
    identity: row(GUTTER),
    mark: { width: 64, height: 64, borderRadius: CARD_RADIUS, backgroundColor: colors.slate },
}));
