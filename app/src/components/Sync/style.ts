import { themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(() => ({
    report: { gap: 6 },
}));
