import { metresPerPoint } from '@hachure/core';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/services';
import { formatWhole } from '../../services/format/quantities';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { useStyles } from './style';

const LONGEST_PT = 140;

export function ScaleBar() {
    const styles = useStyles();
    const { long, short } = useUnits();
    // Rounded, or a pan to the north would redraw it on every frame.
    const metresPerPt = useAppSelector((state) =>
        Number(metresPerPoint(state.map.camera).toPrecision(3)),
    );
    const unit = LONGEST_PT * metresPerPt >= long.metres ? long : short;
    const most = (LONGEST_PT * metresPerPt) / unit.metres;
    const power = 10 ** Math.floor(Math.log10(most));
    const length = power * [5, 2, 1].find((step) => step * power <= most)!;
    return (
        <View style={[styles.scaleBar, { width: (length * unit.metres) / metresPerPt }]}>
            <Text type="credit" tone="mapInk" numberOfLines={1} maxFontSizeMultiplier={1}>
                {formatWhole(length)} {unit.name}
            </Text>
        </View>
    );
}
