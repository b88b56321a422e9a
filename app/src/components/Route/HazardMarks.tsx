import { bboxContains, hazardTitle, type RoutePoint } from '@hachure/core';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useMapView } from '../../providers/services';
import { spacedOut } from '../../services/maps/spacedOut';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Common/Icon';
import { useScene } from '../Map/scene';
import { useStyles } from './style';
import { useHazards } from './useTerrain';

const SIGN_ROOM = { acrossPt: 48, downPt: 48, most: 20 };

/** Marks the stretches of a route that cross dangerous ground. */
export function HazardMarks({ points }: { points: RoutePoint[] }) {
    const styles = useStyles();
    const { Line, Marker } = useMapView();
    const { colors, lineWidthPt } = useTheme();
    const { view } = useScene();
    const stretches = useHazards(points).data?.stretches ?? [];
    const signs = stretches
        .map((stretch) => ({ ...stretch.points[stretch.points.length >> 1]!, stretch }))
        .filter((sign) => bboxContains(view.bbox, sign));
    return (
        <>
            {stretches.map((stretch) => (
                <Fragment key={stretch.start_m}>
                    <Line
                        points={stretch.points}
                        color={colors.dangerButton}
                        widthPt={lineWidthPt + 4}
                        level={5}
                    />
                    <Line
                        dashed
                        points={stretch.points}
                        color={colors.mapHalo}
                        widthPt={2}
                        level={6}
                    />
                </Fragment>
            ))}
            {spacedOut(signs, view.zoom, SIGN_ROOM).map(({ stretch, ...at }) => (
                <Marker key={stretch.start_m} at={at} level={3}>
                    <View
                        accessible
                        role="img"
                        aria-label={hazardTitle(stretch)}
                        style={styles.aboveLine}
                    >
                        <View style={styles.warning}>
                            <Icon name="alert" tone="onSlate" size={14} />
                        </View>
                    </View>
                </Marker>
            ))}
        </>
    );
}
