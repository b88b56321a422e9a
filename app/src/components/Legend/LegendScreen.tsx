import { Image, View } from 'react-native';
import groups from '../../../assets/maps/legend.json';
import swatches from '../../../assets/maps/legend.png';
import { Card } from '../Common/Card';
import { Column, Page } from '../Common/Page';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { SWATCH, useStyles } from './style';

const ROWS = groups.flatMap(({ entries }) => entries).length;
const CAUTIONS = [
    'Green marks rights of way in England and Wales, as OpenStreetMap records them. It is not the legal record. A red path may or may not be one, and any path may be faint on the ground.',
    'Not every scramble or small cliff is marked, and access land is not shown.',
    'Some sheets have no rights of way, crags or walls. Their page in the shop says so.',
];

/** mapmaker draws the swatches with the sheets' own code, as one tall picture. */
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
                        {entries.map(({ label, row }) => (
                            <View key={row} style={styles.entry}>
                                <View aria-hidden style={styles.swatch}>
                                    <Image
                                        source={swatches}
                                        style={{
                                            width: SWATCH.width,
                                            height: ROWS * SWATCH.height,
                                            top: -row * SWATCH.height,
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
