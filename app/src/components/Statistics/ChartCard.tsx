import { format } from 'date-fns/format';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { formatWhole } from '../../services/format/quantities';
import type { Totals } from '../../storage/visibleRecords';
import { useTheme } from '../../theme/theme';
import { FONTS } from '../../theme/typography';
import { Card } from '../Common/Card';
import { Measured } from '../Common/Measured';
import type { Measure } from './measures';
import { CHART_HEIGHT, useStyles } from './style';

const AXES = {
    week: { tick: 'EEE', spoken: 'EEEE' },
    month: { tick: 'd', spoken: 'd MMMM' },
    year: { tick: 'MMMMM', spoken: 'MMMM' },
};

/** An empty day still shows, so that the week keeps its shape. */
const EMPTY_BAR_PT = 3;
/** The chart keeps a figure inside its plot, so with no room above the tallest bar it lies on it. */
const HEADROOM = 1.14;

const formatValue = (value: number) =>
    value >= 100 ? formatWhole(value) : String(Number(value.toFixed(1)));

export function ChartCard({
    kind,
    bars,
    measure,
}: {
    kind: keyof typeof AXES;
    bars: (Totals & { start: Date })[];
    measure: Measure;
}) {
    const styles = useStyles();
    const { colors } = useTheme();
    const { key, label, unit } = measure;
    const title = unit ? `${label}, ${unit.name}` : label;
    // A week has room for a figure on each bar. Longer periods get an axis instead.
    const showsValues = kind === 'week';
    const data = bars.map((bar) => ({
        start: bar.start.toISOString(),
        value: bar[key] / (unit?.size ?? 1),
    }));
    const spoken = bars
        .filter((bar) => bar[key] > 0)
        .map((bar) => `${format(bar.start, AXES[kind].spoken)}, ${measure.format(bar[key])}`);
    const isLabelled = (value: number) =>
        showsValues ? value > 0 : unit !== null || Number.isInteger(value);
    return (
        <Card title={title}>
            <Measured style={[styles.chart, showsValues && styles.withoutAxis]}>
                {({ width }) => (
                    <BarChart
                        data={data}
                        xKey="start"
                        yKey="value"
                        width={width}
                        height={CHART_HEIGHT}
                        accessibilityLabel={`${label}. ${spoken.join('. ')}`}
                        renderBar={({
                            bar: { key: barKey, x, width: barWidth, height, baselineY, value },
                        }) => (
                            <Rect
                                key={barKey}
                                x={x}
                                y={baselineY - Math.max(height, EMPTY_BAR_PT)}
                                width={barWidth}
                                height={Math.max(height, EMPTY_BAR_PT)}
                                rx={value > 0 ? barWidth / 5 : EMPTY_BAR_PT / 2}
                                fill={value > 0 ? colors.teal : colors.rule}
                            />
                        )}
                        yDomain={
                            showsValues
                                ? [0, HEADROOM * Math.max(...data.map(({ value }) => value)) || 1]
                                : undefined
                        }
                        legend={false}
                        showValuesOnTopOfBars={showsValues}
                        showYAxisLabels={!showsValues}
                        showHorizontalGridLines={!showsValues}
                        labelStrategy={kind === 'month' ? 'auto' : 'show'}
                        formatXLabel={(start) => format(start, AXES[kind].tick)}
                        formatYLabel={(value) => (isLabelled(value) ? formatValue(value) : '')}
                        theme={{
                            background: 'transparent',
                            plotBackground: 'transparent',
                            grid: colors.rule,
                            axis: colors.rule,
                            text: colors.text,
                            mutedText: colors.muted,
                            series: [colors.teal],
                            typography: { fontFamily: FONTS.medium, axisLabelSize: 12 },
                        }}
                    />
                )}
            </Measured>
        </Card>
    );
}
