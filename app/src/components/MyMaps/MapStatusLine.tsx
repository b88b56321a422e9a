import type { Collection } from '@hachure/core';
import { View } from 'react-native';
import { ProgressBar } from '../Common/ProgressBar';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useStyles } from './style';
import { type StatusText, useCollectionStatusText, useMapStatusText } from './useMapStatusText';

function StatusLines({ line, warning, advice, share, figures }: StatusText) {
    const styles = useStyles();
    return (
        <View style={styles.report}>
            {warning && <Status {...warning} />}
            <Status {...line} />
            {share !== null && (
                <View style={styles.bar}>
                    <ProgressBar label={line.text} share={share} />
                    <Text type="label" tone="muted">
                        {figures}
                    </Text>
                </View>
            )}
            {advice && (
                <Text type="label" tone="muted">
                    {advice}
                </Text>
            )}
        </View>
    );
}

export function MapStatusLine({ id }: { id: string }) {
    return <StatusLines {...useMapStatusText(id)} />;
}

export function CollectionStatusLine({ collection }: { collection: Collection }) {
    return <StatusLines {...useCollectionStatusText(collection)} />;
}
