import { GUTTER, READABLE, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(() => ({
    search: { ...READABLE, paddingHorizontal: GUTTER, paddingBottom: 4 },
}));
