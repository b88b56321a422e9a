import { CARD_RADIUS, GAP, GUTTER, row, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(({ colors }) => ({
    fill: { flex: 1 },
    choice: { gap: 6 },
    stepper: { ...row(0), marginRight: -GAP },
    value: { minWidth: 40, textAlign: 'center' },
    identity: row(GUTTER),
    mark: { width: 64, height: 64, borderRadius: CARD_RADIUS, backgroundColor: colors.slate },
}));
