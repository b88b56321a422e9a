import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { type Target, targetChosen } from '../../reducer/map.reducer';
import { IconButton } from '../Common/Button';
import { Text } from '../Common/Text';
import { PanelRow } from './PanelRow';
import { useStyles } from './style';
import { useDistanceAndBearing } from './useDistanceAndBearing';
import { WayArrow } from './WayArrow';

/** Where "Go to" is leading. `compact` makes it one line, with no controls. */
export function TargetRow({
    target: { name, at },
    compact,
}: {
    target: Target;
    compact?: boolean;
}) {
    const styles = useStyles();
    const go = useGo();
    const dispatch = useDispatch();
    const way = useDistanceAndBearing(at) ?? 'Waiting for your position';
    if (compact) {
        return (
            <View style={styles.line}>
                <WayArrow to={at} size={16} />
                <Text type="tag" numberOfLines={1} style={styles.shrink}>
                    {name}
                </Text>
                <Text type="label" tone="muted" maxFontSizeMultiplier={1.3} style={styles.grow}>
                    {way}
                </Text>
            </View>
        );
    }
    return (
        <PanelRow
            icon={<WayArrow to={at} />}
            title={name}
            detail={way}
            onPress={() => go.page('Compass')}
        >
            <IconButton
                label={`Stop going to ${name}`}
                icon="close"
                tone="muted"
                onPress={() => dispatch(targetChosen(null))}
            />
        </PanelRow>
    );
}
