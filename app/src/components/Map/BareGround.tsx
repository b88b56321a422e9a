// What the app draws at walking zooms, where there is no sheet and the basic map has no lettering.
import { namesIn } from '@hachure/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAppSelector, useMapView } from '../../providers/services';
import { selectNamesRevision, useLandmarksQuery } from '../../queries/places.queries';
import { gridBetween, namesBetween } from '../../services/maps/bareGround';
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
    const revision = useAppSelector(selectNamesRevision);
    const { data } = useLandmarksQuery({ bbox: view.bbox, revision });
    const names = useMemo(() => namesBetween(sheets, data ?? [], view.zoom), [sheets, data, view]);
    return names.map(({ name, ...at }) => (
        <Marker key={`${name} ${at.lon}`} at={at}>
            <View style={styles.place}>
                <View style={styles.placeDot} />
                <Text
                    type="tag"
                    tone="mapInk"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1}
                    style={styles.placeName}
                >
                    {namesIn(name)[0]}
                </Text>
            </View>
        </Marker>
    ));
}
