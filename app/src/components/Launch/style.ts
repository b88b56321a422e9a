import { PALETTES } from '../../theme/palettes';
import { GUTTER, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(() => ({
    // The same as the native splash screen, in every theme, so that nothing jumps.
    splash: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: GUTTER,
        gap: 24,
        backgroundColor: PALETTES.light.slate,
    },
    mark: { width: 160, height: 160 },
    failure: { maxWidth: 400 },
}));
