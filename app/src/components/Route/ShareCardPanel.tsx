import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import {
    lacksAscent,
    nextQuarterHourMs,
    QUARTER_HOUR_MS,
    type RouteCard,
    routeCardText,
    timeAllowedMs,
} from '../../services/routes/routeCardText';
import { Button } from '../Common/Button';
import { Status } from '../Common/Status';
import { Stepper } from '../Common/Stepper';
import { Text } from '../Common/Text';
import { BottomPanel } from '../Prompts/Overlays';
import { useTask } from '../Prompts/usePrompts';

const MORNING_HOUR = 9;

/** Asks when the walk starts and ends, and hands the card to the share sheet. */
export function ShareCardPanel({ card, onClose }: { card: RouteCard; onClose(): void }) {
    const { device } = useServices();
    const settings = useAppSelector((state) => state.settings);
    const [soonestMs] = useState(() => nextQuarterHourMs(device.clock.nowMs()));
    const [startMs, setStartMs] = useState(soonestMs);
    const [allowedMs, setAllowedMs] = useState(() => timeAllowedMs(card, settings));
    const backMs = startMs + allowedMs;
    const sharing = useTask('It could not be shared', async () => {
        await device.shareText(routeCardText(card, { startMs, backMs }, settings));
        onClose();
    });
    const dayOf = (timeMs: number) => format(timeMs, 'EEEE');
    const moveDays = (days: number) =>
        setStartMs(
            Math.max(soonestMs, +setHours(startOfDay(addDays(startMs, days)), MORNING_HOUR)),
        );

    return (
        <BottomPanel title="Share route card" onClose={onClose}>
            <Text type="detail" tone="muted">
                Leave it with someone who will call for help if you are late. The time back allows
                for rests, and an hour in hand.
            </Text>
            <Stepper
                label="Day"
                hint={dayOf(startMs)}
                value={format(startMs, 'd MMM')}
                less={{
                    label: 'Day before',
                    disabled: +startOfDay(startMs) <= soonestMs,
                    onPress: () => moveDays(-1),
                }}
                more={{ label: 'Day after', onPress: () => moveDays(1) }}
            />
            <Stepper
                label="Starting"
                value={format(startMs, 'HH:mm')}
                less={{
                    label: 'Start earlier',
                    onPress: () => setStartMs(startMs - QUARTER_HOUR_MS),
                }}
                more={{
                    label: 'Start later',
                    onPress: () => setStartMs(startMs + QUARTER_HOUR_MS),
                }}
            />
            <Stepper
                label="Due back"
                hint={isSameDay(startMs, backMs) ? undefined : dayOf(backMs)}
                value={format(backMs, 'HH:mm')}
                less={{
                    label: 'Back earlier',
                    disabled: allowedMs <= QUARTER_HOUR_MS,
                    onPress: () => setAllowedMs(allowedMs - QUARTER_HOUR_MS),
                }}
                more={{
                    label: 'Back later',
                    onPress: () => setAllowedMs(allowedMs + QUARTER_HOUR_MS),
                }}
            />
            {lacksAscent(card.figures) && (
                <Status
                    icon="alert"
                    tone="danger"
                    text="Not all of the climb is known. Add an hour for every 600 m that is missing."
                />
            )}
            <Button label="Share" icon="share-variant" {...sharing} />
        </BottomPanel>
    );
}
