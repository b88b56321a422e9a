import { toLatLon } from '@hachure/core';
import { format } from 'date-fns/format';
import type { Fix } from '../../ports/Sensors';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useServices } from '../../providers/services';
import { useSurroundingsQuery } from '../../queries/places.queries';
import { noticeShown } from '../../reducer/notice.reducer';
import { bestReference, GRID_NAMES } from '../../services/format/references';
import { trustedHeightM } from '../../services/walking/fixes';
import {
    emergencyAdvice,
    positionMessage,
    relativeToPlace,
} from '../../services/walking/ownPosition';
import { Button, ButtonRow } from '../Common/Button';
import { Figure, Figures } from '../Common/Figures';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { ReferenceRow } from '../Points/ReferenceRow';
import { BottomPanel } from '../Prompts/Overlays';
import { usePrompts, useTask } from '../Prompts/usePrompts';
import { Accuracy, AwaitingFix, FixWarning, Height, useFixAge } from './FixFigures';

function Actions({ fix: { lat, lon, t }, message }: { fix: Fix; message: string }) {
    const { device, library, store } = useServices();
    const { askName, tell } = usePrompts();
    const share = useTask('It could not be shared', () => device.shareText(message));
    const text = useTask('It could not be sent', async () => {
        if (!(await device.composeSms(message)))
            await tell('This device sends no text messages', 'Use Share instead.');
    });
    async function save(name: string) {
        await library.add([{ kind: 'waypoint', record: { name, lat, lon } }]);
        store.dispatch(noticeShown(`${name} is saved as a waypoint.`));
    }
    const suggestion = `Marked at ${format(t, 'HH:mm')}`;
    return (
        <>
            <Button icon="message-text" label="Send by text message" {...text} />
            <ButtonRow>
                <Button
                    look="quiet"
                    label="Mark spot"
                    onPress={() => askName({ title: 'Mark this spot', suggestion, save })}
                />
                <Button look="quiet" label="Share" {...share} />
            </ButtonRow>
        </>
    );
}

function Reading({ fix: gpsFix }: { fix: Fix }) {
    const units = useUnits();
    const { isNarrow } = useFrame();
    const settings = useAppSelector((state) => state.settings);
    const { heightM = null, nearest = null } = useSurroundingsQuery(gpsFix).data ?? {};
    // The map's height stands in where the GPS has no good one.
    const fix = { ...gpsFix, ele: trustedHeightM(gpsFix) ?? heightM, ele_acc_m: null };
    const { grid, text } = bestReference(settings, fix);
    return (
        <>
            <FixWarning fix={fix} />
            <ReferenceRow
                type={isNarrow ? 'figure' : 'reference'}
                label={GRID_NAMES[grid]}
                text={text}
            />
            {nearest && <Text type="row">{relativeToPlace(fix, nearest, units)}</Text>}
            <Figures>
                <Height fix={fix} />
                <Accuracy fix={fix} />
                <Figure ticking label="Age of fix" value={useFixAge(fix)} />
            </Figures>
            {grid !== 'latlon' && <ReferenceRow label={GRID_NAMES.latlon} text={toLatLon(fix)} />}
            <Status icon="phone" tone="text" text={emergencyAdvice(fix)} />
            <Actions fix={fix} message={positionMessage(fix, nearest, settings)} />
        </>
    );
}

/** The walker's own reference, large enough to read out to a rescuer. */
export function OwnPositionPanel({ onClose }: { onClose(): void }) {
    const fix = useAppSelector((state) => state.position.fix);
    const isOld = useAppSelector((state) => state.position.stale) && fix !== null;
    return (
        <BottomPanel title={isOld ? 'You were at' : 'You are at'} onClose={onClose}>
            {fix ? <Reading fix={fix} /> : <AwaitingFix />}
            {!fix && <Status icon="phone" tone="text" text={emergencyAdvice(null)} />}
        </BottomPanel>
    );
}
