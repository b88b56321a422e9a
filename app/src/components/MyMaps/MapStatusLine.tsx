import { View } from 'react-native';
import { ProgressBar } from '../Common/ProgressBar';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useStyles } from './style';
import { useMapStatusText } from './useMapStatusText';

export function MapStatusLine({ id }: { id: string }) {
    const styles = useStyles();
    const { line, warning, problem, share, figures } = useMapStatusText(id);
    return (
        <View style={styles.report}>
            {warning && <Status {...warning} />}
            <Status {...line} />
            {problem && (
                <Text type="detail" tone="muted">
                    {problem}
                </Text>
            )}
            {share !== null && (
                <View style={styles.bar}>
                    <ProgressBar label={line.text} share={share} />
                    <Text type="label" tone="muted">
                        {figures}
                    </Text>
                </View>
            )}
        </View>
    );
}
