import { bearingDeg, type Position } from '@hachure/core';
import { useSurroundingsQuery } from '../../queries/places.queries';
import { dotted } from '../../services/format/text';
import { compassPoint } from '../../services/walking/bearings';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { useStyles } from './style';

/** Within this, the point is the named place itself. */
const SAME_POINT_M = 25;

/** "Height 612 m · 350 m NE of Great End", or as much of it as the maps on this device know. */
export function Surroundings({ at, name }: { at: Position; name: string }) {
    const styles = useStyles();
    const units = useUnits();
    const { heightM: groundM = null, nearest = null } = useSurroundingsQuery(at).currentData ?? {};
    const here = nearest && nearest.distanceM < SAME_POINT_M ? nearest : null;
    // Terrain rounds a summit off, so its surveyed height is the truer.
    const heightM = here?.height_m ?? groundM;
    const placeText = here
        ? here.name !== name && here.name
        : nearest &&
          `${units.distance(nearest.distanceM)} ${compassPoint(bearingDeg(nearest, at))} of ${nearest.name}`;
    const text = dotted(heightM !== null && `Height ${units.height(heightM)}`, placeText);
    return (
        text !== '' && (
            <Text type="detail" tone="muted" style={styles.way}>
                {text}
            </Text>
        )
    );
}
