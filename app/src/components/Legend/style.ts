import { CONTROL_RADIUS, GUTTER, row, themedStyles } from '../../theme/theme';

export const SWATCH = { width: 84, height: 48 };

export const useStyles = themedStyles(() => ({
    entry: row(GUTTER),
    swatch: { ...SWATCH, borderRadius: CONTROL_RADIUS, overflow: 'hidden' },
    label: { flex: 1 },
}));
