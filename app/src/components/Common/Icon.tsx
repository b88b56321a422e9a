import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../../theme/theme';
import type { Tone } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function Icon({
    name,
    tone = 'link',
    size = 24,
}: {
    name: IconName;
    tone?: Tone;
    size?: number;
}) {
    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={useTheme().colors[tone]}
        />
    );
}
