import { heightProfileSteps } from '@hachure/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useHeightsQuery } from '../../queries/routes.queries';
import { useTheme } from '../../theme/theme';
import { Card } from '../Common/Card';
import { QueryState } from '../Common/QueryState';
import { Text } from '../Common/Text';
import { useSteps } from '../Common/useSteps';
import { useUnits } from '../Common/useUnits';
import type { LineItem } from './RecordFigures';
import { useStyles } from './style';

const SAMPLES = 120;
/** A flat walk should look flat, not have its few metres stretched to fill the card. */
const MIN_RANGE_M = 60;

export function ProfileCard({ item }: { item: LineItem }) {
    const styles = useStyles();
    const units = useUnits();
    const { colors } = useTheme();
    const heights = useHeightsQuery(item.kind === 'route' ? item.record.points : skipToken);
    const profile = useSteps(
        useCallback(
            () =>
                heightProfileSteps(
                    item.kind === 'track' ? item.record.segments : [heights.data ?? []],
                    SAMPLES,
                ),
            [item, heights.data],
        ),
    );
    if (heights.error) return <QueryState query={heights} what="the heights" />;
    if (heights.isLoading || !profile) return null;
    if (profile.length === 0) {
        return (
            <Card title="Height profile">
                <Text tone="muted">
                    {item.kind === 'track'
                        ? 'This track has no heights.'
                        : 'Neither this route nor your maps of it carry heights.'}
                </Text>
            </Card>
        );
    }

    const heightsM = profile.map(({ ele }) => ele);
    const floorM = Math.floor(Math.min(...heightsM) / 10) * 10;
    const ceilingM = Math.max(floorM + MIN_RANGE_M, Math.ceil(Math.max(...heightsM) / 10) * 10);
    const outline = `M${heightsM.map((heightM, index) => `${index} ${(2 + (96 * (ceilingM - heightM)) / (ceilingM - floorM)).toFixed(1)}`).join('L')}`;
    const label = (text: string) => (
        <Text type="label" tone="muted">
            {text}
        </Text>
    );
    return (
        <Card title="Height profile">
            <View
                accessible
                role="img"
                aria-label={`Between ${units.height(floorM)} and ${units.height(ceilingM)}`}
                style={styles.profile}
            >
                <View style={styles.heights}>
                    {label(units.height(ceilingM))}
                    {label(units.height(floorM))}
                </View>
                <View style={styles.plot}>
                    <Svg
                        viewBox={`0 0 ${SAMPLES - 1} 100`}
                        preserveAspectRatio="none"
                        width="100%"
                        height={110}
                    >
                        <Path d={`${outline}V100H0Z`} fill={colors.teal} opacity={0.25} />
                        <Path
                            d={outline}
                            fill="none"
                            stroke={colors.teal}
                            strokeWidth={2.5}
                            strokeLinejoin="round"
                            vectorEffect="non-scaling-stroke"
                        />
                    </Svg>
                    <View style={styles.distances}>
                        {label(units.distance(profile[0]!.distance_m))}
                        {label(units.distance(profile.at(-1)!.distance_m))}
                    </View>
                </View>
            </View>
        </Card>
    );
}
