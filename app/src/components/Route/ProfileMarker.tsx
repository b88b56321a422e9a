import { type Position, positionAtDistance } from '@hachure/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useMapView } from '../../providers/services';
import { useStyles } from './style';

/** Shows on the map where the finger is on the height profile. */
export function ProfileMarker({ lines, markM }: { lines: Position[][]; markM: number }) {
    const styles = useStyles();
    const { Marker } = useMapView();
    const locate = useMemo(() => positionAtDistance(...lines), [lines]);
    return (
        <Marker at={locate(markM)} level={9}>
            <View
                accessible
                role="img"
                aria-label="Place on the profile"
                style={[styles.dot, styles.onMap]}
            />
        </Marker>
    );
}
