import { Image, View } from 'react-native';
import groups from '../../../assets/maps/legend.json';
import swatches from '../../../assets/maps/legend.png';
import { Card } from '../Common/Card';
import { Column, Page } from '../Common/Page';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { SWATCH, useStyles } from './style';

const ENTRIES = groups.flatMap(({ entries }) => entries);
const ROWS = 1 + Math.max(...ENTRIES.map(({ row }) => row));
const COLUMNS = 1 + Math.max(...ENTRIES.map(({ column }) => column));
const CAUTIONS = [
    'Green paths are rights of way, though this is not the legal record. Other paths may not be.',
    'Paths may be faint on the ground, and not every scramble or cliff is marked.',
    'Access land is not shown. The shop says if a sheet also lacks rights of way, crags or walls.',
];

/** mapmaker draws the swatches with the sheets' own code, as one picture. */
export function LegendScreen() {
    const styles = useStyles();
    return (
        <Page title="Legend">
            <Column>
                <Card title="Before you rely on it">
                    {CAUTIONS.map((text) => (
                        <Status key={text} icon="alert-outline" tone="text" text={text} />
                    ))}
                </Card>
                {groups.map(({ title, entries }) => (
                    <Card key={title} title={title}>
                        {entries.map(({ label, row, column }) => (
                            <View key={label} style={styles.entry}>
                                <View aria-hidden style={styles.swatch}>
                                    <Image
                                        source={swatches}
                                        style={{
                                            width: COLUMNS * SWATCH.width,
                                            height: ROWS * SWATCH.height,
                                            top: -row * SWATCH.height,
                                            left: -column * SWATCH.width,
                                        }}
                                    />
                                </View>
                                <Text style={styles.label}>{label}</Text>
                            </View>
                        ))}
                    </Card>
                ))}
            </Column>
        </Page>
    );
}
