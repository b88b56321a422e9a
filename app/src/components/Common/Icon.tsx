import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { useStyles } from './style';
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

/** An icon that stands where a row would otherwise have a picture. */
export function IconDisc({ name }: { name: IconName }) {
    return (
        <View style={useStyles().iconDisc}>
            <Icon name={name} />
        </View>
    );
}
