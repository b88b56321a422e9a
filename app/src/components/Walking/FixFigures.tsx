import { isAccurateFix } from '@hachure/core';
import type { Fix } from '../../ports/Sensors';
import { useAppSelector } from '../../providers/services';
import { selectFreshFix } from '../../reducer/position.reducer';
import { formatDuration } from '../../services/format/quantities';
import { NO_VALUE } from '../../services/format/references';
import { trustedHeightM } from '../../services/walking/fixes';
import { EmptyState } from '../Common/EmptyState';
import { Figure } from '../Common/Figures';
import { Status } from '../Common/Status';
import { useNowMs } from '../Common/useNowMs';
import { useUnits } from '../Common/useUnits';

export function useFixAge(fix: Fix): string {
    return formatDuration(Math.max(1, (useNowMs() - fix.t) / 1000));
}

export function FixWarning({ fix }: { fix: Fix }) {
    const units = useUnits();
    const age = useFixAge(fix);
    const stale = useAppSelector((state) => state.position.stale);
    const warnings = [
        stale && `No GPS signal. This is where you were ${age} ago.`,
        !isAccurateFix(fix) &&
            `This position is poor, and may be ${units.distance(fix.acc_m)} out.`,
    ];
    const text = warnings.filter(Boolean).join(' ');
    return text !== '' && <Status urgent icon="alert-circle" tone="danger" text={text} />;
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

export function CurrentSpeed({ compact }: { compact?: boolean }) {
    const units = useUnits();
    const speedMPerS = useAppSelector((state) => selectFreshFix(state)?.speed_ms ?? null);
    const value = speedMPerS === null ? NO_VALUE : units.speedFigure(speedMPerS);
    return <Figure ticking compact={compact} label={`${units.speedName} now`} value={value} />;
}

export function Height({ fix, compact }: { fix: Fix | null; compact?: boolean }) {
    const units = useUnits();
    const heightM = fix && trustedHeightM(fix);
    const value = heightM === null ? NO_VALUE : units.height(heightM);
    return <Figure ticking compact={compact} label="Altitude" value={value} />;
}

export function Accuracy({ fix }: { fix: Fix }) {
    return <Figure ticking label="Accuracy" value={`±${useUnits().height(fix.acc_m)}`} />;
}
