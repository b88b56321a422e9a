import { type PropsWithChildren, useCallback, useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import mark from '../../../assets/images/mark.png';
import { useServices } from '../../providers/services';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Text } from '../Common/Text';
import { ShareDiagnostics } from '../Settings/ShareDiagnostics';
import { useStyles } from './style';

/** Holds the splash screen until the app has read what it needs to show the map. */
export function LaunchGate({ waiting, children }: PropsWithChildren<{ waiting: boolean }>) {
    const styles = useStyles();
    const services = useServices();
    const [launched, setLaunched] = useState(false);
    const [failure, setFailure] = useState<string | null>(null);
    const begin = useCallback(() => {
        services.startup.start().then(
            () => setLaunched(true),
            (error) => setFailure(services.errorMessage(error)),
        );
    }, [services]);
    useEffect(begin, [begin]);

    if (launched && !waiting) return children;
    return (
        <View style={styles.splash}>
            <Image aria-label="Hachure" source={mark} style={styles.mark} />
            {failure && (
                <Card title="Hachure could not start" style={styles.failure}>
                    <Text tone="muted">{failure}</Text>
                    <Button label="Try again" onPress={begin} />
                    <ShareDiagnostics look="plain" />
                </Card>
            )}
        </View>
    );
}
