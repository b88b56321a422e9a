// What the app draws at walking zooms, where there is no sheet and the basic map has no lettering.
import { useMemo } from 'react';
import { useMapView } from '../../providers/services';
import { useNamesBetweenQuery } from '../../queries/maps.queries';
import { gridBetween } from '../../services/maps/bareGround';
import { useTheme } from '../../theme/theme';
import { Text } from '../Common/Text';
import { useScene } from './scene';
import { useStyles } from './style';

export function KilometreGrid() {
    const { colors } = useTheme();
    const { Line } = useMapView();
    const { view, sheets } = useScene();
    const lines = useMemo(() => gridBetween(sheets, view), [sheets, view]);
    return lines.map(({ id, points }) => (
        <Line key={id} points={points} color={colors.grid} widthPt={1} level={0} />
    ));
}

export function PlaceNames() {
    const styles = useStyles();
    const { Marker } = useMapView();
    const { view, sheets } = useScene();
    const names = useNamesBetweenQuery({ sheets, view }).data;
    return names?.map(({ name, ...at }) => (
        <Marker key={`${name} ${at.lon}`} at={at}>
            <Text type="tag" tone="mapInk" numberOfLines={1} style={styles.placeName}>
                {name}
            </Text>
        </Marker>
    ));
}
