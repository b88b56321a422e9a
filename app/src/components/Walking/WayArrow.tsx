import { bearingDeg, type Position } from '@hachure/core';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/services';
import { selectTrueHeadingDeg, turnDeg } from '../../services/walking/bearings';
import { Icon } from '../Common/Icon';
import type { Tone } from '../Common/Text';

interface WayArrowProps {
    to: Position;
    tone?: Tone;
    size?: number;
}

/** Points at a place from where the device is held. Without a heading, up is north, as on the map. */
export function WayArrow({ to, tone = 'good', size }: WayArrowProps) {
    const arrowDeg = useAppSelector((state) => {
        const { fix } = state.position;
        return fix && Math.round(turnDeg(selectTrueHeadingDeg(state) ?? 0, bearingDeg(fix, to)));
    });
    return (
        <View testID="way-arrow" style={{ transform: [{ rotate: `${arrowDeg ?? 0}deg` }] }}>
            <Icon name={arrowDeg === null ? 'target' : 'navigation'} tone={tone} size={size} />
        </View>
    );
}
