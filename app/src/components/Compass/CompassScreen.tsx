import { useEffect } from 'react';
import { View } from 'react-native';
import type { Fix } from '../../ports/Sensors';
import { useAppSelector, useServices } from '../../providers/services';
import { selectRejoinPoint } from '../../reducer/following.reducer';
import { type Target, targetChosen } from '../../reducer/map.reducer';
import { settingsChanged } from '../../reducer/settings.reducer';
import { bestReference, NO_VALUE } from '../../services/format/references';
import { dotted } from '../../services/format/text';
import { compassPoint, formatBearing, selectNorth } from '../../services/walking/bearings';
import { Button, IconButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { Chips } from '../Common/Chips';
import { EmptyState } from '../Common/EmptyState';
import { Figures, SteadyText } from '../Common/Figures';
import { Column, Page } from '../Common/Page';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { ReferenceRow } from '../Points/ReferenceRow';
import {
    Accuracy,
    AwaitingFix,
    CurrentSpeed,
    FixWarning,
    Height,
    useFixAge,
} from '../Walking/FixFigures';
import { useCompass } from '../Walking/useCompass';
import { useLocationAccess } from '../Walking/useLocationAccess';
import { useDistanceAndBearing } from '../Walking/useDistanceAndBearing';
import { WayArrow } from '../Walking/WayArrow';
import { Rose } from './Rose';
import { useStyles } from './style';

const NORTHS = [
    [false, 'Magnetic north'],
    [true, 'True north'],
] as const;
const CALIBRATE =
    'Poor compass accuracy. Move away from metal and magnets, then wave the phone in a figure of eight.';

function HeadingCard() {
    const styles = useStyles();
    const { headingDeg, name, bearingDeg } = useAppSelector(selectNorth);
    const { hasCompass, heading, fix } = useAppSelector((state) => state.position);
    const aim = useAppSelector(
        (state) => selectRejoinPoint(state) ?? state.map.saved.target?.at ?? null,
    );
    const isUnreliable = heading?.reliable === false;
    const reading = (
        <View role="group" aria-label="Heading" style={styles.reading}>
            <SteadyText
                type="display"
                tone={isUnreliable ? 'danger' : 'text'}
                text={headingDeg === null ? NO_VALUE : formatBearing(headingDeg)}
            />
            {headingDeg !== null && (
                <Text type="detail" tone="muted">
                    {dotted(compassPoint(headingDeg), name)}
                </Text>
            )}
        </View>
    );
    if (!hasCompass) {
        return (
            <Card style={styles.noRose}>
                <Text type="row" style={styles.centred}>
                    Heading from GPS movement
                </Text>
                {reading}
                <Text type="detail" tone="muted" style={styles.centred}>
                    This device has no compass. Walk a few paces to see which way you are going.
                </Text>
            </Card>
        );
    }
    return (
        <Card>
            <Rose headingDeg={headingDeg ?? 0} targetDeg={fix && aim && bearingDeg(fix, aim)}>
                {reading}
            </Rose>
            {isUnreliable && <Status urgent icon="alert-circle" tone="danger" text={CALIBRATE} />}
        </Card>
    );
}

function FixCards({ fix }: { fix: Fix }) {
    const { text } = bestReference(
        useAppSelector((state) => state.settings),
        fix,
    );
    return (
        <>
            <Card>
                <ReferenceRow
                    type="figure"
                    label={dotted('You are at', `${useFixAge(fix)} ago`)}
                    text={text}
                />
                <FixWarning fix={fix} />
            </Card>
            <Card>
                <Figures>
                    <CurrentSpeed />
                    <Height fix={fix} />
                    <Accuracy fix={fix} />
                </Figures>
            </Card>
        </>
    );
}

function TargetCard({ target, onStop }: { target: Target; onStop?(): void }) {
    const styles = useStyles();
    return (
        <Card style={styles.target}>
            <WayArrow to={target.at} />
            <View style={styles.fill}>
                <Text type="row">{target.name}</Text>
                <Text type="detail" tone="muted">
                    {useDistanceAndBearing(target.at) ?? 'Waiting for your position'}
                </Text>
            </View>
            {onStop && (
                <IconButton
                    label={`Stop going to ${target.name}`}
                    icon="close"
                    tone="text"
                    onPress={onStop}
                />
            )}
        </Card>
    );
}

export function CompassScreen() {
    const { location, store, reportFailure } = useServices();
    const withLocation = useLocationAccess();
    const allowed = useAppSelector((state) => state.position.access === 'granted');
    const hasCompass = useAppSelector((state) => state.position.hasCompass);
    const fix = useAppSelector((state) => state.position.fix);
    const target = useAppSelector((state) => state.map.saved.target);
    const rejoinAt = useAppSelector(selectRejoinPoint);
    const trueNorth = useAppSelector((state) => state.settings.true_north);
    useCompass();
    useEffect(() => reportFailure(location.ask()), [reportFailure, location]);

    return (
        <Page title="Compass & GPS">
            <Column>
                {allowed ? (
                    <>
                        <HeadingCard />
                        {rejoinAt && <TargetCard target={{ name: 'The route', at: rejoinAt }} />}
                        {target && (
                            <TargetCard
                                target={target}
                                onStop={() => store.dispatch(targetChosen(null))}
                            />
                        )}
                        {fix ? <FixCards fix={fix} /> : <AwaitingFix />}
                        {hasCompass && (
                            <Card>
                                <Chips
                                    label="North"
                                    options={NORTHS}
                                    value={trueNorth}
                                    onChange={(true_north) =>
                                        store.dispatch(settingsChanged({ true_north }))
                                    }
                                />
                            </Card>
                        )}
                    </>
                ) : (
                    <EmptyState
                        icon="crosshairs-off"
                        title="Location is off"
                        message="The compass and the GPS both need your precise location."
                    >
                        <Button
                            label="Turn on location"
                            onPress={() => withLocation('show your heading and position')}
                        />
                    </EmptyState>
                )}
            </Column>
        </Page>
    );
}
