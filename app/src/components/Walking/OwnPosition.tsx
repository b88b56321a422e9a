import { toLatLon } from '@hachure/core';
import type { Fix } from '../../ports/Sensors';
import { useAppSelector } from '../../providers/services';
import { selectFreshFix } from '../../reducer/position.reducer';
import { formatDuration } from '../../services/format/quantities';
import { bestReference, GRID_NAMES, NO_VALUE } from '../../services/format/references';
import { trustedHeightM } from '../../services/walking/fixes';
import { EmptyState } from '../Common/EmptyState';
import { Figure, Figures } from '../Common/Figures';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useNowMs } from '../Common/useNowMs';
import { useUnits } from '../Common/useUnits';
import { ReferenceRow } from '../Points/ReferenceRow';
import { BottomPanel } from '../Prompts/Overlays';

export function useFixAge(fix: Fix): string {
    return formatDuration(Math.max(1, (useNowMs() - fix.t) / 1000));
}

export function StaleWarning() {
    const stale = useAppSelector((state) => state.position.stale);
    return (
        stale && (
            <Status
                urgent
                icon="alert-circle"
                tone="danger"
                text="No GPS signal. This is where you last were."
            />
        )
    );
}

export function AwaitingFix() {
    return (
        <EmptyState
            icon="busy"
            title="Finding your position"
            message="This is quickest under open sky, and needs no phone signal."
        />
    );
}

export function CurrentSpeed() {
    const units = useUnits();
    const speedMPerS = useAppSelector((state) => selectFreshFix(state)?.speed_ms ?? null);
    const value = speedMPerS === null ? NO_VALUE : units.speedFigure(speedMPerS);
    return <Figure ticking label={`${units.speedName} now`} value={value} />;
}

export function HeightAndAccuracy({ fix }: { fix: Fix }) {
    const units = useUnits();
    const heightM = trustedHeightM(fix);
    return (
        <>
            <Figure
                ticking
                label="Altitude"
                value={heightM === null ? NO_VALUE : units.height(heightM)}
            />
            <Figure ticking label="Accuracy" value={`±${units.height(fix.acc_m)}`} />
        </>
    );
}

function Reading({ fix }: { fix: Fix }) {
    const { grid, text } = bestReference(
        useAppSelector((state) => state.settings),
        fix,
    );
    return (
        <>
            <StaleWarning />
            <ReferenceRow type="reference" label={GRID_NAMES[grid]} text={text} />
            <Figures>
                <HeightAndAccuracy fix={fix} />
                <Figure ticking label="Age of fix" value={useFixAge(fix)} />
            </Figures>
            {grid !== 'latlon' && <ReferenceRow label={GRID_NAMES.latlon} text={toLatLon(fix)} />}
        </>
    );
}

/** The walker's own reference, large enough to read out to a rescuer. */
export function OwnPositionPanel({ onClose }: { onClose(): void }) {
    const fix = useAppSelector((state) => state.position.fix);
    return (
        <BottomPanel title="You are at" onClose={onClose}>
            {fix ? <Reading fix={fix} /> : <AwaitingFix />}
            <Text type="detail" tone="muted">
                In an emergency, call 112. In Britain, ask for the police and then mountain rescue.
            </Text>
        </BottomPanel>
    );
}
