import { useState } from 'react';
import { Linking } from 'react-native';
import { MAPBOX_CREDIT } from '../../services/maps/layerStack';
import { LinkButton } from '../Common/Button';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { BottomPanel } from '../Prompts/Overlays';
import { useScene } from './scene';
import { useStyles } from './style';

const LINKS = { 'OpenStreetMap licence': 'https://www.openstreetmap.org/copyright' };
const MAPBOX_LINKS = {
    'About Mapbox': 'https://www.mapbox.com/about/maps',
    'Improve this map': 'https://apps.mapbox.com/feedback',
};

/** The foremost credit for what is drawn. A tap gives them all. */
export function Attribution() {
    const styles = useStyles();
    const { credits } = useScene();
    const [open, setOpen] = useState(false);
    if (credits.length === 0) return null;
    const links = { ...LINKS, ...(credits.includes(MAPBOX_CREDIT) && MAPBOX_LINKS) };
    return (
        <>
            <Touchable hitSlop={16} onPress={() => setOpen(true)} style={styles.credit}>
                <Text type="credit" tone="mapInk" numberOfLines={2} maxFontSizeMultiplier={1.2}>
                    {credits[0]?.split(', ')[0]}{' '}
                    <Icon name="information-outline" tone="mapInk" size={11} />
                </Text>
            </Touchable>
            {open && (
                <BottomPanel title="Map credits" onClose={() => setOpen(false)}>
                    {credits.map((credit) => (
                        <Text key={credit} tone="muted">
                            {credit}
                        </Text>
                    ))}
                    {Object.entries(links).map(([label, url]) => (
                        <LinkButton
                            key={url}
                            label={label}
                            icon="open-in-new"
                            onPress={() => Linking.openURL(url)}
                        />
                    ))}
                </BottomPanel>
            )}
        </>
    );
}
