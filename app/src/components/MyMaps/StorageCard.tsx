import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { settingsChanged } from '../../reducer/settings.reducer';
import { formatBytes } from '../../services/format/quantities';
import { Card } from '../Common/Card';
import { ProgressBar } from '../Common/ProgressBar';
import { Text } from '../Common/Text';
import { Toggle } from '../Common/Toggle';
import { useStyles } from './style';

export function WifiOnlyToggle() {
    const dispatch = useDispatch();
    const value = useAppSelector((state) => state.settings.wifi_only);
    return (
        <Toggle
            label="Download on Wi-Fi only"
            value={value}
            onChange={(wifi_only) => dispatch(settingsChanged({ wifi_only }))}
        />
    );
}

export function StorageCard() {
    const styles = useStyles();
    const isPhone = !useIsDesktop();
    const space = useAppSelector((state) => state.device.space);
    const maps = useAppSelector((state) => state.installs.maps);
    const usedBytes = Object.values(maps).reduce((sum, map) => sum + map.bytes_done, 0);
    return (
        <Card style={isPhone && styles.storage}>
            <View style={styles.totals}>
                <Text type="strong">{formatBytes(usedBytes)} of maps</Text>
                {space && (
                    <Text type="detail" tone="muted">
                        {formatBytes(space.freeBytes)} free
                    </Text>
                )}
            </View>
            {space && (
                <ProgressBar
                    label="Storage used by maps"
                    share={usedBytes / space.totalBytes}
                    otherShare={Math.max(0, 1 - (usedBytes + space.freeBytes) / space.totalBytes)}
                />
            )}
            {isPhone && <WifiOnlyToggle />}
        </Card>
    );
}
