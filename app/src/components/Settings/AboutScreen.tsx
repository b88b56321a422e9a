import { Image, View } from 'react-native';
import mark from '../../../assets/images/mark.png';
import { version } from '../../../package.json';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { LinkButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { Column, Page } from '../Common/Page';
import { Text } from '../Common/Text';
import { useServerPage } from '../Common/useServerPage';
import { ShareDiagnostics } from './ShareDiagnostics';
import { useStyles } from './style';

const ON_A_PHONE = [
    'Your position is used on this device, to show where you are, follow routes and record tracks. Hachure takes it only while open, following or recording.',
    'Routes, tracks and waypoints leave this device only when you sync or export them. They travel encrypted, and no other account can see them.',
];
const ON_A_DESKTOP = [
    'Hachure never asks where this computer is.',
    'While you are signed in, your routes, tracks and waypoints sync by themselves. They travel encrypted, and no other account can see them.',
];
const LOCATION_DATA = [
    'Searching for a place sends what you typed to our server. Grid references are worked out here.',
    'To have your data removed from our server, choose Request data deletion in Account.',
];

const DIAGNOSTICS = [
    'Hachure keeps a short log of its errors on this device. It holds no position, address or password, and leaves only if you share it.',
];

const SEARCH_CREDITS = [
    'Places and postcodes: GeoNames (CC BY 4.0); Etalab (Licence Ouverte); Code-Point Open, which contains OS and Royal Mail data © Crown copyright and database right, and National Statistics data.',
    'Hills: The Database of British and Irish Hills (CC BY 4.0).',
];

export function AboutScreen() {
    const styles = useStyles();
    const onThisDevice = useIsDesktop() ? ON_A_DESKTOP : ON_A_PHONE;
    const tileSources = useAppSelector((state) => state.installs.tileSources);
    const mapCredits = new Set(
        Object.values(tileSources).map(
            ({ scale, attribution }) => `${scale ? 'Walking maps' : 'Basic map'}: ${attribution}`,
        ),
    );
    const paragraphs = (texts: string[]) =>
        texts.map((text) => (
            <Text key={text} tone="muted">
                {text}
            </Text>
        ));
    return (
        <Page title="About">
            <Column>
                <Card style={styles.identity}>
                    <Image aria-hidden source={mark} style={styles.mark} />
                    <View>
                        <Text type="figure">Hachure</Text>
                        <Text tone="muted">Version {version}</Text>
                    </View>
                </Card>
                <Card title="Your location data">
                    {paragraphs([...onThisDevice, ...LOCATION_DATA])}
                    <View>
                        <LinkButton {...useServerPage('privacy')} />
                        <LinkButton {...useServerPage('delete-account')} />
                    </View>
                </Card>
                <Card title="If something goes wrong">
                    {paragraphs(DIAGNOSTICS)}
                    <ShareDiagnostics look="quiet" />
                </Card>
                <Card title="Data credits">{paragraphs([...mapCredits, ...SEARCH_CREDITS])}</Card>
            </Column>
        </Page>
    );
}
