import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { TYPE } from '../../theme/typography';

export type Tone = keyof Palette;

export interface TextProps extends NativeTextProps {
    type?: keyof typeof TYPE;
    tone?: Tone;
}

/** Body text may double. Type that is large already grows less, as the platforms' own does. */
export function maxGrowth(type: keyof typeof TYPE): number {
    return TYPE[type].fontSize < 20 ? 2 : 1.4;
}

export function Text({ type = 'body', tone = 'text', style, ...rest }: TextProps) {
    const color = useTheme().colors[tone];
    return (
        <NativeText
            maxFontSizeMultiplier={maxGrowth(type)}
            style={[TYPE[type], { color }, style]}
            {...rest}
        />
    );
}
