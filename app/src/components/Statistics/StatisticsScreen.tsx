import type { PeriodKind } from '@hachure/core';
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useState } from 'react';
import { View } from 'react-native';
import { useStatisticsQuery } from '../../queries/library.queries';
import { formatPeriod } from '../../services/format/dates';
import type { Totals } from '../../storage/visibleRecords';
import { IconButton } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { Icon } from '../Common/Icon';
import { Column, Page } from '../Common/Page';
import { QueryState } from '../Common/QueryState';
import { TabStrip } from '../Common/TabStrip';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useUnits } from '../Common/useUnits';
import { ChartCard } from './ChartCard';
import { measuresIn } from './measures';
import { useStyles } from './style';

const Tab = createMaterialTopTabNavigator();
const TABS = { Week: 'week', Month: 'month', Year: 'year' } as const;

function PeriodTab({ kind }: { kind: PeriodKind }) {
    const styles = useStyles();
    const measures = measuresIn(useUnits());
    const [periodsBack, setPeriodsBack] = useState(0);
    const [charted, setCharted] = useState<keyof Totals>('distance_m');
    const query = useStatisticsQuery({ kind, periodsBack });
    const statistics = query.data;
    if (!statistics || query.error) return <QueryState query={query} what="your statistics" />;
    return (
        <Column>
            <View style={styles.stepper}>
                <IconButton
                    label={`Earlier ${kind}`}
                    icon="chevron-left"
                    onPress={() => setPeriodsBack(periodsBack + 1)}
                />
                <Text type="row" tone="link" style={styles.period}>
                    {formatPeriod(kind, statistics.period)}
                </Text>
                <IconButton
                    label={`Later ${kind}`}
                    icon="chevron-right"
                    disabled={periodsBack === 0}
                    onPress={() => setPeriodsBack(periodsBack - 1)}
                />
            </View>
            <View role="radiogroup" aria-label="What to chart" style={styles.totals}>
                {measures.map(({ key, label, icon, format }) => (
                    <Touchable
                        key={key}
                        role="radio"
                        aria-checked={key === charted}
                        onPress={() => setCharted(key)}
                        style={[styles.total, key === charted && styles.charted]}
                    >
                        <View style={styles.icons}>
                            <Icon name={icon} tone="good" />
                            {key === charted && <Icon name="poll" tone="muted" size={16} />}
                        </View>
                        <Text type="figure">{format(statistics.totals[key])}</Text>
                        <Text type="label" tone="muted">
                            {label}
                        </Text>
                    </Touchable>
                ))}
            </View>
            {statistics.totals.tracks > 0 ? (
                <ChartCard
                    kind={kind}
                    bars={statistics.bars}
                    measure={measures.find(({ key }) => key === charted)!}
                />
            ) : (
                <EmptyState
                    icon="chart-bar"
                    title={`No tracks ${periodsBack === 0 ? 'this' : 'that'} ${kind}`}
                    message="Record a walk when you next set off, or import one, and it is counted here."
                />
            )}
        </Column>
    );
}

export function StatisticsScreen() {
    return (
        <Page title="Statistics">
            <Tab.Navigator
                backBehavior="none"
                tabBar={(props) => <TabStrip {...props} />}
                screenOptions={{ lazy: true }}
            >
                {Object.entries(TABS).map(([name, kind]) => (
                    <Tab.Screen key={name} name={name}>
                        {() => <PeriodTab kind={kind} />}
                    </Tab.Screen>
                ))}
            </Tab.Navigator>
        </Page>
    );
}
