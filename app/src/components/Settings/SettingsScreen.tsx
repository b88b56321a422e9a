import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import {
    GPS_INTERVAL_MAX_S,
    GPS_INTERVAL_MIN_S,
    OFF_ROUTE_CHOICES_M,
    type Settings,
    settingsChanged,
} from '../../reducer/settings.reducer';
import { Card, RowCard } from '../Common/Card';
import { Chips } from '../Common/Chips';
import { IconDisc } from '../Common/Icon';
import { Column, Page } from '../Common/Page';
import { Stepper } from '../Common/Stepper';
import { Text } from '../Common/Text';
import { Toggle } from '../Common/Toggle';
import { useUnits } from '../Common/useUnits';
import { WifiOnlyToggle } from '../MyMaps/StorageCard';
import { PaceCard } from './PaceCard';
import { useStyles } from './style';

const GRIDS = [
    ['osgb', 'National Grid'],
    ['latlon', 'Lat, long'],
    ['utm', 'UTM'],
] as const;
const FIGURES = [
    [6, '6 (100 m)'],
    [8, '8 (10 m)'],
    [10, '10 (1 m)'],
] as const;
const UNITS = [
    ['metric', 'km and metres'],
    ['mixed', 'Miles and metres'],
    ['imperial', 'Miles and feet'],
] as const;
const THEMES = [
    ['light', 'Light'],
    ['dark', 'Dark'],
    ['system', 'System'],
    ['contrast', 'High contrast'],
] as const;
const HANDS = [
    ['left', 'Left-handed'],
    ['right', 'Right-handed'],
] as const;

export function SettingsScreen() {
    const styles = useStyles();
    const go = useGo();
    const dispatch = useDispatch();
    const settings = useAppSelector((state) => state.settings);
    const isDesktop = useIsDesktop();
    const intervalS = settings.gps_interval_s;
    const { distance } = useUnits();
    const offRouteChoices = OFF_ROUTE_CHOICES_M.map(
        (metres) => [metres, distance(metres)] as const,
    );
    const setter =
        <Key extends keyof Settings>(key: Key) =>
        (value: Settings[Key]) =>
            dispatch(settingsChanged({ [key]: value }));
    const setIntervalS = setter('gps_interval_s');

    const choice = <Key extends keyof Settings>(
        label: string,
        key: Key,
        options: readonly (readonly [Settings[Key], string])[],
    ) => (
        <View style={styles.choice}>
            <Text type="detail" tone="muted">
                {label}
            </Text>
            <Chips label={label} options={options} value={settings[key]} onChange={setter(key)} />
        </View>
    );

    return (
        <Page title="Settings">
            <Column>
                <Card title="Grid and units">
                    {choice('Grid', 'grid', GRIDS)}
                    {choice('National Grid figures', 'grid_figures', FIGURES)}
                    {choice('Units', 'units', UNITS)}
                </Card>
                <Card title="Screen">
                    {choice('Theme', 'theme', THEMES)}
                    {!isDesktop && (
                        <>
                            {choice('Controls', 'hand', HANDS)}
                            <Toggle
                                label="Keep screen on"
                                hint="Uses much more battery"
                                value={settings.keep_awake}
                                onChange={setter('keep_awake')}
                            />
                        </>
                    )}
                </Card>
                <PaceCard />
                {!isDesktop && (
                    <>
                        <Card title="GPS and compass">
                            <Stepper
                                label="GPS interval"
                                hint="Between track points"
                                value={`${intervalS} s`}
                                less={{
                                    label: 'Shorter interval',
                                    disabled: intervalS <= GPS_INTERVAL_MIN_S,
                                    onPress: () => setIntervalS(intervalS - 1),
                                }}
                                more={{
                                    label: 'Longer interval',
                                    disabled: intervalS >= GPS_INTERVAL_MAX_S,
                                    onPress: () => setIntervalS(intervalS + 1),
                                }}
                            />
                            {choice(
                                'Warn when this far off a route',
                                'off_route_m',
                                offRouteChoices,
                            )}
                            <Toggle
                                label="True north"
                                hint="Otherwise bearings are magnetic"
                                value={settings.true_north}
                                onChange={setter('true_north')}
                            />
                        </Card>
                        <Card title="Downloads">
                            <WifiOnlyToggle />
                        </Card>
                    </>
                )}
                <RowCard
                    picture={<IconDisc name="information-outline" />}
                    title="About"
                    detail="Version, credits and your data"
                    onPress={() => go.page('About')}
                />
            </Column>
        </Page>
    );
}
