import { StyleSheet } from 'react-native';
import { GAP, row, themedStyles } from '../../theme/theme';

export const useStyles = themedStyles(() => ({
    fill: { flex: 1 },
    dial: {
        width: '100%',
        maxWidth: 320,
        aspectRatio: 1,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
    shortDial: { maxWidth: 260 },
    layer: StyleSheet.absoluteFill,
    reading: { alignItems: 'center' },
    noRose: { alignItems: 'center', gap: 8, paddingVertical: 28 },
    centred: { textAlign: 'center' },
    target: { ...row(GAP), paddingVertical: 8, paddingRight: 4 },
}));
