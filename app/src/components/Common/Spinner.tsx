import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/theme';
import type { Tone } from './Text';

export function Spinner({ tone = 'good' }: { tone?: Tone }) {
    return <ActivityIndicator aria-label="Working" color={useTheme().colors[tone]} />;
}
