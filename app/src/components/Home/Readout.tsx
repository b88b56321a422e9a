import { useState } from 'react';
import { View } from 'react-native';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { formatScale } from '../../services/format/quantities';
import { bestReference, GRID_NAMES, NO_VALUE } from '../../services/format/references';
import { dotted } from '../../services/format/text';
import { covers } from '../../services/maps/covers';
import { SteadyText } from '../Common/Figures';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useScene } from '../Map/scene';
import { OwnPositionPanel } from '../Walking/OwnPosition';
import { useLocationAccess } from '../Walking/useLocationAccess';
import { useStyles } from './style';

/** The reference under the crosshair. It is the only thing that renders on every frame of a pan. */
function CentreReference() {
    const styles = useStyles();
    const centre = useAppSelector((state) => state.map.camera.centre);
    const settings = useAppSelector((state) => state.settings);
    const sheet = useScene().sheets.findLast((each) => covers(each, centre));
    const { grid, text } = bestReference(settings, centre);
    const fellBack = grid !== settings.grid;
    return (
        <View role="group" aria-label="Map centre" style={styles.centre}>
            <Text type="label" tone="muted">
                {dotted(
                    'Map centre',
                    sheet?.scale ? formatScale(sheet.scale) : 'Basic map',
                    sheet?.incomplete && 'incomplete',
                    fellBack && GRID_NAMES[grid],
                )}
            </Text>
            <View style={styles.reference}>
                {fellBack && (
                    <View style={styles.noReference}>
                        <Text type="row" tone="muted">
                            {NO_VALUE}
                        </Text>
                    </View>
                )}
                <SteadyText type="row" text={text} />
            </View>
        </View>
    );
}

export function Readout() {
    const styles = useStyles();
    const withLocation = useLocationAccess();
    const [ownOpen, setOwnOpen] = useState(false);
    return (
        <View style={styles.pill}>
            <CentreReference />
            {!useIsDesktop() && (
                <Touchable
                    aria-label="Show me my own reference"
                    onPress={() => withLocation('give your grid reference', () => setOwnOpen(true))}
                    style={styles.me}
                >
                    <Icon name="map-marker-account" />
                    <Text type="currentLabel" tone="link">
                        Me
                    </Text>
                </Touchable>
            )}
            {ownOpen && <OwnPositionPanel onClose={() => setOwnOpen(false)} />}
        </View>
    );
}
