import { METRES_PER_DEG, RADIANS_PER_DEG } from '@hachure/core';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Fix } from '../../ports/Sensors';
import { useAppSelector, useMapView } from '../../providers/services';
import { selectTrueHeadingDeg } from '../../services/walking/bearings';
import { useTheme } from '../../theme/theme';
import { MapLine } from '../Map/MapLine';
import { BEAM, useStyles } from './style';

const CIRCLE_CORNERS = 40;
/** Each turn of the beam redraws the marker. */
const BEAM_STEP_DEG = 5;

function accuracyCircle({ lat, lon, acc_m }: Fix) {
    const radiusDeg = acc_m / METRES_PER_DEG;
    return Array.from({ length: CIRCLE_CORNERS }, (_, corner) => {
        const angleRad = (corner / CIRCLE_CORNERS) * 2 * Math.PI;
        return {
            lat: lat + radiusDeg * Math.cos(angleRad),
            lon: lon + (radiusDeg * Math.sin(angleRad)) / Math.cos(lat * RADIANS_PER_DEG),
        };
    });
}

function GpsDot({ fix }: { fix: Fix }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const { Area, Marker } = useMapView();
    const stale = useAppSelector((state) => state.position.stale);
    const beamDeg = useAppSelector((state) => {
        const headingDeg = selectTrueHeadingDeg(state);
        return headingDeg && Math.round(headingDeg / BEAM_STEP_DEG) * BEAM_STEP_DEG;
    });
    const circle = useMemo(() => accuracyCircle(fix), [fix]);
    const color = stale ? colors.stale : colors.here;
    const dot = useMemo(
        () => (
            <View
                accessible
                role="img"
                aria-label={stale ? 'Your last known position' : 'Your position'}
                style={styles.here}
            >
                {beamDeg !== null && (
                    <Svg viewBox="-38 -38 76 76" width={BEAM} height={BEAM} style={styles.beam}>
                        <Path
                            d="M0 0L-18 -32A37 37 0 0 1 18 -32Z"
                            fill={color}
                            opacity={0.35}
                            transform={`rotate(${beamDeg})`}
                        />
                    </Svg>
                )}
                <View style={[styles.dot, stale && styles.staleDot]} />
            </View>
        ),
        [stale, beamDeg, color, styles],
    );
    return (
        <>
            <Area
                points={circle}
                color={color}
                widthPt={1}
                fillColor={stale ? colors.staleTint : colors.hereTint}
            />
            <Marker at={fix} level={5}>
                {dot}
            </Marker>
        </>
    );
}

/** The walker's dot, and the line from it to wherever "Go to" leads. */
export function WalkerOnMap() {
    const { Line } = useMapView();
    const { colors } = useTheme();
    const fix = useAppSelector((state) => state.position.fix);
    const target = useAppSelector((state) => state.map.saved.target);
    if (!fix) return null;
    return (
        <>
            {target && (
                <Line dashed points={[target.at, fix]} color={colors.slate} widthPt={3} level={6} />
            )}
            <GpsDot fix={fix} />
        </>
    );
}

const SettledTrack = memo(function SettledTrack() {
    return useAppSelector((state) => state.recording.line.settled).map((points, index) => (
        <MapLine key={index} kind="track" points={points} />
    ));
});

export function LiveTrack() {
    const tail = useAppSelector((state) => state.recording.line.tail);
    const held = useAppSelector((state) => state.recording.current?.filter.held.at(-1));
    const points = useMemo(() => (held ? [...tail, held] : tail), [tail, held]);
    return (
        <>
            <SettledTrack />
            <MapLine kind="track" points={points} />
        </>
    );
}
