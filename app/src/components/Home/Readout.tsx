import { View } from 'react-native';
import { useAppSelector } from '../../providers/services';
import { formatScale } from '../../services/format/quantities';
import { bestReference, GRID_NAMES, NO_VALUE } from '../../services/format/references';
import { dotted } from '../../services/format/text';
import { covers } from '../../services/maps/covers';
import { SteadyText } from '../Common/Figures';
import { Text } from '../Common/Text';
import { useScene } from '../Map/scene';
import { useStyles } from './style';

/** The reference under the crosshair. It is the only thing that renders on every frame of a pan. */
export function Readout() {
    const styles = useStyles();
    const centre = useAppSelector((state) => state.map.camera.centre);
    const settings = useAppSelector((state) => state.settings);
    const scale = useScene().sheets.findLast((sheet) => covers(sheet, centre))?.scale;
    const { grid, text } = bestReference(settings, centre);
    const fellBack = grid !== settings.grid;
    return (
        <View role="group" aria-label="Map centre" style={styles.readout}>
            <Text type="label" tone="muted">
                {dotted(
                    'Map centre',
                    scale ? formatScale(scale) : 'Basic map',
                    fellBack && GRID_NAMES[grid],
                )}
            </Text>
            <SteadyText type="row" text={fellBack ? `${NO_VALUE} ${text}` : text} />
        </View>
    );
}
